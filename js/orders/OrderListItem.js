import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Chip, StatusChip, Text, Touchable} from '../components';
import {getPatientInitials} from '../patients/patientText';
import {PendingMark} from '../sync/PendingMark';
import {formatShortDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {AWAITING_FABRICATION_STATUSES, countLateDays, isPromisedAfterDueDate} from './orderRules';
import {formatDeviceTitle, formatDueText, formatHoldReason, formatOrderNumber} from './orderText';

function formatWarning(order, now, t) {
  if (order.status === 'on_hold') {
    return formatHoldReason(order, t);
  }
  const isPromisedLate = AWAITING_FABRICATION_STATUSES.includes(order.status) && isPromisedAfterDueDate(order);
  return isPromisedLate ? t('list.promisedLate', {date: formatShortDate(order.promisedDate, now)}) : '';
}

/** `order` is a row of ORDER_ROWS_SQL. A draft opens in the editor, any other order in the detail screen. */
export function OrderListItem({order}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const now = useServices().clock.now();
  const isLate = countLateDays(order, now) > 0;
  const warning = formatWarning(order, now, t);
  const isRush = order.isRush && AWAITING_FABRICATION_STATUSES.includes(order.status);
  const openOrder = () =>
    navigation.navigate(order.status === 'draft' ? 'OrderEditor' : 'OrderDetail', {orderId: order.id});

  return (
    <Touchable onPress={openOrder} style={styles.row}>
      <Avatar initials={order.patient ? getPatientInitials(order.patient) : (order.snapshot?.patient.initials ?? '')} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {formatDeviceTitle(order, t)}
          </Text>
          <Text variant={isLate ? 'label' : 'caption'} color={isLate ? 'error' : 'secondaryText'}>
            {formatDueText(order, now, t)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText">
            {formatOrderNumber(order, t)}
          </Text>
          <StatusChip status={order.status} />
        </View>
        {(isRush || order.practice) && (
          <View style={styles.tags}>
            {isRush && <Chip label={t('rush')} icon="lightning-bolt" tone="error" />}
            {order.practice && (
              <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.title}>
                {order.practice.name}
              </Text>
            )}
          </View>
        )}
        {warning !== '' && (
          <Text variant="caption" color="warning" numberOfLines={2}>
            {warning}
          </Text>
        )}
        {order.isPending && <PendingMark />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  content: {flex: 1, gap: 4},
  titleLine: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  title: {flex: 1},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4},
  tags: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
