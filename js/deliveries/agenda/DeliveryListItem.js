import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Row, Text, Touchable} from '../../components';
import {formatDeviceTitle} from '../../orders/orderText';
import {formatPatientName} from '../../patients/patientText';
import {PendingMark} from '../../sync/PendingMark';
import {createStyles} from '../../theme/theme';
import {LOCATION_ICONS} from '../deliveryRules';
import {DeliveryStateChip, isDeliveryOnHold} from '../DeliveryStateChip';

/** hasDate shows the day in place of the time, for a row outside its day's section. */
export function DeliveryListItem({delivery, hasDate}) {
  const {t} = useTranslation('deliveries');
  const styles = useStyles();
  const navigation = useNavigation();
  const time = moment(delivery.scheduledAt);
  const isUpcoming = delivery.state === 'scheduled' && !isDeliveryOnHold(delivery);

  return (
    <Touchable onPress={() => navigation.navigate('DeliveryDetail', {deliveryId: delivery.id})} style={styles.row}>
      <View style={styles.time}>
        <Text variant="rowTitle">{time.format(hasDate ? 'D' : 'h:mm')}</Text>
        <Text variant="caption" color="secondaryText">
          {time.format(hasDate ? 'MMM' : 'A')}
        </Text>
      </View>
      <View style={[styles.bar, isUpcoming && styles.upcomingBar]} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.text}>
            {formatPatientName(delivery.patient)}
          </Text>
          {!isUpcoming && <DeliveryStateChip delivery={delivery} />}
        </View>
        <Text variant="caption" color="secondaryText">
          {formatDeviceTitle({deviceName: delivery.deviceName, side: delivery.order.side}, t)}
        </Text>
        <Row gap={4}>
          <Icon name={LOCATION_ICONS[delivery.locationType]} size={16} color="secondaryText" />
          <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.text}>
            {[t(`locations.${delivery.locationType}`), delivery.address].filter(Boolean).join(' · ')}
          </Text>
        </Row>
        {delivery.isPending && <PendingMark />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  time: {minWidth: 48},
  bar: {width: 3, borderRadius: 2, backgroundColor: colors.border},
  upcomingBar: {backgroundColor: colors.primary},
  content: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4},
  text: {flexShrink: 1},
}));
