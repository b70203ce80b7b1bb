import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CardList, IconButton, ListRow, Text, useSnackbar} from '../../components';
import {formatPatientName} from '../../patients/patientText';
import {createCallUrl} from '../../utilities/contactLinks';
import {formatDate, formatTime, formatWeekdayDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {AWAITING_FABRICATION_STATUSES, getStageStatus, isPromisedAfterDueDate} from '../orderRules';

function DeliveryRow({delivery}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const now = useServices().clock.now();
  const instant = delivery.completedAt ?? delivery.scheduledAt;
  return (
    <ListRow
      icon={delivery.state === 'failed' ? 'calendar-alert' : 'calendar-check-outline'}
      tone={delivery.state === 'failed' ? 'error' : 'primary'}
      title={t(`delivery.states.${delivery.state}`)}
      subtitle={`${formatWeekdayDate(instant, now)} · ${formatTime(instant)}`}
      onPress={() => navigation.navigate('DeliveryDetail', {deliveryId: delivery.id})}
    />
  );
}

function PromisedDateText({order}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const isFlagged = AWAITING_FABRICATION_STATUSES.includes(getStageStatus(order)) && isPromisedAfterDueDate(order);
  return (
    <Text variant="caption" weight={isFlagged ? 'semiBold' : 'regular'} color={isFlagged ? 'warning' : 'secondaryText'}>
      {t(isFlagged ? 'list.promisedLate' : 'fabrication.promised', {date: formatWeekdayDate(order.promisedDate, now)})}
    </Text>
  );
}

/** The delivery, the patient, the other clinic and the shipment. A lab has no patient or delivery. */
export function OrderContactsCard({order, delivery}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {links, clipboard} = useServices();
  const {showSnackbar, showError} = useSnackbar();
  const {patient, practice, snapshot} = order;

  async function copyTrackingNumber() {
    await clipboard.setText(order.trackingNumber);
    showSnackbar(t('common:copied'));
  }

  return (
    <CardList>
      {delivery && <DeliveryRow delivery={delivery} />}
      {patient && (
        <ListRow
          icon="account-outline"
          title={formatPatientName(patient)}
          subtitle={t('detail.born', {date: formatDate(patient.dob)})}
          onPress={() => navigation.navigate('PatientDetail', {patientId: patient.id})}
        />
      )}
      <ListRow
        icon={practice ? 'hospital-building' : 'factory'}
        title={practice ? practice.name : snapshot.labName}
        subtitle={t('detail.orderedBy', {name: snapshot.clinicianName})}
        trailing={
          practice?.phone ? (
            <IconButton
              icon="phone-outline"
              color="primary"
              label={t('detail.call', {name: practice.name})}
              onPress={() => links.openUrl(createCallUrl(practice.phone)).catch(showError)}
            />
          ) : null
        }>
        {order.promisedDate && <PromisedDateText order={order} />}
      </ListRow>
      {(order.carrier !== '' || order.trackingNumber !== '') && (
        <ListRow
          icon="truck-outline"
          title={order.carrier ? t('fabrication.shippedWith', {carrier: order.carrier}) : t('fabrication.shipped')}
          subtitle={order.trackingNumber}
          trailing={
            order.trackingNumber ? (
              <IconButton
                icon="content-copy"
                color="primary"
                label={t('fabrication.copyTrackingNumber')}
                onPress={() => copyTrackingNumber().catch(showError)}
              />
            ) : null
          }
        />
      )}
    </CardList>
  );
}
