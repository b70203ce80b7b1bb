import {chooseDevice, fillMeasurements, openPatient, pressButton, SOLID_AFO_MEASUREMENTS} from '../evaluationSteps';
import {captureScan, openScanStep, tapMesh} from '../scanSteps';
import {test} from '../support/screenshotFixtures';

const PATIENT = {
  firstName: 'María',
  lastName: 'Álvarez',
  mrn: '004817',
  payer: 'Medicare Part B',
  materialAllergies: 'Latex',
};

async function startEvaluation(practice, openDevice, patient) {
  const page = await openDevice(practice.clinician, {query: {sensor: 'none'}});
  await openPatient(page, patient);
  await pressButton(page, 'New evaluation');
  return page;
}

test('evaluation steps', async ({practice, openDevice, captureScreen}) => {
  const page = await startEvaluation(practice, openDevice, await practice.createPatient(PATIENT));
  await page.getByRole('textbox', {name: 'Weight'}).fill('71');
  await page.getByRole('radio', {name: 'K2'}).click();
  await captureScreen(page, 'evaluation-patient');

  await pressButton(page, 'Next: Diagnosis');
  await pressButton(page, 'Next: Measurements');
  await captureScreen(page, 'evaluation-diagnosis-errors');
  await page.getByLabel('Code, words or abbreviation').fill('drop');
  await captureScreen(page, 'evaluation-diagnosis-search');
  await page.getByRole('button', {name: /M21.371/}).click();
  await chooseDevice(page, {sideLabel: 'Left'});
  await captureScreen(page, 'evaluation-diagnosis-other-side', {isMainScreen: true});

  await page.getByRole('radio', {name: 'Right'}).click();
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, {'Calf circumference': '36', 'Ankle circumference': '22x', 'Ankle width': '68'});
  await captureScreen(page, 'evaluation-measurement-errors');
  await fillMeasurements(page, SOLID_AFO_MEASUREMENTS);
  await page.getByRole('textbox', {name: 'Calf circumference'}).focus();
  await captureScreen(page, 'evaluation-measurements', {isMainScreen: true});

  await pressButton(page, 'Next: Scan');
  await captureScreen(page, 'evaluation-scan-no-sensor');
  await pressButton(page, 'Next: Notes');
  await page
    .getByRole('textbox', {name: 'Notes'})
    .fill('Skin intact. Steppage gait; dorsiflexion 1/5, passive range to neutral.');
  await captureScreen(page, 'evaluation-notes');
  await pressButton(page, 'Finish evaluation');
  await captureScreen(page, 'evaluation-summary', {isMainScreen: true});
});

test('evaluation of both sides', async ({practice, openDevice, captureScreen}) => {
  const patient = await practice.createPatient(PATIENT);
  await practice.createEvaluation({patient, side: 'bilateral'});
  const page = await startEvaluation(practice, openDevice, patient);
  await pressButton(page, 'Next: Diagnosis');
  await chooseDevice(page, {deviceName: 'KAFO', sideLabel: 'Bilateral'});
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, {'Calf circumference': '335', 'Proximal thigh circumference': '52'}, 'Bilateral');
  await captureScreen(page, 'evaluation-measurements-bilateral', {isMainScreen: true});

  await pressButton(page, 'Next: Scan');
  await pressButton(page, 'Next: Notes');
  await pressButton(page, 'Finish evaluation');
  await page.getByText('Perineum height').scrollIntoViewIfNeeded();
  await captureScreen(page, 'evaluation-summary-bilateral', {isMainScreen: true});
});

test('evaluation opened from a draft order', async ({practice, lab, openDevice, captureScreen}) => {
  const patient = await practice.createPatient(PATIENT);
  const evaluation = await practice.createEvaluation({patient, omittedMeasurementKeys: ['ankleCircumference']});
  const order = await practice.createOrder({lab, patient, evaluation});
  const page = await openDevice(practice.clinician);
  await openPatient(page, patient);
  await page.getByRole('button', {name: order.number}).click();
  await pressButton(page, 'Submit');
  await page.getByText('Needed to submit').waitFor();
  await captureScreen(page, 'evaluation-measurement-missing');
});

test('evaluation of the head', async ({practice, openDevice, captureScreen}) => {
  const page = await startEvaluation(
    practice,
    openDevice,
    await practice.createPatient({firstName: 'Noah', lastName: 'Bennett'}),
  );
  await pressButton(page, 'Next: Diagnosis');
  await page.getByRole('checkbox', {name: 'Cranial remolding orthosis'}).click();
  await captureScreen(page, 'evaluation-diagnosis-midline');
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, {
    'Head length': '142',
    'Head width': '128',
    'Right diagonal': '146',
    'Left diagonal': '133',
  });
  await page.getByText('Cephalic index').scrollIntoViewIfNeeded();
  await captureScreen(page, 'evaluation-measurements-head');
});

test('evaluation with a scan value that differs from a manual one', async ({practice, openDevice, captureScreen}) => {
  test.slow();
  const patient = await practice.createPatient(PATIENT);
  const page = await openDevice(practice.clinician);
  await openScanStep(page, patient, {measurements: SOLID_AFO_MEASUREMENTS});
  await captureScan(page);
  await page.getByRole('radio', {name: /^Calf circumference/}).click();
  await tapMesh(page, {x: 0.4, y: 0.46});
  await pressButton(page, 'Accept scan');
  await page.getByRole('button', {name: 'Save measurements'}).waitFor();
  await captureScreen(page, 'evaluation-scan-conflict');

  await pressButton(page, 'Save measurements');
  await page.getByText('1 measurement saved from the scan').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'evaluation-measurement-from-scan');
});
