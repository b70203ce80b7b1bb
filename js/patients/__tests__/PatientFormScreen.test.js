import {screen} from '@testing-library/react-native';
import {createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {PatientFormScreen} from '../PatientFormScreen';

const IDENTITY = {'First name': 'María', 'Last name': 'Álvarez', 'Date of birth': '03/04/1964'};

async function fillAndSave(view, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(view, label, text);
  }
  await pressElement(view, 'button', 'Save patient');
}

test('queues savePatient with trimmed text and a calendar date', async () => {
  const view = await renderScreen(PatientFormScreen);

  await fillAndSave(view, {...IDENTITY, 'First name': ' María ', Email: ' Maria@Example.com '});

  expect(await view.getOutbox()).toMatchObject([
    {type: 'savePatient', payload: {firstName: 'María', dob: '1964-03-04', email: 'maria@example.com'}},
  ]);
});

test('opens the patient after the save', async () => {
  const view = await renderScreen(PatientFormScreen);

  await fillAndSave(view, IDENTITY);

  expect(view.getLastNavigation().name).toBe('PatientDetail');
});

test('shows the cause under an invalid date of birth', async () => {
  const view = await renderScreen(PatientFormScreen);

  await fillAndSave(view, {...IDENTITY, 'Date of birth': '3/4/64'});

  expect(screen.getByText(/four-digit year/)).toBeOnTheScreen();
});

test.each([
  ['name and date of birth', {...IDENTITY, 'First name': 'maria', 'Last name': 'alvarez'}],
  ['MRN', {...IDENTITY, 'First name': 'Rosa', MRN: '004817'}],
])('links to the existing patient with the same %s', async (_, textsByLabel) => {
  const view = await renderScreen(PatientFormScreen, {records: [createTestPatient({mrn: '004817'})]});

  await fillAndSave(view, textsByLabel);

  expect(screen.getByRole('button', {name: /María Álvarez/})).toBeOnTheScreen();
  expect(await view.getOutbox()).toEqual([]);
});

test('saves a twin after the duplicate warning', async () => {
  const view = await renderScreen(PatientFormScreen, {records: [createTestPatient()]});
  await fillAndSave(view, IDENTITY);

  await pressElement(view, 'button', 'Save as a different patient');

  expect(await view.getOutbox()).toMatchObject([{type: 'savePatient'}]);
});

test('sends the version that the form showed, not a newer pulled one', async () => {
  const patient = createTestPatient({version: 3});
  const view = await renderScreen(PatientFormScreen, {records: [patient], params: {patientId: patient.id}});
  await view.receiveRecords([createTestPatient({id: patient.id, version: 4, notes: 'From a colleague'})]);

  await fillAndSave(view, {Payer: 'Medicare'});

  expect(await view.getOutbox()).toMatchObject([{version: 3, baseMutationId: patient.lastMutationId}]);
});

test('shows the unsaved text when a colleague deletes the patient', async () => {
  const patient = createTestPatient();
  const view = await renderScreen(PatientFormScreen, {records: [patient], params: {patientId: patient.id}});
  await enterText(view, 'Notes', 'Prefers mornings');

  await view.receiveRecords([createTestPatient({id: patient.id, version: 2, deletedAt: '2027-01-11T14:00:00.000Z'})]);

  expect(screen.getByText('Prefers mornings')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Copy my changes'})).toBeOnTheScreen();
});
