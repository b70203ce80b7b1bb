import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBodyRegionIcon} from '../catalog/bodyRegions';
import {Banner, Card, CardList, DetailFields, Icon, ListRow, Text, useSnackbar} from '../components';
import {formatDeviceTitle, formatHoldReason, formatOrderNumber} from '../orders/orderText';
import {formatPatientName} from '../patients/patientText';
import {PendingMark} from '../sync/PendingMark';
import {createMapUrl} from '../utilities/contactLinks';
import {formatTime} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {formatAgendaDate} from './agenda/agendaSections';
import {LOCATION_ICONS, getDeliveryAddress} from './deliveryRules';
import {DeliveryStateChip, isDeliveryOnHold} from './DeliveryStateChip';

export function DeliverySummary({delivery, clinic}) {
  const {t} = useTranslation('deliveries');
  const navigation = useNavigation();
  const {clock, links} = useServices();
  const {showError} = useSnackbar();
  const {order, patient} = delivery;
  const address = getDeliveryAddress(delivery, clinic);
  const instant = delivery.completedAt ?? delivery.scheduledAt;

  return (
    <>
      <Card isPadded>
        <View style={styles.titleLine}>
          <Text variant="largeTitle" role="heading">
            {formatTime(instant)}
          </Text>
          <DeliveryStateChip delivery={delivery} />
        </View>
        <Text color="secondaryText">{formatAgendaDate(instant, clock.now(), t)}</Text>
        {delivery.isPending && <PendingMark />}
      </Card>
      {isDeliveryOnHold(delivery) && (
        <Banner tone="warning" title={t('detail.onHold')} message={formatHoldReason(order, t)} />
      )}
      <CardList>
        <ListRow
          icon={LOCATION_ICONS[delivery.locationType]}
          title={t(`locations.${delivery.locationType}`)}
          subtitle={address}
          aria-label={address ? t('detail.openMap', {address}) : undefined}
          trailing={address ? <Icon name="directions" size={24} color="primary" /> : null}
          onPress={address ? () => links.openUrl(createMapUrl(address)).catch(showError) : undefined}
        />
        <ListRow
          icon="account-outline"
          title={formatPatientName(patient)}
          subtitle={patient.phone}
          onPress={() => navigation.navigate('PatientDetail', {patientId: patient.id})}
        />
        <ListRow
          icon={getBodyRegionIcon(order.snapshot?.bodyRegion)}
          title={formatDeviceTitle({deviceName: delivery.deviceName, side: order.side}, t)}
          subtitle={formatOrderNumber(order, t)}
          onPress={() => navigation.popTo('OrderDetail', {orderId: order.id})}
        />
      </CardList>
      <Card isPadded>
        <DetailFields
          columnCount={1}
          fields={['recipient', 'note', 'fittingNote', 'failReason'].map((field) => ({
            label: t(`fields.${field}`),
            value: delivery[field],
          }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8},
});
