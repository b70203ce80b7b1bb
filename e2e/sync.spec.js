import {randomUUID} from 'crypto';
import {openPatient, pressButton} from './evaluationSteps';
import {openTab, restartApp, setOffline} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {causeNotesConflict, savePatientField} from './syncSteps';

const OWN_NOTES = 'Redness over the navicular after 2 hours of wear.';
const SAVED_NOTES = 'Mild swelling at the ankle.';

test('acceptance 10: an offline edit survives a restart and reaches another device within 30 seconds', async ({
  practice,
  openDevice,
}) => {
  const patient = await practice.createPatient();
  const [page, otherPage] = await Promise.all([openDevice(practice.clinician), openDevice(practice.admin)]);
  await Promise.all([openPatient(page, patient), openPatient(otherPage, patient)]);

  await setOffline(page, true);
  await savePatientField(page, 'Notes', OWN_NOTES);
  await expect(page.getByText('Waiting to send').last()).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('You’re offline. 1 change will sync when you’re back.')).toBeVisible();
  expect((await practice.admin.fetchRecord('patient', patient.id)).notes).toBe('');
  await setOffline(page, false);

  await expect(otherPage.getByText(OWN_NOTES)).toBeVisible({timeout: 30_000});
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test("acceptance 12: another clinic cannot load a patient by id, and gets 'not found'", async ({
  api,
  practice,
  openDevice,
}) => {
  const patient = await practice.createPatient();
  const otherPractice = await api.createPractice({name: 'Lakeside Orthotics'});
  const page = await openDevice(otherPractice.clinician);
  const {Authorization} = otherPractice.clinician.http.defaults.headers;
  const loadPatient = (id) =>
    page.evaluate(
      async ([url, headers]) => {
        const response = await fetch(url, {headers});
        return {status: response.status, code: (await response.json()).code};
      },
      [`/api/patients/${id}`, {Authorization}],
    );

  await openTab(page, 'Patients');

  await expect(page.getByText('No patients yet')).toBeVisible();
  expect(await loadPatient(patient.id)).toEqual({status: 404, code: 'not_found'});
  expect(await loadPatient(randomUUID())).toEqual({status: 404, code: 'not_found'});
  expect((await practice.clinician.http.get(`/patients/${patient.id}`)).data.id).toBe(patient.id);
});

test('a conflict shows both notes, copies the rejected one and reloads the saved one', async ({
  practice,
  openDevice,
}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);

  await causeNotesConflict(page, {patient, colleague: practice.admin, ownNotes: OWN_NOTES, savedNotes: SAVED_NOTES});

  const sheet = page.getByRole('dialog', {name: 'These notes changed on another device'});
  await expect(sheet.getByText(SAVED_NOTES)).toBeVisible();
  await expect(sheet.getByText(OWN_NOTES)).toBeVisible();
  await pressButton(page, 'Copy my note and reload');
  await expect(sheet).toBeHidden();
  await expect(page.getByText(SAVED_NOTES)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(OWN_NOTES);
});

test('a date of birth saved in Auckland is unchanged by an edit in Los Angeles', async ({practice, openDevice}) => {
  const patient = await practice.createPatient();
  const aucklandPage = await openDevice(practice.clinician, {timezoneId: 'Pacific/Auckland'});
  const losAngelesPage = await openDevice(practice.admin, {timezoneId: 'America/Los_Angeles'});
  await Promise.all([openPatient(aucklandPage, patient), openPatient(losAngelesPage, patient)]);

  await savePatientField(aucklandPage, 'Date of birth', '11/01/2017');
  await expect(losAngelesPage.getByText('Nov 1, 2017').last()).toBeVisible();
  await savePatientField(losAngelesPage, 'Phone', '206-555-0199');

  await expect(aucklandPage.getByText('206-555-0199').last()).toBeVisible();
  await expect(aucklandPage.getByText('Nov 1, 2017').last()).toBeVisible();
  expect((await practice.admin.fetchRecord('patient', patient.id)).dob).toBe('2017-11-01');
});
