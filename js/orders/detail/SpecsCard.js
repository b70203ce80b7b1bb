import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMeasurement} from '../../catalog/measurementUnits';
import {Card, DetailFields, Divider, Section} from '../../components';
import {ScanThumbnail} from '../../scans/ScanThumbnail';
import {formatSidedLabel} from '../orderText';

function describeMeasurement(measurement, isBilateral, t) {
  const value = formatMeasurement(measurement.valueMm);
  return {
    label: isBilateral ? formatSidedLabel(measurement, t) : measurement.label,
    value: measurement.source === 'scan' ? t('specs.fromScanValue', {value}) : value,
  };
}

/** The first few specs, beside the first scan when there is one. */
export function SpecsCard({order}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {options, measurements, scanIds, side, labInstructions, patient} = order.snapshot;
  const hasScan = scanIds.length > 0;
  const fields = [
    ...options
      .filter((option) => option.side === null)
      .slice(0, hasScan ? 2 : 4)
      .map(({label, text}) => ({label, value: text})),
    ...measurements
      .slice(0, hasScan ? 1 : 2)
      .map((measurement) => describeMeasurement(measurement, side === 'bilateral', t)),
  ];
  const notes = [
    {label: t('patients:fields.materialAllergies'), value: patient.materialAllergies},
    {label: t('labInstructions'), value: labInstructions},
  ].filter(({value}) => value !== '');

  return (
    <Section
      title={t('specs.title')}
      icon="lock-outline"
      actionLabel={t('specs.all')}
      onAction={() => navigation.navigate('OrderSpecs', {orderId: order.id})}>
      <Card>
        <View style={styles.row}>
          {hasScan && <ScanThumbnail scanId={scanIds[0]} orderId={order.id} style={styles.thumbnail} />}
          <View style={styles.fields}>
            <DetailFields fields={fields} columnCount={hasScan ? 1 : 2} />
          </View>
        </View>
        {notes.length > 0 && (
          <>
            <Divider />
            <View style={styles.notes}>
              <DetailFields fields={notes} columnCount={1} />
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  thumbnail: {width: '39%', minHeight: 148},
  fields: {flex: 1, padding: 14, justifyContent: 'center'},
  notes: {padding: 14},
});
