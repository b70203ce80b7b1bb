import {pressButton} from '../evaluationSteps';
import {chooseMenuItem, drawSignature, openOrder, pressDialogButton} from '../orderSteps';
import {openTab} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('delivery agenda', async ({demo, openDevice, captureScreen}) => {
  const page = await openDevice(demo.practice.clinician, {timezoneId: demo.practice.clinic.timeZone});
  await openTab(page, 'Deliveries');
  await page.getByRole('button', {name: /AM|PM/}).first().waitFor();
  await captureScreen(page, 'deliveries-agenda', {isMainScreen: true});
});

test('delivery from booking to signature', async ({practice, lab, openDevice, captureScreen}) => {
  const contactFields = {
    phone: '(555) 010-0142',
    email: 'maria@example.com',
    emailOptIn: true,
    address: '18 Alder Street, Seattle',
  };
  const order = await practice.createOrder({
    status: 'ready',
    lab,
    patient: await practice.createPatient(contactFields),
  });
  const page = await openDevice(practice.clinician);
  await openTab(page, 'Deliveries');
  await captureScreen(page, 'deliveries-empty');
  await openTab(page, 'Orders');
  await openOrder(page, order);
  await pressButton(page, 'Schedule delivery');
  await page.getByRole('radio', {name: 'Home'}).click();
  await captureScreen(page, 'deliveries-form', {isMainScreen: true});
  await pressButton(page, 'Book delivery');
  await page.getByRole('button', {name: 'Upcoming delivery'}).click();
  await captureScreen(page, 'deliveries-detail');

  await chooseMenuItem(page, 'Mark failed');
  await page.getByLabel('Reason').fill('Redness over the navicular after ten minutes.');
  await pressDialogButton(page, 'Mark failed');
  await captureScreen(page, 'deliveries-failed');
  await pressButton(page, 'Return to lab');
  await captureScreen(page, 'deliveries-return-to-lab');
  await pressDialogButton(page, 'Close');

  await pressButton(page, 'Deliver now');
  await page.getByRole('radio', {name: 'Patient'}).click();
  await drawSignature(page);
  await captureScreen(page, 'deliveries-signature');
  await pressButton(page, 'Confirm delivery');
  await captureScreen(page, 'deliveries-delivered-order');
  await page.getByRole('button', {name: 'Delivery details'}).click();
  await captureScreen(page, 'deliveries-proof');
});
