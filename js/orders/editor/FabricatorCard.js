import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, CardList, DateField, FormField, ListRow, SelectSheet, SwitchRow, Text} from '../../components';
import {toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';

const FABRICATOR_ICONS = {lab: 'factory', workshop: 'hammer-wrench', external: 'truck-outline'};

/** Who makes the device, and by when. */
export function FabricatorCard({editor, fabricators, isMissing}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const today = toCalendarDate(useServices().clock.now());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {form, catalogItem} = editor;
  const fabricator = editor.fabricator?.isAvailable ? editor.fabricator : undefined;
  const hasError = isMissing && !fabricator;
  const choices = fabricators.filter(({isAvailable}) => isAvailable);

  function openRoute(routeName) {
    setIsSheetOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <CardList>
        <ListRow
          icon={FABRICATOR_ICONS[fabricator?.kind ?? 'lab']}
          tone={hasError ? 'error' : 'primary'}
          title={fabricator?.name ?? t('editor.chooseLab')}
          subtitle={hasError ? undefined : t(`editor.fabricatorKinds.${fabricator?.kind ?? 'none'}`)}
          onPress={() => setIsSheetOpen(true)}>
          {hasError && (
            <Text variant="caption" color="error" role="alert">
              {t('editor.errors.labRequired')}
            </Text>
          )}
        </ListRow>
        <View style={styles.dueDate}>
          <FormField
            control={form.control}
            name="dueDate"
            render={({value, onChange}) => (
              <DateField
                label={t('dueDate')}
                value={value}
                onChange={onChange}
                minimumDate={today}
                hint={
                  value && value < today
                    ? t('editor.dueDatePassed')
                    : t('editor.leadTime', {count: catalogItem.leadTimeDays})
                }
                isClearable
              />
            )}
          />
        </View>
        <FormField
          control={form.control}
          name="isRush"
          render={({value, onChange}) => <SwitchRow title={t('editor.rush')} value={value} onChange={onChange} />}
        />
      </CardList>
      <SelectSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.fabricator')}
        options={choices.map(({id, name, kind}) => ({
          value: id,
          label: name,
          description: t(`editor.fabricatorKinds.${kind}`),
          icon: FABRICATOR_ICONS[kind],
        }))}
        value={fabricator?.id}
        onSelect={(fabricatorId) => editor.changeFabricator(choices.find(({id}) => id === fabricatorId))}
        emptyMessage={t('editor.noFabricators')}
        footer={
          <>
            <Button label={t('editor.linkLab')} variant="secondary" onPress={() => openRoute('LinkLab')} />
            <Button label={t('editor.addFabricator')} variant="text" onPress={() => openRoute('FabricatorForm')} />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({dueDate: {padding: 14}});
