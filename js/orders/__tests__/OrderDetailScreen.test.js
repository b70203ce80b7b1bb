import {screen} from '@testing-library/react-native';
import {createTestDelivery, createTestId, createTestOrderEvent} from '../../../dev/testing/fixtures';
import {createTestLabOrder, createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {OrderDetailScreen} from '../detail/OrderDetailScreen';

async function renderPracticeOrder(orderOverrides, deliveryOverrides) {
  const {order, records} = createTestOrderRecords({order: orderOverrides});
  const deliveries = deliveryOverrides ? [createTestDelivery({orderId: order.id, ...deliveryOverrides})] : [];
  return {
    order,
    ...(await renderScreen(OrderDetailScreen, {records: [...records, ...deliveries], params: {orderId: order.id}})),
  };
}

async function renderLabOrder(overrides) {
  const order = createTestLabOrder(overrides);
  return {
    order,
    ...(await renderScreen(OrderDetailScreen, {role: 'technician', records: [order], params: {orderId: order.id}})),
  };
}

test('a technician has no Cancel action', async () => {
  const view = await renderLabOrder();

  await pressElement(view, 'button', 'More actions');

  expect(screen.getByRole('menuitem', {name: 'Print order sheet'})).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', {name: 'Cancel order'})).toBeNull();
});

test('advanceOrder names the status and the submission that the technician saw', async () => {
  const view = await renderLabOrder();

  await pressElement(view, 'button', 'Start fabrication');
  await pressElement(view, 'button', 'Start fabrication');

  expect(await view.getOutbox()).toMatchObject([
    {type: 'advanceOrder', expectedStatus: 'submitted', submissionId: view.order.submissionId},
  ]);
});

test('marks an unconfirmed status as waiting to send', async () => {
  const view = await renderPracticeOrder({status: 'on_hold', statusBeforeHold: 'ready', holdReason: 'Insurance'});

  await pressElement(view, 'button', 'Resume order');

  expect(screen.getAllByText('Waiting to send')).not.toHaveLength(0);
});

test('a hold needs a reason', async () => {
  const view = await renderPracticeOrder({status: 'submitted'});

  await pressElement(view, 'button', 'Put on hold');
  await pressElement(view, 'button', 'Put on hold');

  expect(screen.getByText('Say why the order is on hold.')).toBeOnTheScreen();
});

test('an order in fabrication cannot be pulled back', async () => {
  const view = await renderPracticeOrder({status: 'in_fabrication'});

  await pressElement(view, 'button', 'More actions');

  expect(screen.queryByRole('menuitem', {name: 'Pull back to draft'})).toBeNull();
});

test('a pulled-back order opens in the editor', async () => {
  const view = await renderPracticeOrder({status: 'submitted'});

  await pressElement(view, 'button', 'More actions');
  await pressElement(view, 'menuitem', 'Pull back to draft');
  await pressElement(view, 'button', 'Pull back to draft');

  expect(view.getLastNavigation()).toEqual({name: 'OrderEditor', params: {orderId: view.order.id}});
});

test('a sent comment joins the timeline and clears the field', async () => {
  const view = await renderLabOrder();

  await enterText(view, 'Write a comment', ' Add 3 mm? ');
  await pressElement(view, 'button', 'Send comment');

  expect(screen.getByText('Add 3 mm?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});

test('flags a promised date that is later than the due date', async () => {
  await renderPracticeOrder({status: 'in_fabrication', dueDate: '2027-01-18', promisedDate: '2027-01-20'});

  expect(screen.getByText('Promised Wed, Jan 20, after the due date')).toBeOnTheScreen();
});

test('a remake after a failed delivery cancels the order and links a draft to it', async () => {
  const view = await renderPracticeOrder({status: 'ready'}, {state: 'failed', failReason: 'Too tight'});

  await pressElement(view, 'button', 'Remake');
  await enterText(view, 'Reason', 'Too tight');
  await pressElement(view, 'button', 'Start remake');

  expect(await view.getOutbox()).toMatchObject([
    {type: 'cancelOrder', recordId: view.order.id},
    {type: 'saveOrder', payload: {sourceOrderId: view.order.id, sourceKind: 'remake', remakeReason: 'Too tight'}},
  ]);
});

test('tells a lab that an order which left its feed was pulled back', async () => {
  await renderScreen(OrderDetailScreen, {role: 'technician', params: {orderId: createTestId()}});

  expect(screen.getByText('This order was pulled back')).toBeOnTheScreen();
});

test('asks before it closes a sheet with a typed reason', async () => {
  const view = await renderPracticeOrder({status: 'submitted'});
  await pressElement(view, 'button', 'Put on hold');
  await enterText(view, 'Reason', 'Waiting for the insurer');

  await pressElement(view, 'button', 'Close');

  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});

test('a reorder links the scan that was added after submission', async () => {
  const [submittedScanId, additionalScanId] = [createTestId(), createTestId()];
  const order = {status: 'delivered', scanIds: [submittedScanId], additionalScanIds: [additionalScanId]};
  const view = await renderPracticeOrder(order);

  await pressElement(view, 'button', 'Order again');

  expect(await view.getOutbox()).toMatchObject([{payload: {scanIds: [additionalScanId, submittedScanId]}}]);
});

test('omits the failed delivery notice once the device is back from the lab', async () => {
  const view = await renderPracticeOrder({status: 'ready'}, {state: 'failed', failReason: 'Too tight'});

  await view.receiveRecords([
    createTestOrderEvent({orderId: view.order.id, action: 'returnOrder', toStatus: 'in_fabrication'}),
  ]);

  expect(screen.queryByText('The last delivery failed')).toBeNull();
});

test('shows the reason of the delivery that failed last, whatever its booked time', async () => {
  const view = await renderPracticeOrder(
    {status: 'ready'},
    {
      state: 'failed',
      failReason: 'Away',
      scheduledAt: '2027-01-20T18:00:00.000Z',
      completedAt: '2027-01-05T18:00:00.000Z',
    },
  );

  await view.receiveRecords([
    createTestDelivery({
      orderId: view.order.id,
      state: 'failed',
      failReason: 'Too tight',
      scheduledAt: '2027-01-08T18:00:00.000Z',
      completedAt: '2027-01-08T18:30:00.000Z',
    }),
  ]);

  expect(screen.getByText('Too tight')).toBeOnTheScreen();
});

test('says that a fabricator without an account is not told of a cancellation', async () => {
  const view = await renderPracticeOrder({status: 'submitted', labClinicId: null, fabricatorId: createTestId()});

  await pressElement(view, 'button', 'More actions');
  await pressElement(view, 'menuitem', 'Cancel order');

  expect(screen.getByText(/Tell the fabricator yourself/)).toBeOnTheScreen();
});

test('sends a tracking number that was cleared at Mark ready as an update', async () => {
  const view = await renderLabOrder({status: 'in_fabrication', trackingNumber: '1Z999'});
  await pressElement(view, 'button', 'Mark ready');

  await enterText(view, 'Tracking number', '');
  await pressElement(view, 'button', 'Mark ready');

  expect(await view.getOutbox()).toMatchObject([
    {type: 'updateFabrication', payload: {trackingNumber: ''}},
    {type: 'advanceOrder'},
  ]);
});
