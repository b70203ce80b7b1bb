import {screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {Button, FormTextField} from '../../components';
import {useRecord} from '../../storage/queryHooks';
import {useFormDraft} from '../useFormDraft';
import {useWrite} from '../useWrite';

const toValues = ({notes}) => ({notes});

function NotesForm({patient}) {
  const write = useWrite();
  const form = useForm({defaultValues: toValues(patient)});
  const draft = useFormDraft({key: 'notes', form, record: patient, toValues});

  async function saveNotes(payload) {
    draft.markSaved(await write((batch) => batch.save('patient', {base: draft.getBase(), payload})));
  }

  return (
    <>
      <FormTextField control={form.control} name="notes" label="Notes" />
      <Button label={form.formState.isDirty ? 'Save' : 'Saved'} onPress={form.handleSubmit(saveNotes)} />
    </>
  );
}

function NotesScreen({route}) {
  const {data: patient} = useRecord('patient', route.params.patientId);
  return patient ? <NotesForm patient={patient} /> : null;
}

const patient = createTestPatient();
const renderForm = (options) => renderScreen(NotesScreen, {params: {patientId: patient.id}, ...options});

async function restartApp({runtime, services, unmount}, records = []) {
  await runtime.flushState();
  unmount();
  return renderForm({services, records});
}

async function typeAndSave(text) {
  await userEvent.type(screen.getByLabelText('Notes'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByRole('button', {name: 'Saved'});
}

test('restores unsaved text after a restart', async () => {
  const view = await renderForm({records: [patient]});
  await userEvent.type(screen.getByLabelText('Notes'), 'Red');

  await restartApp(view);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Red');
  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
});

test('saves a restored draft against the version that it was typed on', async () => {
  const view = await renderForm({records: [patient]});
  await userEvent.type(screen.getByLabelText('Notes'), 'Red');
  const {getOutbox} = await restartApp(view, [createTestPatient({id: patient.id, version: 2, notes: 'Swollen'})]);

  await typeAndSave('.');

  expect(await getOutbox()).toMatchObject([{version: 1, baseMutationId: patient.lastMutationId}]);
});

test('chains consecutive saves', async () => {
  const {getOutbox} = await renderForm({records: [patient]});

  await typeAndSave('A');
  await typeAndSave('B');

  const [first, second] = await getOutbox();
  expect(second).toMatchObject({version: 2, baseMutationId: first.id, payload: {notes: 'AB'}});
});

test('deletes the draft after a save', async () => {
  const {runtime} = await renderForm({records: [patient]});

  await typeAndSave('A');

  expect(runtime.store.getState().drafts).toEqual({});
});

test('shows the current record after a reload', async () => {
  const {runtime, runOperation} = await renderForm({records: [patient]});
  await typeAndSave('Mine');
  const record = {...patient, version: 2, notes: 'Theirs'};

  await runOperation(() => runtime.reloadEvents.emit('reload', {recordId: patient.id, record}));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Theirs');
});
