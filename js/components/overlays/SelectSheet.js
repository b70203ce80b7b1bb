import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {normalizeSearchText, splitSearchTerms} from '../../utilities/text';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {SearchField} from '../inputs/SearchField';
import {Divider} from '../layout/Card';
import {ListRow} from '../lists/ListRow';
import {NoResults} from '../states/MessageStates';
import {BottomSheet} from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

function filterOptions(options, query) {
  const terms = splitSearchTerms(query);
  return options.filter(({label, description = ''}) => {
    const searchText = normalizeSearchText(`${label} ${description}`);
    return terms.every((term) => searchText.includes(term));
  });
}

function OptionList({options, value, onSelect, isSearchable, emptyMessage}) {
  const {t} = useTranslation('common');
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && <SearchField value={query} onChangeText={setQuery} placeholder={t('actions.search')} />}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          query ? (
            <NoResults query={query} />
          ) : (
            <Text color="secondaryText" style={styles.row}>
              {emptyMessage}
            </Text>
          )
        }
        renderItem={({item}) => (
          <ListRow
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            hasChevron={false}
            trailing={item.value === value && <Icon name="check" size={22} color="primary" />}
            onPress={() => onSelect(item.value)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

/** A sheet that lists options, with a search field when there are many. It closes after a selection. */
export function SelectSheet({options, value, onSelect, emptyMessage, ...sheetProps}) {
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function handleSelect(selectedValue) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet isScrollable={false} isTall={isSearchable} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onSelect={handleSelect}
        isSearchable={isSearchable}
        emptyMessage={emptyMessage}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -SCREEN_MARGIN},
  row: {paddingHorizontal: SCREEN_MARGIN},
});
