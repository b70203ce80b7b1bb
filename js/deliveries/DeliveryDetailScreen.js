import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {Button, OverflowMenu, QueryState, Screen, ScrollBody, useSnackbar} from '../components';
import {useRecord} from '../storage/queryHooks';
import {SyncBanner} from '../sync/SyncBanner';
import {useSyncNow} from '../sync/syncHooks';
import {useAsyncAction} from '../utilities/useAsyncAction';
import {useDelivery} from './deliveryQueries';
import {DeliverySummary} from './DeliverySummary';
import {PatientMessageSection} from './PatientMessageSection';
import {ProofSection} from './proof/ProofSection';
import {useDeliveryCommands} from './useDeliveryCommands';

function DeliveryDetail({delivery, clinic}) {
  const {t} = useTranslation('deliveries');
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {canEndDelivery, failDelivery, cancelDelivery} = useDeliveryCommands(delivery);
  const openRoute = (routeName) => navigation.navigate(routeName, {orderId: delivery.orderId, deliveryId: delivery.id});
  const menuItems = [
    {label: t('failure.action'), icon: 'calendar-alert', onPress: () => runAction(failDelivery)},
    {
      label: t('cancellation.action'),
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => runAction(cancelDelivery),
    },
  ];

  return (
    <Screen
      title={t('detail.title')}
      actions={canEndDelivery && <OverflowMenu items={menuItems} />}
      footer={
        delivery.state === 'scheduled' && (
          <>
            <Button label={t('detail.reschedule')} variant="secondary" onPress={() => openRoute('DeliveryForm')} />
            {canEndDelivery && (
              <Button label={t('orders:delivery.markDelivered')} onPress={() => openRoute('DeliveryCompletion')} />
            )}
          </>
        )
      }>
      <SyncBanner />
      <ScrollBody onRefresh={syncNow}>
        <DeliverySummary delivery={delivery} clinic={clinic} />
        {delivery.proofOfDelivery && <ProofSection delivery={delivery} clinic={clinic} />}
        <PatientMessageSection delivery={delivery} clinic={clinic} />
      </ScrollBody>
    </Screen>
  );
}

export function DeliveryDetailScreen({route}) {
  const {t} = useTranslation('deliveries');
  const deliveryQuery = useDelivery(route.params.deliveryId);
  const clinicQuery = useRecord('clinic', useSession().clinic.id);
  const emptyQuery = [deliveryQuery, clinicQuery].find((query) => !query.data);

  if (emptyQuery) {
    return (
      <Screen title={t('detail.title')}>
        <QueryState query={emptyQuery} />
      </Screen>
    );
  }
  return <DeliveryDetail delivery={deliveryQuery.data} clinic={clinicQuery.data} />;
}
