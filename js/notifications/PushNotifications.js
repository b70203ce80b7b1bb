import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {useSnackbar} from '../components';
import {useDatabase} from '../storage/queryHooks';
import {useRuntime} from '../storage/RuntimeContext';
import {usePreference} from '../storage/usePreference';
import {useSyncNow} from '../sync/syncHooks';
import {useServices} from '../utilities/ServicesContext';
import {buildPushNotification} from './pushNotification';

/** Asks once on each device. After that, only the Settings toggle asks. */
function useFirstPermissionRequest(isOptedIn) {
  const {notifier} = useServices();
  const [hasRequested, setHasRequested] = usePreference('hasRequestedNotificationPermission', false);
  useEffect(() => {
    if (isOptedIn && !hasRequested) {
      setHasRequested(true);
      notifier.requestPermission();
    }
  }, [isOptedIn, hasRequested, setHasRequested, notifier]);
}

function usePushMessageDisplay(memberId, isOptedIn) {
  const {t} = useTranslation('notifications');
  const {createPushGateway, notifier} = useServices();
  const {eventStream} = useRuntime();
  useEffect(() => {
    if (!isOptedIn) {
      return undefined;
    }
    const gateway = createPushGateway(eventStream);
    const unsubscribe = gateway.onMessage((message) => notifier.displayNotification(buildPushNotification(message, t)));
    gateway.register(memberId);
    return () => {
      unsubscribe();
      gateway.unregister();
      notifier.clearNotifications();
    };
  }, [createPushGateway, eventStream, isOptedIn, memberId, notifier, t]);
}

function useNotificationPress() {
  const {t} = useTranslation('notifications');
  const {notifier} = useServices();
  const navigation = useNavigation();
  const database = useDatabase();
  const syncNow = useSyncNow();
  const {showSnackbar} = useSnackbar();

  async function findOrderId(orderNumber) {
    const [order] = await database.query('SELECT id FROM orders WHERE number = ?', [orderNumber]);
    return order?.id;
  }

  const openOrder = useEffectEvent(async ({orderNumber}) => {
    let orderId = await findOrderId(orderNumber);
    if (!orderId) {
      // A message can arrive before the order that it names.
      await syncNow();
      orderId = await findOrderId(orderNumber);
    }
    if (orderId) {
      navigation.dispatch(StackActions.push('OrderDetail', {orderId}));
    } else {
      showSnackbar(t('push.orderUnavailable', {orderNumber}));
    }
  });

  useEffect(() => notifier.onNotificationPress((data) => openOrder(data)), [notifier]);
}

/**
 * Shows push messages as system notifications, and opens the order when one is pressed. Render it beside the stack
 * while the membership is active, so that it subscribes before the event stream replays missed messages.
 */
export function PushNotifications() {
  const {member} = useSession();
  const isOptedIn = Boolean(member?.pushOptIn);
  useFirstPermissionRequest(isOptedIn);
  usePushMessageDisplay(member?.id, isOptedIn);
  useNotificationPress();
  return null;
}
