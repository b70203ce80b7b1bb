import {useTranslation} from 'react-i18next';
import {formatMeasurement} from '../../catalog/measurementUnits';
import {Button, Card, DetailFields, Screen, ScrollBody, Section, Text} from '../../components';
import {MarkerBadge} from '../../evaluations/diagrams/MarkerBadge';
import {DiagramCard} from '../../evaluations/measurements/DiagramCard';
import {SubmittedOrderLoader} from '../SubmittedOrderLoader';
import {groupSpecsByKey, partitionOptionRows} from '../orderSnapshot';
import {formatDeviceTitle, formatOrderNumber} from '../orderText';
import {useOrderSheet} from '../print/useOrderSheet';
import {describeClinicalContext} from '../specsText';
import {SpecTable} from './SpecTable';

function MeasurementValue({measurement}) {
  const {t} = useTranslation('orders');
  return (
    <>
      <Text weight="semiBold">{formatMeasurement(measurement.valueMm)}</Text>
      <Text variant="caption" color="secondaryText">
        {t(`specs.sources.${measurement.source}`)}
      </Text>
    </>
  );
}

function renderOptionValue(option) {
  return (
    <Text weight="semiBold" align="right">
      {option.text}
    </Text>
  );
}

function OrderSpecs({order}) {
  const {t} = useTranslation('orders');
  const {printSheet} = useOrderSheet(order);
  const {snapshot} = order;
  const isBilateral = snapshot.side === 'bilateral';
  const measurementRows = groupSpecsByKey(snapshot.measurements);
  const {sharedRows, sidedRows} = partitionOptionRows(snapshot.options);

  return (
    <Screen
      title={formatDeviceTitle(order, t)}
      subtitle={formatOrderNumber(order, t)}
      footer={<Button label={t('sheet.print')} icon="printer-outline" variant="secondary" onPress={printSheet} />}>
      <ScrollBody>
        <Card isPadded>
          <DetailFields
            fields={[
              ...describeClinicalContext(snapshot, t),
              {label: t('specs.clinician'), value: snapshot.clinicianName, isWide: true},
              {label: t('labInstructions'), value: snapshot.labInstructions, isWide: true},
            ]}
          />
        </Card>
        {measurementRows.length > 0 && (
          <Section title={t('specs.measurements')}>
            <DiagramCard
              bodyRegion={snapshot.bodyRegion}
              side={snapshot.measurements[0].side}
              measurementKeys={measurementRows.map(({key}) => key)}
            />
            <SpecTable
              rows={measurementRows}
              hasSideColumns={isBilateral}
              renderMarker={(index) => <MarkerBadge index={index} />}
              renderValue={(measurement) => <MeasurementValue measurement={measurement} />}
            />
          </Section>
        )}
        {snapshot.options.length > 0 && (
          <Section title={t('editor.options')} footnote={t('specs.lockedFootnote')}>
            {sidedRows.length > 0 && <SpecTable rows={sidedRows} hasSideColumns renderValue={renderOptionValue} />}
            {sharedRows.length > 0 && <SpecTable rows={sharedRows} renderValue={renderOptionValue} />}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function OrderSpecsScreen({route}) {
  return (
    <SubmittedOrderLoader orderId={route.params.orderId}>
      {(order) => <OrderSpecs order={order} />}
    </SubmittedOrderLoader>
  );
}
