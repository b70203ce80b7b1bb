import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatMeasurement, fromMillimeters} from '../../catalog/measurementUnits';
import {CardList, Row, Stack, Text} from '../../components';
import {MarkerBadge} from '../diagrams/MarkerBadge';
import {CranialIndexCard} from '../measurements/CranialIndexCard';
import {DiagramCard} from '../measurements/DiagramCard';
import {parseEntry} from '../measurements/measurementEntries';
import {getMeasurementFeedback} from '../measurements/measurementFeedback';
import {findMeasurement} from '../measurements/measurementRules';
import {useMeasurementUnit} from '../measurements/useMeasurementUnit';

function MeasurementValue({definition, entry, unit, isUnitShown}) {
  const {t} = useTranslation('evaluations');
  if (!entry) {
    return (
      <Text
        variant="caption"
        color={definition.isRequired ? 'warning' : 'secondaryText'}
        align="right"
        style={styles.value}>
        {definition.isRequired ? t('summary.missing') : '–'}
      </Text>
    );
  }
  const {valueMm} = parseEntry(entry);
  const feedback = getMeasurementFeedback({definition, entry, unit});
  return (
    <View style={styles.value}>
      <Text weight="semiBold" align="right">
        {isUnitShown ? formatMeasurement(valueMm, unit) : fromMillimeters(valueMm, unit)}
      </Text>
      {feedback && (
        <Text variant="caption" color={feedback.tone} align="right">
          {t(`summary.${feedback.key}`)}
        </Text>
      )}
    </View>
  );
}

/** One measurement group's drawing, with its required and recorded values in a column for each side. */
export function MeasurementTable({group: {bodyRegion, sides, definitions}, entries}) {
  const {t} = useTranslation('evaluations');
  const [unit] = useMeasurementUnit();
  const isBilateral = sides.length > 1;
  const rows = definitions.filter(
    ({key, isRequired}) => isRequired || sides.some((side) => findMeasurement(entries, key, side)),
  );

  return (
    <Stack>
      <DiagramCard bodyRegion={bodyRegion} side={sides[0]} measurementKeys={rows.map(({key}) => key)} />
      <CardList>
        {isBilateral && (
          <Row style={styles.header}>
            <Text variant="label" color="secondaryText" style={styles.label}>
              {t('summary.unit', {unit})}
            </Text>
            {sides.map((side) => (
              <Text key={side} variant="label" color="secondaryText" align="right" style={styles.value}>
                {t(`common:side.${side}`)}
              </Text>
            ))}
          </Row>
        )}
        {rows.map((definition, index) => (
          <Row key={definition.key} style={styles.row}>
            <MarkerBadge index={index} />
            <Text style={styles.label}>{definition.label}</Text>
            {sides.map((side) => (
              <MeasurementValue
                key={side}
                definition={definition}
                unit={unit}
                isUnitShown={!isBilateral}
                entry={findMeasurement(entries, definition.key, side)}
              />
            ))}
          </Row>
        ))}
      </CardList>
      {bodyRegion === 'head' && <CranialIndexCard entries={entries} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: 8, paddingHorizontal: 12},
  row: {minHeight: 48, paddingVertical: 8, paddingHorizontal: 12},
  label: {flex: 1, minWidth: 0},
  value: {minWidth: 52},
});
