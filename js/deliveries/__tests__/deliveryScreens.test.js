import {screen} from '@testing-library/react-native';
import {createTestDelivery} from '../../../dev/testing/fixtures';
import {createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {DeliveryAgendaScreen} from '../DeliveryAgendaScreen';
import {DeliveryCompletionScreen} from '../DeliveryCompletionScreen';
import {DeliveryDetailScreen} from '../DeliveryDetailScreen';
import {DeliveryFormScreen} from '../DeliveryFormScreen';
import {SignaturePad} from '../proof/SignaturePad';

const HELD_ORDER = {status: 'on_hold', statusBeforeHold: 'delivery_scheduled', holdReason: 'Insurance'};

function renderReadyOrder(Screen, patient) {
  const {order, records} = createTestOrderRecords({order: {status: 'ready'}, patient});
  return renderScreen(Screen, {records, params: {orderId: order.id}});
}

function renderScheduledDelivery(Screen, overrides = {}) {
  const {order, records} = createTestOrderRecords({
    ...overrides,
    order: {status: 'delivery_scheduled', ...overrides.order},
  });
  const delivery = createTestDelivery({
    orderId: order.id,
    scheduledAt: '2027-01-14T18:00:00.000Z',
    ...overrides.delivery,
  });
  return renderScreen(Screen, {records: [...records, delivery], params: {orderId: order.id, deliveryId: delivery.id}});
}

describe('DeliveryFormScreen', () => {
  test('books a home visit at the address of the patient', async () => {
    const view = await renderReadyOrder(DeliveryFormScreen, {address: '18 Alder Street'});

    await pressElement(view, 'radio', 'Home');
    await pressElement(view, 'button', 'Book delivery');

    expect(await view.getOutbox()).toMatchObject([
      {
        type: 'scheduleDelivery',
        payload: {locationType: 'home', address: '18 Alder Street', recipient: 'María Álvarez'},
      },
    ]);
  });

  test('requires an address for a facility', async () => {
    const view = await renderReadyOrder(DeliveryFormScreen);

    await pressElement(view, 'radio', 'Facility');
    await pressElement(view, 'button', 'Book delivery');

    expect(screen.getByText('Enter the address for the visit.')).toBeOnTheScreen();
  });

  test('saves a change to a scheduled delivery with its version', async () => {
    const view = await renderScheduledDelivery(DeliveryFormScreen, {delivery: {version: 2}});

    await enterText(view, 'Note', 'Bring shoes');
    await pressElement(view, 'button', 'Save changes');

    expect(await view.getOutbox()).toMatchObject([{type: 'saveDelivery', version: 2, payload: {note: 'Bring shoes'}}]);
  });

  test('saves a note on a delivery whose time has passed', async () => {
    const scheduledAt = '2027-01-11T14:00:00.000Z';
    const view = await renderScheduledDelivery(DeliveryFormScreen, {delivery: {scheduledAt}});

    await enterText(view, 'Note', 'Running late');
    await pressElement(view, 'button', 'Save changes');

    expect(await view.getOutbox()).toMatchObject([{type: 'saveDelivery', payload: {scheduledAt}}]);
  });

  test('waits for a patient that the first sync has not stored yet', async () => {
    const {order, patient} = createTestOrderRecords({order: {status: 'ready'}});
    const view = await renderScreen(DeliveryFormScreen, {records: [order], params: {orderId: order.id}});

    await view.receiveRecords([patient]);

    expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('María Álvarez');
  });
});

describe('DeliveryAgendaScreen', () => {
  test('keeps a past delivery without an outcome in view', async () => {
    await renderScheduledDelivery(DeliveryAgendaScreen, {delivery: {scheduledAt: '2027-01-05T18:00:00.000Z'}});

    expect(screen.getByText('Still needs an outcome')).toBeOnTheScreen();
  });

  test('flags the delivery of a held order', async () => {
    await renderScheduledDelivery(DeliveryAgendaScreen, {order: HELD_ORDER});

    expect(screen.getByText('On hold')).toBeOnTheScreen();
  });

  test('returns to the current day with Today', async () => {
    const view = await renderScheduledDelivery(DeliveryAgendaScreen);
    await pressElement(view, 'button', 'Next week');

    await pressElement(view, 'button', 'Today');

    expect(screen.getByRole('radio', {name: 'Monday, January 11'})).toBeChecked();
  });
});

describe('DeliveryDetailScreen', () => {
  test('a held order cannot be marked delivered', async () => {
    await renderScheduledDelivery(DeliveryDetailScreen, {order: HELD_ORDER});

    expect(screen.getByText('This order is on hold')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Mark delivered'})).toBeNull();
  });

  test('the text message gives the time in the zone of the clinic', async () => {
    const view = await renderScheduledDelivery(DeliveryDetailScreen, {patient: {phone: '(555) 010-0142'}});
    const openUrl = jest.spyOn(view.services.links, 'openUrl');

    await pressElement(view, 'button', /Text patient/);

    expect(decodeURIComponent(openUrl.mock.calls[0][0])).toMatch(
      /^sms:5550100142.body=.*Thursday, January 14 at 10:00 AM/,
    );
  });

  test('the text message announces no move after an edit that kept the time', async () => {
    const overrides = {patient: {phone: '(555) 010-0142'}, delivery: {version: 2}};
    const view = await renderScheduledDelivery(DeliveryDetailScreen, overrides);
    const openUrl = jest.spyOn(view.services.links, 'openUrl');

    await pressElement(view, 'button', /Text patient/);

    expect(decodeURIComponent(openUrl.mock.calls[0][0])).toContain('is on Thursday, January 14');
  });
});

describe('DeliveryCompletionScreen', () => {
  test('completes a delivery with its fitting note', async () => {
    const view = await renderScheduledDelivery(DeliveryCompletionScreen);

    await enterText(view, 'Fitting note', 'Good fit');
    await pressElement(view, 'button', 'Confirm delivery');

    expect(await view.getOutbox()).toMatchObject([{type: 'completeDelivery', payload: {fittingNote: 'Good fit'}}]);
  });

  test('requires a signature once a signer is chosen', async () => {
    const view = await renderScheduledDelivery(DeliveryCompletionScreen);

    await pressElement(view, 'radio', 'Patient');
    await pressElement(view, 'button', 'Confirm delivery');

    expect(screen.getByText(/sign in the box/)).toBeOnTheScreen();
  });

  test('clears the signature when the items change', async () => {
    const view = await renderScheduledDelivery(DeliveryCompletionScreen);
    await pressElement(view, 'radio', 'Patient');
    await view.runOperation(() => screen.UNSAFE_getByType(SignaturePad).props.onChange('M0 0L9 9'));

    await pressElement(view, 'button', 'Add code');
    await pressElement(view, 'radio', /L1960/);

    expect(screen.UNSAFE_getByType(SignaturePad).props.value).toBe('');
  });

  test('delivers a walk-in with one command', async () => {
    const view = await renderReadyOrder(DeliveryCompletionScreen);

    await pressElement(view, 'button', 'Confirm delivery');

    expect(await view.getOutbox()).toMatchObject([{type: 'deliverOrder', expectedStatus: 'ready'}]);
  });
});
