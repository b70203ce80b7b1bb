import moment from 'moment';
import {pressButton} from './evaluationSteps';
import {
  chooseMenuItem,
  expectServerRecord,
  getVisibleText,
  openOrder,
  pressDialogButton,
  waitForServerRecord,
} from './orderSteps';
import {confirmDateTime, openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';

async function openDeliveryForm(page, order) {
  await openOrder(page, order);
  await pressButton(page, 'Schedule delivery');
}

async function chooseSchedule(page, {date, time}) {
  await page.getByRole('button', {name: /^Date/}).click();
  await confirmDateTime(page, {date});
  await page.getByRole('button', {name: /^Time/}).click();
  await confirmDateTime(page, {time});
}

function getDateFromToday(dayCount) {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}

test('acceptance 9: a delivery is scheduled, and its failure returns the order to ready', async ({
  practice,
  lab,
  openDevice,
}) => {
  const order = await practice.createOrder({status: 'ready', lab});
  const page = await openDevice(practice.clinician);
  await openDeliveryForm(page, order);

  await pressButton(page, 'Book delivery');
  await expectServerRecord(practice.admin, 'order', order.id, {status: 'delivery_scheduled'});
  await page.getByRole('button', {name: 'Upcoming delivery'}).click();
  await expect(getVisibleText(page, /^Tomorrow/)).toBeVisible();
  await chooseMenuItem(page, 'Mark failed');
  await page.getByLabel('Reason').fill('The patient was not at home.');
  await pressDialogButton(page, 'Mark failed');

  await expect(page.getByRole('button', {name: 'Rebook'})).toBeVisible();
  await expectServerRecord(practice.admin, 'order', order.id, {status: 'ready'});
});

test('acceptance 11: a delivery time in the past is refused', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'ready', lab});
  const page = await openDevice(practice.clinician);
  await openDeliveryForm(page, order);

  await chooseSchedule(page, {date: getDateFromToday(-2), time: '09:00'});
  await pressButton(page, 'Book delivery');

  await expect(page.getByText('That time is in the past. Choose a later one.')).toBeVisible();
  await expectServerRecord(practice.admin, 'order', order.id, {status: 'ready'});
});

test('a delivery is completed with a fitting note', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'delivery_scheduled', lab});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);

  await pressButton(page, 'Mark delivered');
  await page.getByLabel('Fitting note').fill('Good fit.');
  await pressButton(page, 'Confirm delivery');

  await waitForServerRecord(practice.admin, 'delivery', {state: 'delivered', fittingNote: 'Good fit.'});
  await expectServerRecord(lab.technician, 'order', order.id, {status: 'delivered'});
});

test('the agenda lists a 17:30 delivery in Los Angeles under its local day', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'ready', lab});
  const page = await openDevice(practice.clinician, {timezoneId: 'America/Los_Angeles'});
  const date = getDateFromToday(5);
  await openDeliveryForm(page, order);
  await chooseSchedule(page, {date, time: '17:30'});
  await pressButton(page, 'Book delivery');

  await pressButton(page, 'Back');
  await openTab(page, 'Deliveries');

  await expect(page.getByRole('heading', {name: moment(date).format('ddd, MMM D')})).toBeVisible();
  await expect(page.getByRole('button', {name: /5:30/})).toBeVisible();
});

test('09:00 in New York on March 15, booked in January, is stored as 13:00Z', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'ready', lab});
  const page = await openDevice(practice.clinician, {timezoneId: 'America/New_York'});
  // The server checks the booking window against its own clock, so the date is the next March 15.
  const year = moment().year() + (moment().format('MM-DD') < '03-15' ? 0 : 1);
  await page.clock.setFixedTime(new Date(`${year}-01-11T15:00:00Z`));
  await openDeliveryForm(page, order);

  await chooseSchedule(page, {date: `${year}-03-15`, time: '09:00'});
  await pressButton(page, 'Book delivery');

  await expect(page.getByRole('button', {name: 'Upcoming delivery'})).toContainText('9:00 AM');
  await waitForServerRecord(practice.admin, 'delivery', {scheduledAt: `${year}-03-15T13:00:00.000Z`});
});
