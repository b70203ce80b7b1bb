import {expect} from '@playwright/test';
import {openTab} from './support/deviceActions';

export const SOLID_AFO_MEASUREMENTS = {
  'Calf circumference': '362',
  'Ankle circumference': '224',
  'Ankle width': '68',
  'Forefoot width': '94',
  'Foot length': '248',
  'Finished height': '365',
};

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function openPatient(page, patient) {
  await openTab(page, 'Patients');
  await page.getByRole('button', {name: patient.lastName}).click();
}

/** Fills the diagnosis step. sideLabel is "Left", "Right" or "Bilateral". */
export async function chooseDevice(page, {deviceName = 'Solid AFO', sideLabel = 'Right'} = {}) {
  await page.getByRole('checkbox', {name: deviceName, exact: true}).click();
  await page.getByRole('radio', {name: sideLabel, exact: true}).click();
}

export async function fillMeasurements(page, textsByLabel, sideLabel = 'Right') {
  const labelSuffixes = sideLabel === 'Bilateral' ? [', left', ', right'] : [''];
  for (const [label, text] of Object.entries(textsByLabel)) {
    for (const suffix of labelSuffixes) {
      await page.getByRole('textbox', {name: label + suffix, exact: true}).fill(text);
    }
  }
}

/** Takes a Solid AFO evaluation from its first step to its summary, in 7 taps besides typing. */
export async function completeEvaluation(page, {sideLabel = 'Right'} = {}) {
  await pressButton(page, 'Next: Diagnosis');
  await chooseDevice(page, {sideLabel});
  await pressButton(page, 'Next: Measurements');
  await fillMeasurements(page, SOLID_AFO_MEASUREMENTS, sideLabel);
  await pressButton(page, 'Next: Scan');
  await pressButton(page, 'Next: Notes');
  await pressButton(page, 'Finish evaluation');
  await expect(page.getByRole('button', {name: 'Create order from evaluation'})).toBeVisible();
}
