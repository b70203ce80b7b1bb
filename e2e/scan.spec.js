import fs from 'fs';
import {computeBounds} from '../js/scans/geometry/mesh';
import {parseMeshFile} from '../js/scans/meshFiles/parseMeshFile';
import {openPatient, pressButton, SOLID_AFO_MEASUREMENTS} from './evaluationSteps';
import {
  captureScan,
  chooseScanFile,
  dragOnMesh,
  openScanStep,
  TAPERED_LIMB_FILE,
  tapMesh,
  waitForMesh,
} from './scanSteps';
import {restartApp} from './support/deviceActions';
import {expect, test} from './support/fixtures';

// Positions in the viewport. The fake scanner's leg is seen from the side, with its toes to the right.
const HEEL = {x: 0.31, y: 0.89};
const TOES = {x: 0.7, y: 0.91};
const UPPER_LIMB = {x: 0.5, y: 0.3};
const MIDDLE_OF_LIMB = {x: 0.5, y: 0.53};
const LOWER_LIMB = {x: 0.5, y: 0.8};

async function readValueMm(page, label) {
  const row = page.getByRole('radio', {name: new RegExp(`^${label}, \\d+ mm$`)});
  return Number((await row.getAttribute('aria-label')).match(/(\d+) mm/)[1]);
}

async function fetchScanMeasurements(practice) {
  const [evaluation] = await practice.clinician.fetchRecords('evaluation');
  return evaluation?.measurements.filter(({source}) => source === 'scan');
}

/** Opens the preview of the tapered limb in a new Solid AFO evaluation. */
async function importTaperedLimb({practice, openDevice, measurements}) {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openScanStep(page, patient, {measurements});
  await chooseScanFile(page, TAPERED_LIMB_FILE);
  await pressButton(page, 'Import in meters');
  await expect(page.getByRole('button', {name: 'Accept scan'})).toBeVisible();
  await waitForMesh(page);
  return {page, patient};
}

async function exportScan(page, format) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, `Export ${format}`);
  const download = await downloadEvent;
  const fileName = download.suggestedFilename();
  const {size} = computeBounds(parseMeshFile(fileName, fs.readFileSync(await download.path())).positions);
  return {fileName, size};
}

test.beforeEach(() => test.slow());

test('acceptance 3: two landmarks on a captured scan save a measurement with source "scan"', async ({
  practice,
  openDevice,
}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openScanStep(page, patient);
  await captureScan(page);

  await page.getByRole('radio', {name: 'Length', exact: true}).click();
  await page.getByRole('radio', {name: /^Foot length/}).click();
  await tapMesh(page, HEEL);
  await tapMesh(page, TOES);
  const footLengthMm = await readValueMm(page, 'Foot length');
  await pressButton(page, 'Accept scan');

  expect(footLengthMm).toBeGreaterThan(180);
  expect(footLengthMm).toBeLessThan(280);
  await expect
    .poll(() => fetchScanMeasurements(practice))
    .toMatchObject([{key: 'footLength', side: 'right', value: footLengthMm, unit: 'mm'}]);
  await expect
    .poll(() => practice.clinician.fetchRecords('scan'))
    .toMatchObject([{source: 'lidar', uploadState: 'done', landmarks: [{name: 'footLength'}, {name: 'footLength'}]}]);
});

test('an imported scan reaches the lab with the same dimensions', async ({practice, lab, openDevice}) => {
  const measurements = {...SOLID_AFO_MEASUREMENTS, 'Calf circumference': ''};
  const {page} = await importTaperedLimb({practice, openDevice, measurements});
  await tapMesh(page, MIDDLE_OF_LIMB);
  const calfMm = await readValueMm(page, 'Calf circumference');
  await pressButton(page, 'Accept scan');
  await expect(page.getByText('Uploaded')).toBeVisible();
  await pressButton(page, 'Next: Notes');
  await pressButton(page, 'Finish evaluation');
  await pressButton(page, 'Create order from evaluation');
  await pressButton(page, 'Submit');
  await expect.poll(() => lab.technician.fetchRecords('order')).toHaveLength(1);
  const [order] = await lab.technician.fetchRecords('order');

  const labPage = await openDevice(lab.technician);
  await labPage.getByText(order.number).first().click();
  await pressButton(labPage, 'View scan, Right leg');

  expect(await readValueMm(labPage, 'Calf circumference')).toBe(calfMm);
  expect(await exportScan(labPage, 'STL')).toEqual({fileName: `${order.number}-right.stl`, size: [120, 120, 300]});
  expect(await exportScan(labPage, 'OBJ')).toEqual({fileName: `${order.number}-right.obj`, size: [120, 120, 300]});
});

test('dragging a landmark moves its slice, and undo moves it back', async ({practice, openDevice}) => {
  const {page} = await importTaperedLimb({practice, openDevice});
  await tapMesh(page, UPPER_LIMB);
  const upperMm = await readValueMm(page, 'Calf circumference');

  await dragOnMesh(page, UPPER_LIMB, LOWER_LIMB);
  await expect.poll(() => readValueMm(page, 'Calf circumference')).toBeLessThan(upperMm - 80);

  await pressButton(page, 'Undo');
  await expect.poll(() => readValueMm(page, 'Calf circumference')).toBe(upperMm);
});

test('a scan value replaces a manual one only when the clinician chooses it', async ({practice, openDevice}) => {
  const {page} = await importTaperedLimb({practice, openDevice, measurements: {'Calf circumference': '362'}});
  await tapMesh(page, MIDDLE_OF_LIMB);
  const calfMm = await readValueMm(page, 'Calf circumference');
  await pressButton(page, 'Accept scan');

  await expect(page.getByRole('radio', {name: 'By hand 362 mm'})).toBeVisible();
  await page.getByRole('radio', {name: /^Scan/}).click();
  await pressButton(page, 'Save measurements');

  await expect.poll(() => fetchScanMeasurements(practice)).toMatchObject([{key: 'calfCircumference', value: calfMm}]);
});

async function reopenScanStep(page, patient) {
  await openPatient(page, patient);
  await page.getByRole('button', {name: /Draft/}).click();
  await pressButton(page, 'Next: Scan');
}

test('a scan that was not accepted survives a restart', async ({practice, openDevice}) => {
  const {page, patient} = await importTaperedLimb({practice, openDevice});

  await restartApp(page);
  await reopenScanStep(page, patient);
  await pressButton(page, 'Continue');

  await expect(page.getByText('6,120 points')).toBeVisible();
});
