import {chooseDevice, fillMeasurements, openPatient, pressButton, SOLID_AFO_MEASUREMENTS} from './evaluationSteps';
import {restartApp, setOffline} from './support/deviceActions';
import {expect, test} from './support/fixtures';

async function startEvaluation(page, patient) {
  await openPatient(page, patient);
  await pressButton(page, 'New evaluation');
  await pressButton(page, 'Next: Diagnosis');
}

test('acceptance 4: without a depth sensor, Scan says so and manual entry completes the evaluation', async ({
  practice,
  openDevice,
}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician, {query: {sensor: 'none'}});
  await startEvaluation(page, patient);
  await chooseDevice(page);
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, SOLID_AFO_MEASUREMENTS);

  await pressButton(page, 'Next: Scan');
  await expect(page.getByText(/no depth sensor/)).toBeVisible();
  await pressButton(page, 'Next: Notes');
  await pressButton(page, 'Finish evaluation');

  await expect(page.getByRole('button', {name: 'Create order from evaluation'})).toBeVisible();
  const expectedMeasurements = Object.entries(SOLID_AFO_MEASUREMENTS).map(([name, text]) => ({
    name,
    value: Number(text),
    unit: 'mm',
    side: 'right',
    source: 'manual',
  }));
  await expect
    .poll(() => practice.clinician.fetchRecords('evaluation'))
    .toMatchObject([{status: 'complete', measurements: expectedMeasurements}]);
});

test('finds a diagnosis by abbreviation while offline', async ({practice, openDevice}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await startEvaluation(page, patient);
  await setOffline(page, true);

  await page.getByLabel('Code, words or abbreviation').fill('left bka');

  await expect(page.getByRole('button', {name: /Z89.512/})).toBeVisible();
});

test('restores unsaved measurements after a restart', async ({practice, openDevice}) => {
  const patient = await practice.createPatient();
  await practice.createEvaluation({patient, status: 'draft', omittedMeasurementKeys: ['footLength']});
  const page = await openDevice(practice.clinician);
  await openPatient(page, patient);
  await page.getByRole('button', {name: /Draft/}).click();
  await fillMeasurements(page, {'Foot length': '24'});
  await expect(page.getByRole('button', {name: 'Use 24 cm'})).toBeVisible();

  await restartApp(page);
  await openPatient(page, patient);
  await page.getByRole('button', {name: /Draft/}).click();

  await expect(page.getByRole('textbox', {name: 'Foot length'})).toHaveValue('24');
});
