import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getBodyRegionIcon, hasSides} from '../../catalog/bodyRegions';
import {CardList, ListRow, StatusChip} from '../../components';
import {useEvaluationOrders} from '../evaluationQueries';
import {
  countRequiredMeasurements,
  findMeasurementProblems,
  findUnusualMeasurements,
} from '../measurements/measurementRules';

/** Lists an evaluation's devices with the state of their measurements, each followed by its orders. */
export function DeviceList({evaluation: {id, side, measurements}, devices}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const {data: orders = []} = useEvaluationOrders(id);

  function renderDevice(device) {
    const requiredCount = countRequiredMeasurements(device, side);
    const missingCount = findMeasurementProblems(device, side, measurements).length;
    const unusualCount = findUnusualMeasurements(device, side, measurements).length;
    const countText = t('summary.measurementCount', {
      count: requiredCount,
      recordedCount: requiredCount - missingCount,
    });
    const progress = unusualCount > 0 ? t('summary.withUnusualCount', {countText, unusualCount}) : countText;
    return (
      <ListRow
        key={device.id}
        title={hasSides(device.bodyRegion) ? `${device.name} · ${t(`common:side.${side}`)}` : device.name}
        subtitle={device.archivedAt ? t('summary.archivedDevice') : progress}
        icon={getBodyRegionIcon(device.bodyRegion)}
        tone={missingCount + unusualCount > 0 ? 'warning' : 'primary'}
      />
    );
  }

  function renderOrder(order) {
    return (
      <ListRow
        key={order.id}
        title={order.number ?? t('summary.numberPending')}
        trailing={<StatusChip status={order.status} />}
        onPress={() =>
          navigation.navigate(order.status === 'draft' ? 'OrderEditor' : 'OrderDetail', {orderId: order.id})
        }
      />
    );
  }

  return (
    <CardList>
      {devices.flatMap((device) => [
        renderDevice(device),
        ...orders.filter((order) => order.catalogItemId === device.id).map(renderOrder),
      ])}
    </CardList>
  );
}
