import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifier} from '../notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const data = {orderNumber: 'NO-2027-00042'};

function emitEvent(registerListener, type) {
  return registerListener.mock.lastCall[0]({type, detail: {notification: {data}}});
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('reports authorization status %i as %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});

  expect(await createNotifier().getPermissionStatus()).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('passes a press from %s to the handler', async (source) => {
  const handler = jest.fn();
  createNotifier().onNotificationPress(handler);

  await emitEvent(notifee[source], EventType.PRESS);

  expect(handler).toHaveBeenCalledWith(data);
});

test('ignores a dismissal', async () => {
  const handler = jest.fn();
  createNotifier().onNotificationPress(handler);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

test('passes an early press to the first subscriber only', async () => {
  const notifier = createNotifier();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  const handler = jest.fn();

  notifier.onNotificationPress(handler);
  notifier.onNotificationPress(handler);

  expect(handler.mock.calls).toEqual([[data]]);
});

test('passes on the notification that started the Android app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({notification: {data}});

  const pressData = await new Promise((resolve) => createNotifier().onNotificationPress(resolve));

  expect(pressData).toEqual(data);
});
