import {pressButton} from '../evaluationSteps';
import {openScanStep} from '../scanSteps';
import {test} from '../support/screenshotFixtures';

async function openCapture(practice, openDevice, query) {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician, {query});
  await openScanStep(page, patient);
  await page.getByRole('button', {name: /^Start scan/}).click();
  return page;
}

test('scan capture', async ({practice, openDevice, captureScreen}) => {
  const page = await openCapture(practice, openDevice, {sensor: 'partial'});
  await captureScreen(page, 'capture-framing');
  await pressButton(page, 'Start');
  await page.getByText('71%').waitFor();
  await captureScreen(page, 'capture-scanning', {isMainScreen: true});
  await pressButton(page, 'Finish');
  await captureScreen(page, 'capture-partial');
});

test('scan capture with tracking lost', async ({practice, openDevice, captureScreen}) => {
  const page = await openCapture(practice, openDevice, {sensor: 'trackingLost'});
  await pressButton(page, 'Start');
  await page.getByText('Tracking lost').waitFor();
  await captureScreen(page, 'capture-tracking-lost');
});

test('scan capture with the camera refused', async ({practice, openDevice, captureScreen}) => {
  const page = await openCapture(practice, openDevice, {camera: 'denied'});
  await captureScreen(page, 'capture-camera-refused');
});
