import {completeEvaluation, pressButton} from './evaluationSteps';
import {
  chooseMenuItem,
  confirmAction,
  expectServerRecord,
  getPrintedDocument,
  getOrderRow,
  getVisibleText,
  openOrder,
  pressDialogButton,
  waitForServerRecord,
} from './orderSteps';
import {setOffline} from './support/deviceActions';
import {expect, test} from './support/fixtures';

test('acceptance 5: a missing measurement blocks Submit and is highlighted', async ({practice, lab, openDevice}) => {
  const evaluation = await practice.createEvaluation({omittedMeasurementKeys: ['ankleCircumference']});
  const order = await practice.createOrder({lab, evaluation});
  const page = await openDevice(practice.clinician);

  await openOrder(page, order);
  await pressButton(page, 'Submit');

  await expect(page.getByRole('textbox', {name: 'Ankle circumference'})).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Needed to submit')).toHaveCount(1);
  await expectServerRecord(practice.clinician, 'order', order.id, {status: 'draft'});
});

test('acceptance 6: a valid order is submitted, numbered and seen by the lab', async ({practice, lab, openDevice}) => {
  await practice.createPatient();
  const page = await openDevice(practice.clinician);
  const labPage = await openDevice(lab.technician);
  await pressButton(page, 'New order');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await completeEvaluation(page, {sideLabel: 'Bilateral'});
  await pressButton(page, 'Create order from evaluation');

  await pressButton(page, 'Submit');

  const order = await waitForServerRecord(practice.clinician, 'order', {status: 'submitted'});
  expect(order.number).toMatch(/^[A-Z]{2,4}-\d{4}-00001$/);
  await expect(page.getByRole('heading', {name: order.number})).toBeVisible();
  await expect(getVisibleText(page, 'Order submitted')).toBeVisible();
  await expect(getOrderRow(labPage, order)).toContainText('Solid AFO · Bilateral');
});

test('acceptance 8: a technician has no Cancel action', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab});
  const page = await openDevice(lab.technician);

  await openOrder(page, order);
  await expect(page.getByRole('button', {name: 'Start fabrication'})).toBeVisible();
  await pressButton(page, 'More actions');

  await expect(page.getByRole('menuitem', {name: 'Print order sheet'})).toBeVisible();
  await expect(page.getByText(/^Cancel( order)?$/)).toHaveCount(0);
});

test('a draft is submitted after its missing measurement is entered', async ({practice, lab, openDevice}) => {
  const evaluation = await practice.createEvaluation({omittedMeasurementKeys: ['ankleCircumference']});
  const order = await practice.createOrder({lab, evaluation});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await pressButton(page, 'Submit');

  await page.getByRole('textbox', {name: 'Ankle circumference'}).fill('224');
  await pressButton(page, 'Back to order');
  await pressButton(page, 'Submit');

  await expectServerRecord(lab.technician, 'order', order.id, {status: 'submitted'});
});

test('an order made offline reads "Number pending" until it is sent', async ({practice, lab, openDevice}) => {
  await practice.createEvaluation();
  const page = await openDevice(practice.clinician);
  await pressButton(page, 'New order');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await setOffline(page, true);

  await page.getByRole('button', {name: /\w{3} \d+, \d{4}/}).click();
  await pressButton(page, 'Submit');
  await expect(page.getByRole('heading', {name: 'Number pending'})).toBeVisible();
  await setOffline(page, false);

  const order = await waitForServerRecord(lab.technician, 'order', {status: 'submitted'});
  await expect(page.getByRole('heading', {name: order.number})).toBeVisible();
});

test('the clinician sees the lab fabricate an order and reads its comment', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab});
  const page = await openDevice(practice.clinician);
  const labPage = await openDevice(lab.technician);
  await openOrder(page, order);
  await openOrder(labPage, order);

  await confirmAction(labPage, 'Start fabrication');
  await labPage.getByLabel('Write a comment').fill('Added 3 mm of relief.');
  await pressButton(labPage, 'Send comment');
  await confirmAction(labPage, 'Mark ready');

  await expect(page.getByRole('button', {name: 'Schedule delivery'})).toBeVisible();
  await expect(getVisibleText(page, 'Added 3 mm of relief.')).toBeVisible();
});

test('a pulled-back order leaves the lab', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab});
  const page = await openDevice(practice.clinician);
  const labPage = await openDevice(lab.technician);
  await openOrder(page, order);
  await openOrder(labPage, order);

  await chooseMenuItem(page, 'Pull back to draft');
  await pressDialogButton(page, 'Pull back to draft');

  await expect(page.getByRole('button', {name: 'Save draft'})).toBeVisible();
  await expect(labPage.getByText('This order was pulled back')).toBeVisible();
});

test('a lab that advanced a pulled-back order offline is told which order it was', async ({
  practice,
  lab,
  openDevice,
}) => {
  const order = await practice.createOrder({status: 'submitted', lab});
  const page = await openDevice(lab.technician);
  await openOrder(page, order);
  await setOffline(page, true);
  await confirmAction(page, 'Start fabrication');
  await practice.clinician.pushOrderCommand('withdrawOrder', order.id);

  await setOffline(page, false);

  await expect(page.getByRole('dialog', {name: 'Your change wasn’t saved'})).toContainText(order.number);
});

test('the lab sees the thumbnail of an attached photo', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({lab});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  const photo = {name: 'heel.png', mimeType: 'image/png', buffer: await page.screenshot()};

  await pressButton(page, 'Add file');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', {name: 'Choose a photo'}).click();
  await (await fileChooser).setFiles(photo);
  await waitForServerRecord(practice.clinician, 'attachment', {uploadState: 'done'});
  await pressButton(page, 'Submit');

  const labPage = await openDevice(lab.technician);
  await openOrder(labPage, order);
  await expect(labPage.getByRole('button', {name: 'heel.png'}).locator('img')).not.toHaveJSProperty('naturalHeight', 0);
});

test('the lab prints the order sheet', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab, side: 'bilateral'});
  const page = await openDevice(lab.technician);
  await openOrder(page, order);

  await chooseMenuItem(page, 'Print order sheet');

  await expect(getPrintedDocument(page)).toContainText(order.number);
  await expect(getPrintedDocument(page)).toContainText('Solid AFO · Bilateral');
});
