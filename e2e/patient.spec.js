import {pressButton} from './evaluationSteps';
import {chooseMenuItem, expectServerRecord, getVisibleText, pressDialogButton, waitForServerRecord} from './orderSteps';
import {openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';

async function addPatient(page, {firstName, lastName, dob}) {
  await openTab(page, 'Patients');
  await pressButton(page, 'Add patient');
  await page.getByLabel('First name').fill(firstName);
  await page.getByLabel('Last name').fill(lastName);
  await page.getByLabel('Date of birth').fill(dob);
  await pressButton(page, 'Save patient');
  await expect(page.getByRole('heading', {name: `${firstName} ${lastName}`})).toBeVisible();
}

async function openPatient(page, name) {
  await openTab(page, 'Patients');
  await page.getByRole('button', {name}).click();
}

test('acceptance 2: an added patient is listed and found by last name', async ({practice, openDevice}) => {
  await practice.createPatient({firstName: 'Owen', lastName: 'Fitzgerald'});
  const page = await openDevice(practice.clinician);

  await addPatient(page, {firstName: 'Ana', lastName: 'Muñoz', dob: '3/4/1964'});
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', {name: 'Ana Muñoz'})).toBeVisible();
  await page.getByLabel('Search by name or MRN').fill('munoz');

  await expect(page.getByRole('button', {name: 'Owen Fitzgerald'})).toBeHidden();
  await expect(page.getByRole('button', {name: 'Ana Muñoz'})).toBeVisible();
  await waitForServerRecord(practice.admin, 'patient', {lastName: 'Muñoz', dob: '1964-03-04'});
});

test('a date of birth saved in Auckland is unchanged by an edit in Los Angeles', async ({practice, openDevice}) => {
  const aucklandPage = await openDevice(practice.clinician, {timezoneId: 'Pacific/Auckland'});
  await addPatient(aucklandPage, {firstName: 'Kiri', lastName: 'Walker', dob: '2017-11-01'});
  const losAngelesPage = await openDevice(practice.admin, {timezoneId: 'America/Los_Angeles'});

  await openPatient(losAngelesPage, 'Kiri Walker');
  await pressButton(losAngelesPage, 'Edit');
  await losAngelesPage.getByLabel('Phone').fill('555 010 0142');
  await pressButton(losAngelesPage, 'Save patient');

  await waitForServerRecord(practice.admin, 'patient', {phone: '555 010 0142', dob: '2017-11-01'});
  await expect(getVisibleText(aucklandPage, '555 010 0142')).toBeVisible();
  await expect(getVisibleText(aucklandPage, 'Nov 1, 2017')).toBeVisible();
});

test('a deleted patient is restored from Recently deleted', async ({practice, openDevice}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openPatient(page, 'María Álvarez');
  await chooseMenuItem(page, 'Delete patient');
  await pressDialogButton(page, 'Delete patient');
  await expectServerRecord(practice.admin, 'patient', patient.id, {deletedAt: expect.any(String)});

  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Recently deleted'}).click();
  await pressButton(page, 'Restore');

  await expectServerRecord(practice.admin, 'patient', patient.id, {deletedAt: null});
});
