import {completeEvaluation, pressButton} from './evaluationSteps';
import {
  chooseMenuItem,
  confirmAction,
  expectServerRecord,
  getOrderRow,
  getVisibleText,
  openOrder,
  pressDialogButton,
  waitForServerRecord,
} from './orderSteps';
import {TAPERED_LIMB_FILE, chooseScanFile} from './scanSteps';
import {confirmDateTime} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Counts the page's taps from now on, and returns a function that reads the count. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), {capture: true});
  });
  return () => page.evaluate(() => window.tapCount);
}

test('workflow: a first AFO order takes at most 20 taps', async ({practice, lab, openDevice}) => {
  await practice.createPatient();
  const page = await openDevice(practice.clinician);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'New order');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await completeEvaluation(page);
  await pressButton(page, 'Create order from evaluation');
  await pressButton(page, 'Submit');

  await waitForServerRecord(lab.technician, 'order', {status: 'submitted'});
  expect(await getTapCount()).toBe(11);
});

test('workflow: a reorder with old measurements takes at most 5 taps', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'delivered', lab});
  const page = await openDevice(practice.clinician);
  await page.clock.setFixedTime(Date.now() + 120 * MILLISECONDS_PER_DAY);
  const getTapCount = await countTaps(page);

  await page.getByRole('radio', {name: 'Delivered'}).click();
  await getOrderRow(page, order).click();
  await pressButton(page, 'Order again');
  await pressButton(page, 'Submit');
  await pressDialogButton(page, 'They still fit, submit');

  await waitForServerRecord(practice.admin, 'order', {
    status: 'submitted',
    sourceOrderId: order.id,
    areMeasurementsConfirmed: true,
  });
  expect(await getTapCount()).toBe(5);
});

test('workflow: a starred preset is applied by a colleague', async ({practice, lab, openDevice}) => {
  const firstOrder = await practice.createOrder({lab});
  const secondOrder = await practice.createOrder({lab});
  const page = await openDevice(practice.clinician);
  await openOrder(page, firstOrder);
  await page.getByRole('radio', {name: 'Carbon', exact: true}).click();
  await pressButton(page, 'Save as preset');
  await page.getByLabel('Preset name').fill('Athlete');
  await pressDialogButton(page, 'Save preset');
  const colleaguePage = await openDevice(practice.admin);
  await openOrder(colleaguePage, secondOrder);

  await colleaguePage.getByRole('radio', {name: 'Athlete'}).click();
  await pressButton(colleaguePage, 'Save draft');

  await expectServerRecord(practice.admin, 'order', secondOrder.id, {options: {material: 'carbon'}});
});

test('workflow: the clinic sees a late promised date flagged', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab, isRush: true});
  const labPage = await openDevice(lab.technician);
  await expect(getOrderRow(labPage, order)).toContainText('Rush');
  await openOrder(labPage, order);
  const promisedDate = new Date(Date.parse(order.dueDate) + 3 * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);

  await pressButton(labPage, 'Start fabrication');
  await labPage.getByRole('button', {name: /^Promised date/}).click();
  await confirmDateTime(labPage, {date: promisedDate});
  await pressDialogButton(labPage, 'Start fabrication');

  const page = await openDevice(practice.clinician);
  await expect(getOrderRow(page, order)).toContainText('after the due date');
});

test('workflow: the clinic sees the carrier and tracking number', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'in_fabrication', lab});
  const labPage = await openDevice(lab.technician);
  await openOrder(labPage, order);

  await pressButton(labPage, 'Mark ready');
  await labPage.getByLabel('Carrier').fill('UPS');
  await labPage.getByLabel('Tracking number').fill('1Z999AA10123456784');
  await pressDialogButton(labPage, 'Mark ready');

  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await expect(page.getByText('Shipped with UPS')).toBeVisible();
  await expect(page.getByText('1Z999AA10123456784')).toBeVisible();
});

test('workflow: a flagged problem heads the list of the clinician', async ({practice, lab, openDevice}) => {
  await practice.createOrder({status: 'ready', lab});
  const order = await practice.createOrder({status: 'in_fabrication', lab});
  const labPage = await openDevice(lab.technician);
  await openOrder(labPage, order);

  await chooseMenuItem(labPage, 'Flag a problem');
  await labPage.getByRole('radio', {name: 'Rescan needed'}).click();
  await pressDialogButton(labPage, 'Put on hold');

  const page = await openDevice(practice.clinician);
  await expect(page.getByRole('button', {name: /Solid AFO/}).first()).toContainText('Rescan needed');
});

test('workflow: a further scan reaches the lab and leaves the snapshot unchanged', async ({
  practice,
  lab,
  openDevice,
}) => {
  const order = await practice.createOrder({status: 'on_hold', lab});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);

  await chooseMenuItem(page, 'Add a scan');
  await chooseScanFile(page, TAPERED_LIMB_FILE);
  await pressButton(page, 'Import in meters');
  await pressButton(page, 'Accept scan');
  await pressButton(page, 'Send');

  const scan = await waitForServerRecord(lab.technician, 'scan', {uploadState: 'done'});
  await expectServerRecord(lab.technician, 'order', order.id, {additionalScanIds: [scan.id], snapshot: order.snapshot});
});

test('workflow: one account takes a workshop order to delivered', async ({practice, openDevice}) => {
  const order = await practice.createOrder();
  const page = await openDevice(practice.admin);
  await openOrder(page, order);
  await practice.admin.createRecord('fabricator', {name: 'Back room', kind: 'workshop'});
  await page.getByRole('button', {name: 'Choose a lab'}).click();
  await page.getByRole('radio', {name: 'Back room'}).click();

  await pressButton(page, 'Submit');
  await confirmAction(page, 'Start fabrication');
  await confirmAction(page, 'Mark ready');
  await pressButton(page, 'Deliver now');
  await pressButton(page, 'Confirm delivery');

  await expectServerRecord(practice.admin, 'order', order.id, {status: 'delivered', snapshot: {labName: 'Back room'}});
});

async function createFailedDelivery(practice, lab) {
  const order = await practice.createOrder({status: 'delivery_scheduled', lab});
  const [{id: deliveryId}] = await practice.clinician.fetchRecords('delivery');
  await practice.clinician.pushOrderCommand('failDelivery', order.id, {
    deliveryId,
    failReason: 'Pressure on the navicular.',
  });
  return order;
}

test('workflow: a device that does not fit returns to the lab with a note', async ({practice, lab, openDevice}) => {
  const order = await createFailedDelivery(practice, lab);
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);

  await pressButton(page, 'Return to lab');
  await page.getByLabel('What should the lab adjust?').fill('Flare the medial edge by 3 mm.');
  await pressDialogButton(page, 'Return to lab');

  const labPage = await openDevice(lab.technician);
  await openOrder(labPage, order);
  await expect(getVisibleText(labPage, 'Flare the medial edge by 3 mm.')).toBeVisible();
  await expect(labPage.getByRole('button', {name: 'Mark ready'})).toBeVisible();
});

test('workflow: a remake cancels the original and links to it', async ({practice, lab, openDevice}) => {
  const order = await createFailedDelivery(practice, lab);
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);

  await pressButton(page, 'Remake');
  await page.getByLabel('Reason').fill('The shell is too narrow.');
  await pressDialogButton(page, 'Start remake');
  await pressButton(page, 'Submit');

  await waitForServerRecord(practice.admin, 'order', {
    status: 'submitted',
    sourceKind: 'remake',
    sourceOrderId: order.id,
  });
  await expectServerRecord(lab.technician, 'order', order.id, {status: 'cancelled'});
});
