import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Button, Row, Stack, Text} from '../../components';
import {createStyles} from '../../theme/theme';
import {MarkerBadge} from '../diagrams/MarkerBadge';
import {MeasurementInput} from './MeasurementInput';
import {MeasurementNote} from './MeasurementNote';

// Below this window width, divided by the font scale, the input moves under its label.
const MIN_INLINE_WIDTH = 300;

function UnitSuggestion({field}) {
  const {t} = useTranslation('evaluations');
  if (!field.suggestion) {
    return null;
  }
  return (
    <Button
      label={t('measurements.useValue', {value: field.suggestion.text})}
      icon="swap-horizontal"
      variant="secondary"
      size="small"
      onPress={field.suggestion.apply}
    />
  );
}

/** One measurement with an input for each side. `fields` come from useMeasurementFields. */
export function MeasurementRow({definition, markerIndex, markerState, fields, unit}) {
  const {t} = useTranslation('evaluations');
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const isBilateral = fields.length > 1;
  const isNarrow = width / fontScale < MIN_INLINE_WIDTH;
  const isInline = !isBilateral && !isNarrow;

  const renderNote = (field, hint) => (
    <MeasurementNote
      feedback={field.feedback}
      previousMeasurement={field.previousMeasurement}
      unit={unit}
      hint={hint}
    />
  );
  const renderInput = (field, style) => (
    <MeasurementInput
      aria-label={isBilateral ? t(`measurements.sideLabel.${field.side}`, {label: definition.label}) : definition.label}
      prefix={isBilateral ? t(`common:side.${field.side}`) : undefined}
      unit={unit}
      tone={field.feedback?.tone}
      style={style}
      {...field.inputProps}
    />
  );

  return (
    <Stack gap={8} style={[styles.row, markerState === 'error' && styles.errorRow]}>
      <Row gap={10}>
        <MarkerBadge index={markerIndex} state={markerState} />
        <View style={styles.column}>
          <Text weight="medium">{definition.label}</Text>
          {isInline ? renderNote(fields[0], definition.hint) : <MeasurementNote hint={definition.hint} />}
        </View>
        {isInline && renderInput(fields[0], styles.inlineInput)}
      </Row>
      {isInline ? (
        <UnitSuggestion field={fields[0]} />
      ) : (
        <View style={[styles.sides, !isNarrow && styles.sideColumns]}>
          {fields.map((field) => (
            <Stack key={field.side} gap={4} style={!isNarrow && styles.column}>
              {renderInput(field)}
              {renderNote(field)}
              <UnitSuggestion field={field} />
            </Stack>
          ))}
        </View>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({tones}) => ({
  row: {paddingVertical: 10, paddingHorizontal: 12},
  errorRow: {backgroundColor: tones.error.background},
  column: {flex: 1},
  inlineInput: {width: '29%', minWidth: 90, maxWidth: 140},
  sides: {gap: 8, paddingBottom: 2},
  sideColumns: {flexDirection: 'row'},
}));
