import {pressButton} from '../evaluationSteps';
import {chooseMenuItem, openOrder, pressDialogButton} from '../orderSteps';
import {setOffline} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('order lists', async ({demo, openDevice, captureScreen}) => {
  const page = await openDevice(demo.practice.clinician);
  await page.getByText('Needs your attention').waitFor();
  await captureScreen(page, 'orders-list', {isMainScreen: true});
  await pressButton(page, 'New order');
  await captureScreen(page, 'orders-patient-picker');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await captureScreen(page, 'orders-start');

  const labPage = await openDevice(demo.lab.technician);
  await labPage.getByText('Needs your attention').waitFor();
  await captureScreen(labPage, 'orders-list-lab');
  await labPage
    .getByRole('button', {name: /In fabrication/})
    .first()
    .click();
  await captureScreen(labPage, 'orders-detail-lab', {isMainScreen: true});
  await pressButton(labPage, 'Mark ready');
  await captureScreen(labPage, 'orders-mark-ready');
  await pressDialogButton(labPage, 'Close');
  await chooseMenuItem(labPage, 'Flag a problem');
  await captureScreen(labPage, 'orders-flag-problem');
});

test('empty order lists', async ({practice, lab, openDevice, captureScreen}) => {
  for (const [name, account] of Object.entries({practice: practice.clinician, lab: lab.technician})) {
    const page = await openDevice(account);
    await page.getByText('No orders yet').waitFor();
    await captureScreen(page, `orders-empty-${name}`);
  }
});

test('order editor and submitted order', async ({practice, lab, openDevice, captureScreen}) => {
  const order = await practice.createOrder({side: 'bilateral'});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await pressButton(page, 'Submit');
  await captureScreen(page, 'orders-editor-lab-missing');
  await page.getByRole('button', {name: 'Choose a lab'}).click();
  await captureScreen(page, 'orders-editor-fabricators');
  await page.getByRole('radio', {name: lab.clinic.name}).click();
  await captureScreen(page, 'orders-editor', {isMainScreen: true});
  await page.getByRole('radio', {name: 'Navy'}).click();
  await page.getByLabel('Thickness').fill('40');
  await captureScreen(page, 'orders-editor-options');
  await page.getByLabel('Thickness').fill('4');
  await page
    .getByLabel('Instructions for the lab')
    .fill('Pad the left navicular. Keep the footplate flexible at the toes.');
  await pressButton(page, 'Add code');
  await captureScreen(page, 'orders-editor-billing-codes');
  await page.getByRole('radio', {name: 'L2275'}).click();
  await page.getByText('L2275-LT').scrollIntoViewIfNeeded();
  await captureScreen(page, 'orders-editor-end');

  await setOffline(page, true);
  await pressButton(page, 'Submit');
  await captureScreen(page, 'orders-detail-waiting');
  await setOffline(page, false);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'orders-detail-menu');
  await page.getByRole('menuitem', {name: 'Add a scan'}).click();
  await captureScreen(page, 'orders-add-scan');
  await pressButton(page, 'Back');
  await pressButton(page, 'All specs');
  await captureScreen(page, 'orders-specs', {isMainScreen: true});
  await page.getByText('Trim lines', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'orders-specs-options');
});

test('held order', async ({practice, lab, openDevice, captureScreen}) => {
  const order = await practice.createOrder({status: 'in_fabrication', lab, isRush: true});
  const hold = {problem: 'rescanNeeded', reason: 'The heel is missing from the mesh.'};
  await lab.technician.pushOrderCommand('holdOrder', order.id, hold);
  await lab.technician.pushMutation({
    type: 'addComment',
    recordId: crypto.randomUUID(),
    payload: {orderId: order.id, body: 'Navicular looks prominent on the scan. Add 3 mm of relief?'},
  });
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await captureScreen(page, 'orders-detail-hold');
  await page.getByLabel('Write a comment').fill('Yes, please.');
  await captureScreen(page, 'orders-detail-timeline');
});
