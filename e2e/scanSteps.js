import {expect} from '@playwright/test';
import {createTube} from '../dev/shapes/createTube';
import {encodeStl} from '../js/scans/meshFiles/encodeStl';
import {chooseDevice, fillMeasurements, openPatient, pressButton} from './evaluationSteps';

const CAPTURE_TIMEOUT_MS = 60_000;

/** A tapered limb in meters, 120 mm wide at the top and 300 mm long. */
export const TAPERED_LIMB_FILE = {
  name: 'limb.stl',
  mimeType: 'model/stl',
  buffer: Buffer.from(encodeStl(createTube({length: 0.3, getRadius: (z) => 0.045 + z * 0.1}))),
};

/** Starts an evaluation of the patient's right side and goes to its Scan step. */
export async function openScanStep(page, patient, {deviceName, measurements = {}} = {}) {
  await openPatient(page, patient);
  await pressButton(page, 'New evaluation');
  await pressButton(page, 'Next: Diagnosis');
  await chooseDevice(page, {deviceName});
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, measurements);
  await pressButton(page, 'Next: Scan');
}

/** Goes from the Scan step through the fake scanner to the preview. */
export async function captureScan(page) {
  await page.getByRole('button', {name: /^Start scan/}).click();
  await pressButton(page, 'Start');
  await expect(page.getByText('100%')).toBeVisible({timeout: CAPTURE_TIMEOUT_MS});
  await pressButton(page, 'Finish');
  await waitForMesh(page);
}

export async function chooseScanFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /^Import file/}).click();
  await (await fileChooser).setFiles(file);
}

export function getViewport(page) {
  return page.getByRole('img', {name: '3D view of the scan'});
}

export async function waitForMesh(page) {
  await expect(getViewport(page).locator('canvas[data-engine]')).toBeVisible();
}

/** Converts fractions of the viewport, from its top left, to page coordinates. */
export async function locateInViewport(page, {x, y}) {
  const box = await getViewport(page).boundingBox();
  return {x: box.x + box.width * x, y: box.y + box.height * y};
}

export async function tapMesh(page, fractions) {
  const {x, y} = await locateInViewport(page, fractions);
  await page.mouse.click(x, y);
}

export async function dragOnMesh(page, startFractions, endFractions) {
  const start = await locateInViewport(page, startFractions);
  const end = await locateInViewport(page, endFractions);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 20});
  await page.mouse.up();
}
