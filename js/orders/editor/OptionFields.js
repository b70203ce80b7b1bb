import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isSplitBySide, isValidOptionValue} from '../../catalog/deviceOptions';
import {Card, Pills, Row, Section, Swatches, SwitchRow, TextField} from '../../components';
import {formatSidedLabel} from '../orderText';
import {findNumberOptionError} from './orderFormValues';

const MAX_TEXT_LENGTH = 500;

function formatRange({min, max}, t) {
  if (min !== null && max !== null) {
    return t('editor.range', {min, max});
  }
  if (min === null && max === null) {
    return undefined;
  }
  return min === null ? t('editor.rangeMaximum', {max}) : t('editor.rangeMinimum', {min});
}

function OptionInput({option, label, field, error, hasScan}) {
  const {t} = useTranslation('orders');
  const {onChange, ref} = field;
  // A catalog edit can add an option or remove a choice while the form is open. A save then stores the default.
  const value = option.type === 'number' || isValidOptionValue(option, field.value) ? field.value : option.defaultValue;
  const isScanMissing = option.key === 'shapeFrom' && value === 'scan' && !hasScan;
  switch (option.type) {
    case 'choice':
      return (
        <Pills
          label={label}
          hint={isScanMissing ? t('editor.noScanLinked') : undefined}
          options={option.choices}
          value={value}
          onChange={onChange}
        />
      );
    case 'color':
      return <Swatches label={label} options={option.choices} value={value} onChange={onChange} />;
    case 'toggle':
      return (
        <View style={styles.switch}>
          <SwitchRow title={label} value={value} onChange={onChange} />
        </View>
      );
    case 'number':
      return (
        <TextField
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          suffix={option.unit}
          hint={formatRange(option, t)}
          error={error && t(`editor.errors.${error.message}`, {range: formatRange(option, t)})}
          // The decimal pad has no minus sign.
          keyboardType={option.min !== null && option.min >= 0 ? 'decimal-pad' : 'numbers-and-punctuation'}
        />
      );
    default:
      return <TextField label={label} value={value} onChangeText={onChange} maxLength={MAX_TEXT_LENGTH} isOptional />;
  }
}

function OptionField({control, option, side, hasScan}) {
  const {t} = useTranslation('orders');
  const validate = (text) => option.type !== 'number' || (findNumberOptionError(option, text ?? '') ?? true);
  return (
    <Controller
      control={control}
      name={side ? `options.${option.key}.${side}` : `options.${option.key}`}
      rules={{validate}}
      render={({field, fieldState}) => (
        <OptionInput
          option={option}
          label={formatSidedLabel({label: option.label, side}, t)}
          field={field}
          error={fieldState.error}
          hasScan={hasScan}
        />
      )}
    />
  );
}

function SplitOptionField({control, option}) {
  const fields = ['left', 'right'].map((side) => (
    <View key={side} style={option.type === 'number' && styles.column}>
      <OptionField control={control} option={option} side={side} />
    </View>
  ));
  return option.type === 'number' ? (
    <Row gap={12} style={styles.columns}>
      {fields}
    </Row>
  ) : (
    fields
  );
}

/** Renders the catalog item's option definitions as form fields. */
export function OptionFields({control, catalogItem, side, hasScan, children}) {
  const {t} = useTranslation('orders');
  if (catalogItem.options.length === 0) {
    return null;
  }
  return (
    <Section title={t('editor.options')}>
      <Card isPadded style={styles.card}>
        {children}
        {catalogItem.options.map((option) =>
          isSplitBySide(option, side) ? (
            <SplitOptionField key={option.key} control={control} option={option} />
          ) : (
            <OptionField key={option.key} control={control} option={option} hasScan={hasScan} />
          ),
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  switch: {marginHorizontal: -14, marginVertical: -10},
  columns: {alignItems: 'flex-start'},
  column: {flex: 1},
});
