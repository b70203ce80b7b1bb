import {openPatient, pressButton} from '../evaluationSteps';
import {openTab, restartApp, setOffline} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';
import {causeNotesConflict, savePatientField} from '../syncSteps';

test('conflict and rejected changes', async ({practice, openDevice, captureScreen}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await causeNotesConflict(page, {
    patient,
    colleague: practice.admin,
    ownNotes: 'Skin intact. Redness over the navicular after 2 hours of wear.',
    savedNotes: 'Skin intact. Mild swelling at the ankle.',
  });
  await captureScreen(page, 'sync-conflict', {isMainScreen: true});

  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Review'}).waitFor();
  await captureScreen(page, 'sync-rejected-banner');
  await pressButton(page, 'Review');
  await page.getByText('Your version').waitFor();
  await captureScreen(page, 'sync-rejected-list');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard change');
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'sync-rejected-empty');
});

test('offline, then a dropped change', async ({practice, openDevice, captureScreen}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openPatient(page, patient);
  await setOffline(page, true);
  await savePatientField(page, 'Notes', 'Prefers morning appointments.');
  await page.getByText('Waiting to send').last().waitFor();
  await captureScreen(page, 'sync-offline');

  const precondition = {version: patient.version, baseMutationId: patient.lastMutationId};
  await practice.admin.pushMutation({type: 'deletePatient', recordId: patient.id, ...precondition});
  await setOffline(page, false);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'sync-dropped-change');
});

test('unreachable server, then removal from the clinic', async ({practice, openDevice, captureScreen}) => {
  const patient = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openPatient(page, patient);
  await page.route('**/api/**', (route) => route.abort());
  await savePatientField(page, 'Notes', 'Prefers morning appointments.');
  await page.getByText('Waiting to send').last().waitFor();
  await restartApp(page);
  await openTab(page, 'Patients');
  await page.getByText('Can’t reach Trimline').last().waitFor();
  await captureScreen(page, 'sync-unreachable');

  await practice.admin.http.delete(`/members/${practice.clinician.memberId}`);
  await page.unroute('**/api/**');
  await restartApp(page);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'sync-member-removed');
});
