import {pressButton} from '../evaluationSteps';
import {captureScan, chooseScanFile, openScanStep, TAPERED_LIMB_FILE, tapMesh, waitForMesh} from '../scanSteps';
import {expect, test} from '../support/screenshotFixtures';

test('scan preview and viewer', async ({practice, openDevice, captureScreen}) => {
  test.slow();
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openScanStep(page, patient);
  await captureScreen(page, 'scan-step-empty');

  await captureScan(page);
  await tapMesh(page, {x: 0.4, y: 0.45});
  await captureScreen(page, 'scan-preview');
  await tapMesh(page, {x: 0.38, y: 0.73});
  await page.getByRole('radio', {name: /^Foot length/}).click();
  await tapMesh(page, {x: 0.31, y: 0.9});
  await tapMesh(page, {x: 0.68, y: 0.91});
  await captureScreen(page, 'scan-preview-length', {isMainScreen: true});

  await pressButton(page, 'Back');
  await captureScreen(page, 'scan-step-unfinished');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept scan');
  await expect(page.getByText('Uploaded')).toBeVisible();
  await captureScreen(page, 'scan-step', {isMainScreen: true});

  await page.getByRole('button', {name: /LiDAR scan/}).click();
  await waitForMesh(page);
  await captureScreen(page, 'scan-viewer', {isMainScreen: true});
});

test('scan import', async ({practice, openDevice, captureScreen}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician, {query: {sensor: 'none'}});
  await openScanStep(page, patient, {deviceName: 'Transtibial socket'});
  await captureScreen(page, 'scan-step-no-sensor');

  await chooseScanFile(page, {...TAPERED_LIMB_FILE, buffer: TAPERED_LIMB_FILE.buffer.subarray(0, 5000)});
  await expect(page.getByText(/damaged or cut short/)).toBeVisible();
  await captureScreen(page, 'scan-import-damaged');

  await pressButton(page, 'Close');
  await chooseScanFile(page, TAPERED_LIMB_FILE);
  await waitForMesh(page);
  await captureScreen(page, 'scan-import', {isMainScreen: true});
});

test('failed scan upload', async ({practice, lab, openDevice, captureScreen}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await page.route('**/api/scans', (route) => route.fulfill({status: 422, json: {code: 'invalid_request'}}));
  await openScanStep(page, patient);
  await chooseScanFile(page, TAPERED_LIMB_FILE);
  await pressButton(page, 'Import in meters');
  await pressButton(page, 'Accept scan');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible({timeout: 90_000});
  await captureScreen(page, 'scan-step-upload-failed');

  await pressButton(page, 'Next: Notes');
  await pressButton(page, 'Finish evaluation');
  await pressButton(page, 'Create order from evaluation');
  await expect(page.getByText(lab.clinic.name)).toBeVisible();
  await captureScreen(page, 'orders-editor-upload-failed');
});
