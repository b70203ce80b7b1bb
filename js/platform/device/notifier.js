import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

const ANDROID_CHANNEL_ID = 'order-updates';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getPermissionStatus() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return PERMISSION_STATUSES[authorizationStatus];
}

async function requestPermission() {
  const {authorizationStatus} = await notifee.requestPermission();
  return PERMISSION_STATUSES[authorizationStatus];
}

/** A notification replaces an earlier one with the same id. channelName is shown in Android's settings. */
async function displayNotification({id, title, body, data, channelName}) {
  await notifee.createChannel({id: ANDROID_CHANNEL_ID, name: channelName, importance: AndroidImportance.HIGH});
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    android: {channelId: ANDROID_CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  });
}

/** Call it once, from the entry point: Notifee needs its background handler before the app renders. */
export function createNotifier() {
  let pressHandler = null;
  let unhandledPressData = null;

  /** A press can start the app, and then comes before anything has subscribed. */
  function deliverPress({data}) {
    if (pressHandler) {
      pressHandler(data);
    } else {
      unhandledPressData = data;
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((initial) => initial && deliverPress(initial.notification));
  }

  function onNotificationPress(handler) {
    pressHandler = handler;
    if (unhandledPressData) {
      handler(unhandledPressData);
      unhandledPressData = null;
    }
    return () => {
      pressHandler = null;
    };
  }

  return {
    getPermissionStatus,
    requestPermission,
    displayNotification,
    clearNotifications: () => notifee.cancelAllNotifications(),
    onNotificationPress,
  };
}
