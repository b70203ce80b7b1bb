import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatMeasurement, toMillimeters} from '../../catalog/measurementUnits';
import {Icon, Row, Text} from '../../components';

/** The lines under a measurement: its feedback and last time's value, or `hint` when it has neither. */
export function MeasurementNote({feedback, previousMeasurement, unit, hint}) {
  const {t} = useTranslation('evaluations');
  const previousText =
    previousMeasurement &&
    t('measurements.lastTime', {
      value: formatMeasurement(toMillimeters(previousMeasurement.value, previousMeasurement.unit), unit),
    });
  const secondaryText = previousText || (feedback ? '' : hint);

  return (
    <>
      {feedback && (
        <Row gap={4}>
          {feedback.key === 'fromScan' && <Icon name="cube-scan" size={14} color="secondaryText" />}
          <Text variant="caption" color={feedback.tone} aria-live="polite" style={styles.feedback}>
            {t(`feedback.${feedback.key}`, feedback.values)}
          </Text>
        </Row>
      )}
      {Boolean(secondaryText) && (
        <Text variant="caption" color="secondaryText">
          {secondaryText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({feedback: {flexShrink: 1}});
