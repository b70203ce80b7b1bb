import {chooseDevice, openPatient, pressButton} from './evaluationSteps';
import {openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';

test('a device that an admin duplicates and edits reaches a clinician’s evaluation', async ({practice, openDevice}) => {
  const patient = await practice.createPatient();
  const adminPage = await openDevice(practice.admin);
  await openTab(adminPage, 'Settings');
  await adminPage.getByRole('button', {name: /Device catalog/}).click();
  await adminPage.getByRole('button', {name: /Solid AFO/}).click();
  await pressButton(adminPage, 'More actions');
  await adminPage.getByRole('menuitem', {name: 'Duplicate'}).click();
  await expect(adminPage.getByRole('textbox', {name: 'Device name'})).toHaveValue('Solid AFO copy');
  await adminPage.getByRole('textbox', {name: 'Device name'}).fill('Night splint');
  await pressButton(adminPage, 'Add required measurement');
  await adminPage.getByRole('textbox', {name: 'Name', exact: true}).fill('Strap length');
  await adminPage.getByLabel('Usually from').fill('100');
  await adminPage.getByLabel('Usually up to').fill('600');
  await pressButton(adminPage, 'Add');
  await pressButton(adminPage, 'Save device');

  const page = await openDevice(practice.clinician);
  await openPatient(page, patient);
  await pressButton(page, 'New evaluation');
  await pressButton(page, 'Next: Diagnosis');
  await chooseDevice(page, {deviceName: 'Night splint'});
  await pressButton(page, 'Next: Measurements');

  await expect(page.getByRole('textbox', {name: 'Strap length'})).toBeVisible();
});
