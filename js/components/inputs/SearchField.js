import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {createStyles, useTheme} from '../../theme/theme';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {useFieldStyles} from './fieldStyles';

const MAX_QUERY_LENGTH = 100;

export function SearchField({value, onChangeText, placeholder, ...inputProps}) {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={22} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={[fieldStyles.input, styles.input]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          iconSize={18}
          label={t('fields.clearSearch')}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: {paddingHorizontal: 8, fontSize: 15},
}));
