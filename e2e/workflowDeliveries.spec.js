import {randomUUID} from 'crypto';
import {pressButton} from './evaluationSteps';
import {drawSignature, getPrintedDocument, openOrder, waitForServerRecord} from './orderSteps';
import {setOffline} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const BILATERAL_BILLING_CODES = ['right', 'left'].map((side) => ({
  code: 'L1960',
  description: 'AFO, solid ankle',
  quantity: 1,
  side,
}));

async function signAsDesignee(page) {
  await pressButton(page, 'Mark delivered');
  await page.getByRole('radio', {name: 'Someone else'}).click();
  await page.getByLabel('Signer’s name').fill('Lucía Álvarez');
  await page.getByLabel('Relationship to the patient').fill('Daughter');
  await drawSignature(page);
  await pressButton(page, 'Confirm delivery');
  await expect(page.getByRole('button', {name: 'Order again'})).toBeVisible();
}

test('workflow: a signature taken offline reaches the server', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'delivery_scheduled', lab});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await setOffline(page, true);

  await signAsDesignee(page);
  await setOffline(page, false);

  const {proofOfDelivery} = await waitForServerRecord(practice.admin, 'delivery', {state: 'delivered'});
  expect(proofOfDelivery).toMatchObject({
    signerName: 'Lucía Álvarez',
    signaturePath: expect.stringMatching(/^M.{100,}/),
  });
});

test('workflow: the proof of delivery prints RT and LT on separate lines', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({
    status: 'delivery_scheduled',
    lab,
    side: 'bilateral',
    billingCodes: BILATERAL_BILLING_CODES,
  });
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await signAsDesignee(page);

  await page.getByRole('button', {name: 'Delivery details'}).click();
  await pressButton(page, 'Print proof of delivery');

  await expect(getPrintedDocument(page).locator('tr')).toContainText(['L1960-RT', 'L1960-LT']);
  await expect(getPrintedDocument(page)).toContainText('Daughter');
});

test('workflow: a booking emails the patient, and the delivery shows it', async ({practice, lab, openDevice}) => {
  const email = `${randomUUID()}@example.com`;
  const patient = await practice.createPatient({email, emailOptIn: true});
  const order = await practice.createOrder({status: 'ready', lab, patient});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);

  await pressButton(page, 'Schedule delivery');
  await pressButton(page, 'Book delivery');
  await page.getByRole('button', {name: 'Upcoming delivery'}).click();

  await expect(page.getByText('Confirmation emailed')).toBeVisible();
  const {data: mail} = await practice.admin.http.get('/dev/mail', {params: {to: email}});
  expect(JSON.stringify(mail)).toContain('Your appointment with Northgate O&P');
  expect(JSON.stringify(mail)).not.toContain('AFO');
});
