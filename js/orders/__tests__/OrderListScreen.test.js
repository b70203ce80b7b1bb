import {screen} from '@testing-library/react-native';
import {createTestId, createTestScan} from '../../../dev/testing/fixtures';
import {createTestLabOrder, createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {OrderListScreen} from '../OrderListScreen';

const SECTION_OR_NUMBER = /^(Needs your attention|In progress|NG-\d+)$/;

function createRecords(...orders) {
  return orders.flatMap((order) => createTestOrderRecords({order}).records);
}

function listRows() {
  return screen.queryAllByText(SECTION_OR_NUMBER).map((element) => element.props.children);
}

test('offers a new order when a practice has none', async () => {
  await renderScreen(OrderListScreen);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New order'})).toBeOnTheScreen();
});

test('offers a lab no new order', async () => {
  await renderScreen(OrderListScreen, {role: 'technician', records: [createTestLabOrder()]});

  expect(screen.queryByRole('button', {name: 'New order'})).toBeNull();
});

test('sends a lab without orders to its lab code', async () => {
  const view = await renderScreen(OrderListScreen, {role: 'technician'});

  await pressElement(view, 'button', 'Show lab code');

  expect(view.getLastNavigation()).toEqual({name: 'Home', params: {tab: 'settings'}});
});

test('lists held, late and ready orders before the others', async () => {
  const records = createRecords(
    {number: 'NG-1', status: 'submitted'},
    {number: 'NG-2', status: 'ready'},
    {number: 'NG-3', status: 'in_fabrication', dueDate: '2027-01-05'},
    {number: 'NG-4', status: 'on_hold', statusBeforeHold: 'submitted', holdReason: 'Wrong side'},
    {number: 'NG-5', status: 'delivered'},
  );

  await renderScreen(OrderListScreen, {records});

  expect(listRows()).toEqual(['Needs your attention', 'NG-4', 'NG-3', 'NG-2', 'In progress', 'NG-1']);
});

test('a draft that waits for a scan upload needs attention', async () => {
  const scan = createTestScan({uploadState: 'pending'});

  await renderScreen(OrderListScreen, {records: [scan, ...createRecords({number: 'NG-1', scanIds: [scan.id]})]});

  expect(listRows()).toEqual(['Needs your attention', 'NG-1']);
});

test('a submitted order needs the attention of a lab', async () => {
  await renderScreen(OrderListScreen, {role: 'technician', records: [createTestLabOrder({number: 'NG-1'})]});

  expect(listRows()).toEqual(['Needs your attention', 'NG-1']);
});

test('omits the draft of a deleted patient', async () => {
  const {records} = createTestOrderRecords({patient: {deletedAt: '2027-01-10T10:00:00.000Z'}});

  await renderScreen(OrderListScreen, {records});

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('filters by status', async () => {
  const records = createRecords({number: 'NG-1', status: 'submitted'}, {number: 'NG-2', status: 'delivered'});
  const view = await renderScreen(OrderListScreen, {records});

  await pressElement(view, 'radio', 'Delivered');

  expect(listRows()).toEqual(['NG-2']);
});

test('filters the list of a lab by practice', async () => {
  const otherPractice = {clinicId: createTestId(), practice: {name: 'Lakeside', address: '', phone: ''}};
  const records = [createTestLabOrder({number: 'NG-1'}), createTestLabOrder({number: 'NG-2', ...otherPractice})];
  const view = await renderScreen(OrderListScreen, {role: 'technician', records});

  await pressElement(view, 'radio', 'Lakeside');

  expect(listRows()).toEqual(['Needs your attention', 'NG-2']);
});

test.each(['ng-42', 'munoz'])('a search for %p finds a delivered order', async (searchText) => {
  const match = createTestOrderRecords({patient: {lastName: 'Muñoz'}, order: {number: 'NG-42', status: 'delivered'}});
  const view = await renderScreen(OrderListScreen, {records: [...match.records, ...createRecords({number: 'NG-1'})]});

  await enterText(view, 'Search by number or patient', searchText);

  expect(listRows()).toEqual(['NG-42']);
});
