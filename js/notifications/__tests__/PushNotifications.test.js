import {screen, waitFor} from '@testing-library/react-native';
import {FakeNotifier} from '../../../dev/fakes/device/FakeNotifier';
import {FakePushGateway} from '../../../dev/fakes/device/FakePushGateway';
import {createTestAccount, createTestOrder, createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {PushNotifications} from '../PushNotifications';

const message = {orderNumber: 'NO-2027-00042', status: 'in_fabrication'};

async function renderPushNotifications({script, pushOptIn = true, records} = {}) {
  const gateway = new FakePushGateway(script);
  const notifier = new FakeNotifier();
  const account = createTestAccount();
  account.membership.pushOptIn = pushOptIn;
  const view = await renderScreen(PushNotifications, {
    records,
    session: {account},
    services: {notifier, createPushGateway: () => gateway},
  });
  return {...view, gateway, notifier};
}

test('shows a scripted message with its order number and status, and no patient name', async () => {
  const patient = createTestPatient({firstName: 'Rosa', lastName: 'Kowalski'});
  const {notifier} = await renderPushNotifications({
    script: [{delayMs: 0, ...message}],
    records: [patient, createTestOrder({number: message.orderNumber, patientId: patient.id})],
  });

  await waitFor(() => expect(notifier.displayedNotifications).toHaveLength(1));

  expect(notifier.displayedNotifications[0]).toMatchObject({title: 'Order NO-2027-00042', body: 'In fabrication'});
  expect(JSON.stringify(notifier.displayedNotifications)).not.toMatch(/Rosa|Kowalski/);
});

test('neither registers nor asks for permission when the member has opted out', async () => {
  const {gateway, notifier} = await renderPushNotifications({pushOptIn: false});

  expect(gateway.token).toBeNull();
  expect(notifier.permissionStatus).toBe('undetermined');
});

test('removes shown notifications when it unmounts at sign-out', async () => {
  const {gateway, notifier, unmount} = await renderPushNotifications();
  gateway.emitMessage(message);

  unmount();

  expect(notifier.displayedNotifications).toEqual([]);
});

test('opens the order of a pressed notification', async () => {
  const order = createTestOrder({number: message.orderNumber});
  const {notifier, getLastNavigation} = await renderPushNotifications({records: [order]});

  notifier.pressNotification({data: {orderNumber: order.number}});

  await waitFor(() => expect(getLastNavigation()).toEqual({name: 'OrderDetail', params: {orderId: order.id}}));
});

test('explains a pressed notification whose order is not on the device', async () => {
  const {notifier} = await renderPushNotifications();

  notifier.pressNotification({data: {orderNumber: message.orderNumber}});

  expect(await screen.findByText(/Order NO-2027-00042 isn’t on this phone/)).toBeOnTheScreen();
});
