import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Chip, StatusChip, Text} from '../../components';
import {listDemographics} from '../../patients/patientText';
import {PendingMark} from '../../sync/PendingMark';
import {formatWeekdayDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {countLateDays, isOrderOpen} from '../orderRules';
import {formatDeviceTitle, formatDottedInitials} from '../orderText';
import {StageTracker} from './StageTracker';

export function OrderSummaryCard({order, timeline}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const {patient} = order.snapshot;
  const lateDayCount = countLateDays(order, now);
  const isRush = order.isRush && isOrderOpen(order);
  const details = [
    formatDottedInitials(patient.initials),
    ...listDemographics(patient, t),
    order.dueDate && t('due.date', {date: formatWeekdayDate(order.dueDate, now)}),
  ];

  return (
    <Card isPadded>
      <View style={styles.titleLine}>
        <Text variant="heading" role="heading" style={styles.title}>
          {formatDeviceTitle(order, t)}
        </Text>
        <StatusChip status={order.status} />
      </View>
      <Text variant="caption" color="secondaryText">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {(isRush || lateDayCount > 0 || order.isPending) && (
        <View style={styles.flags}>
          {isRush && <Chip label={t('rush')} icon="lightning-bolt" tone="error" />}
          {lateDayCount > 0 && (
            <Chip label={t('due.late', {count: lateDayCount})} icon="clock-alert-outline" tone="error" />
          )}
          {order.isPending && <PendingMark />}
        </View>
      )}
      {order.status !== 'cancelled' && <StageTracker order={order} timeline={timeline} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginBottom: 4,
  },
  title: {flexShrink: 1},
  flags: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 8},
});
