import {openPatient, pressButton} from './evaluationSteps';

/** Opens the form of the patient whose detail screen is showing, and replaces one field. */
async function editPatientField(page, label, text) {
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', {name: label}).fill(text);
}

export async function savePatientField(page, label, text) {
  await editPatientField(page, label, text);
  await pressButton(page, 'Save patient');
}

/** Saves ownNotes on page from a form that was opened before a colleague saved savedNotes. */
export async function causeNotesConflict(page, {patient, colleague, ownNotes, savedNotes}) {
  await openPatient(page, patient);
  await editPatientField(page, 'Notes', ownNotes);
  const {id, version, lastMutationId, firstName, lastName, dob, sex} = patient;
  await colleague.pushMutation({
    type: 'savePatient',
    recordId: id,
    version,
    baseMutationId: lastMutationId,
    payload: {firstName, lastName, dob, sex, notes: savedNotes},
  });
  await pressButton(page, 'Save patient');
  await page.getByRole('dialog').waitFor();
}
