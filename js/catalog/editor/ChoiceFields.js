import {useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {Button, FormField, FormTextField, IconButton, Pills, Row, Stack, Swatches, Touchable} from '../../components';
import {useCreateId} from '../../sync/useWrite';
import {createStyles} from '../../theme/theme';
import {getDefaultChoice} from './catalogFormValues';

const SWATCH_COLORS = {
  white: '#FFFFFF',
  natural: '#F2EDE3',
  gray: '#8A9496',
  black: '#212529',
  navy: '#23386B',
  blue: '#3B82D9',
  teal: '#1DB3B3',
  green: '#3F8F5B',
  yellow: '#F2C94C',
  orange: '#EE8A35',
  red: '#C43A36',
  pink: '#E79AC1',
  purple: '#7B5CC4',
  beige: '#E5BC9A',
  tan: '#A9744D',
  brown: '#7B4E30',
};

export function createBlankChoice(value) {
  return {value, label: '', color: SWATCH_COLORS.natural};
}

/** The choices of a choice or color option, and which of them is the default. */
export function ChoiceFields({control, hasColors}) {
  const {t} = useTranslation('catalog');
  const styles = useStyles();
  const createId = useCreateId();
  const {fields, append, remove} = useFieldArray({control, name: 'choices'});
  const choices = useWatch({control, name: 'choices'});
  const [paletteRowId, setPaletteRowId] = useState(null);
  const namedChoices = choices.filter(({label}) => label.trim() !== '');
  const swatches = Object.entries(SWATCH_COLORS).map(([name, color]) => ({
    value: color,
    color,
    label: t(`colors.${name}`),
  }));

  return (
    <>
      {fields.map(({id}, index) => (
        <Stack key={id} gap={8}>
          <Row gap={4} style={styles.row}>
            <FormTextField
              control={control}
              name={`choices.${index}.label`}
              next={index + 1 < fields.length ? `choices.${index + 1}.label` : undefined}
              label={t('option.choice', {number: index + 1})}
              maxLength={fieldLimits.OptionChoice.label.maxLength}
              style={styles.field}
            />
            {hasColors && (
              <Touchable
                aria-label={t('option.changeColor', {number: index + 1})}
                style={[styles.accessory, styles.swatchButton]}
                onPress={() => setPaletteRowId(paletteRowId === id ? null : id)}>
                <View style={[styles.swatch, {backgroundColor: choices[index]?.color}]} />
              </Touchable>
            )}
            {fields.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                color="secondaryText"
                label={t('option.removeChoice', {number: index + 1})}
                style={styles.accessory}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          {hasColors && paletteRowId === id && (
            <FormField
              control={control}
              name={`choices.${index}.color`}
              render={(field) => <Swatches label={t('option.swatch')} options={swatches} {...field} />}
            />
          )}
        </Stack>
      ))}
      {fields.length < fieldLimits.OptionDefinition.choices.maxItems && (
        <Button
          label={t('option.addChoice')}
          icon="plus"
          variant="outline"
          size="small"
          onPress={() => append(createBlankChoice(createId()))}
        />
      )}
      {namedChoices.length > 1 && (
        <FormField
          control={control}
          name="defaultChoice"
          render={({value, onChange}) => (
            <Pills
              label={t('option.default')}
              options={namedChoices}
              value={getDefaultChoice({choices, defaultChoice: value}).value}
              onChange={onChange}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
  accessory: {marginTop: 28},
  swatchButton: {width: 44, height: 44, marginLeft: 4, alignItems: 'center', justifyContent: 'center'},
  swatch: {width: 32, height: 32, borderRadius: 16, borderWidth: 1, borderColor: colors.secondaryText},
}));
