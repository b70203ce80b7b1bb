import {useTranslation} from 'react-i18next';
import {Banner, Button, CardList, ListRow, Screen, ScrollBody, Section, useSnackbar} from '../../components';
import {formatLimb} from '../../scans/scanLabels';
import {ScanSection} from '../../scans/ScanSection';
import {useEvaluationScans} from '../../scans/useScans';
import {useWrite} from '../../sync/useWrite';
import {formatTimeOrDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {useAsyncAction} from '../../utilities/useAsyncAction';
import {SubmittedOrderLoader} from '../SubmittedOrderLoader';
import {formatOrderNumber, getFabricatorContext} from '../orderText';

// The submitted measurements are locked, so values taken on a further scan stay on the scan, as its landmarks.
async function ignoreMeasuredValues() {}

function FurtherScans({navigation, order}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const write = useWrite();
  const {showSnackbar, showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {scans} = useEvaluationScans(order.evaluationId);
  const sentScanIds = [...order.scanIds, ...order.additionalScanIds];
  const unsentScans = scans.filter(({id}) => !sentScanIds.includes(id));

  async function addScan(scanId) {
    const additionalScanIds = [...order.additionalScanIds, scanId];
    await write((batch) => batch.command('addOrderScan', order, {payload: {scanId}, orderFields: {additionalScanIds}}));
    showSnackbar(t('furtherScan.added'));
    navigation.goBack();
  }

  return (
    <Screen title={t('furtherScan.title')} subtitle={formatOrderNumber(order, t)}>
      <ScrollBody>
        <Banner message={t('furtherScan.message', getFabricatorContext(order))} />
        {unsentScans.length > 0 && (
          <Section title={t('furtherScan.unsent')}>
            <CardList>
              {unsentScans.map((scan) => (
                <ListRow
                  key={scan.id}
                  icon="cube-scan"
                  title={formatLimb(t, scan)}
                  subtitle={formatTimeOrDate(scan.capturedAt, now)}
                  trailing={
                    <Button
                      label={t('furtherScan.send')}
                      size="small"
                      onPress={() => runAction(() => addScan(scan.id))}
                    />
                  }
                />
              ))}
            </CardList>
          </Section>
        )}
        <ScanSection
          evaluationId={order.evaluationId}
          side={order.side}
          bodyRegions={[order.snapshot.bodyRegion]}
          onValuesAccepted={ignoreMeasuredValues}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Captures or imports a scan after submission and sends it to the fabricator, outside the locked specs. */
export function OrderScanScreen({navigation, route}) {
  return (
    <SubmittedOrderLoader orderId={route.params.orderId}>
      {(order) => <FurtherScans navigation={navigation} order={order} />}
    </SubmittedOrderLoader>
  );
}
