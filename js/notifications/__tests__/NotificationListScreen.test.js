import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_MEMBER_ID, createTestComment, createTestOrder, createTestOrderEvent} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {NotificationBell} from '../NotificationBell';
import {NotificationListScreen} from '../NotificationListScreen';

const order = createTestOrder({number: 'NO-2027-00042'});
const labEvent = createTestOrderEvent({
  orderId: order.id,
  action: 'advanceOrder',
  toStatus: 'in_fabrication',
  actorId: 'technician-id',
  at: '2027-01-08T10:00:00.000Z',
});
const labComment = createTestComment({
  orderId: order.id,
  authorId: 'technician-id',
  authorName: 'Theo Nakamura',
  at: '2027-01-09T10:00:00.000Z',
});

function getRowLabels() {
  return screen.getAllByRole('button', {name: /NO-2027-00042/}).map((row) => row.props.accessibilityLabel);
}

async function renderAfterVisit(records) {
  const view = await renderScreen(NotificationBell, {records, routes: {Notifications: NotificationListScreen}});
  await view.runOperation(() => view.navigationRef.navigate('Notifications'));
  await view.runOperation(() => view.navigationRef.goBack());
  return view;
}

test('lists stage changes and comments, newest first', async () => {
  await renderScreen(NotificationListScreen, {records: [order, labEvent, labComment]});

  expect(getRowLabels()).toEqual([
    expect.stringContaining('Theo Nakamura: Please pad the navicular.'),
    expect.stringContaining('Fabrication started'),
  ]);
});

test("omits the member's own activity", async () => {
  const ownEvent = createTestOrderEvent({orderId: order.id, actorId: TEST_MEMBER_ID});
  const ownComment = createTestComment({orderId: order.id, authorId: TEST_MEMBER_ID});

  await renderScreen(NotificationListScreen, {records: [order, ownEvent, ownComment]});

  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
});

test('a row opens its order', async () => {
  const {getLastNavigation} = await renderScreen(NotificationListScreen, {records: [order, labEvent]});

  fireEvent.press(screen.getByRole('button', {name: /Fabrication started/}));

  expect(getLastNavigation()).toEqual({name: 'OrderDetail', params: {orderId: order.id}});
});

test('the bell announces unread activity', async () => {
  await renderScreen(NotificationBell, {records: [order, labEvent]});

  expect(screen.getByRole('button', {name: 'Notifications, new'})).toBeOnTheScreen();
});

test("a visit clears the bell's mark", async () => {
  await renderAfterVisit([order, labEvent]);

  expect(screen.getByRole('button', {name: 'Notifications'})).toBeOnTheScreen();
});

test('marks only the activity since the last visit as unread', async () => {
  const {navigationRef, receiveRecords, runOperation} = await renderAfterVisit([order, labEvent]);
  await receiveRecords([labComment]);

  await runOperation(() => navigationRef.navigate('Notifications'));

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Unread, Comment/),
    expect.stringMatching(/^Fabrication started/),
  ]);
});

test('titles a failed delivery by its action, not by the status that the order returns to', async () => {
  const failure = createTestOrderEvent({
    orderId: order.id,
    action: 'failDelivery',
    toStatus: 'ready',
    actorId: 'colleague-id',
  });

  await renderScreen(NotificationListScreen, {records: [order, failure]});

  expect(screen.getByText('Delivery failed')).toBeOnTheScreen();
});
