import {randomUUID} from 'crypto';
import path from 'path';
import {pressButton} from '../evaluationSteps';
import {chooseMenuItem, drawSignature, getPrintedDocument, openOrder} from '../orderSteps';
import {test} from '../support/screenshotFixtures';

const LONG_TEXT = 'Relieve the navicular by 3 mm and flare the medial edge; the patient wears a <b>thick</b> sock. ';

/** Renders the document that the app last printed as NAME.pdf, on US Letter paper. */
async function savePrintedPdf(page, name) {
  await getPrintedDocument(page).waitFor({state: 'attached'});
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await documentPage.pdf({path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.pdf`), format: 'Letter'});
}

for (const [name, deviceName, repeatCount] of [
  ['order-sheet', 'Solid AFO', 1],
  ['order-sheet-long-text', 'KAFO', 12],
]) {
  test(name, async ({practice, lab, openDevice}) => {
    const text = LONG_TEXT.repeat(repeatCount);
    const patient = await practice.createPatient({materialAllergies: 'Latex'});
    const order = await practice.createOrder({
      status: 'submitted',
      lab,
      patient,
      deviceName,
      side: 'bilateral',
      isRush: true,
      labInstructions: text,
    });
    await practice.clinician.pushMutation({
      type: 'addComment',
      recordId: randomUUID(),
      payload: {orderId: order.id, body: text},
    });
    const page = await openDevice(lab.technician);
    await openOrder(page, order);
    await chooseMenuItem(page, 'Print order sheet');
    await savePrintedPdf(page, name);
  });
}

test('proof of delivery', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'delivery_scheduled', lab, side: 'bilateral'});
  const page = await openDevice(practice.clinician);
  await openOrder(page, order);
  await pressButton(page, 'Mark delivered');
  await page.getByRole('radio', {name: 'Patient'}).click();
  await pressButton(page, 'Add code');
  await page.getByRole('radio', {name: 'L2275'}).click();
  await drawSignature(page);
  await pressButton(page, 'Confirm delivery');
  await page.getByRole('button', {name: 'Delivery details'}).click();
  await pressButton(page, 'Print proof of delivery');
  await savePrintedPdf(page, 'proof-of-delivery');
});
