import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestId, createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {setDraft} from '../../sync/draftsSlice';
import {getDraftKey, toFormValues} from '../evaluationForm';
import {EvaluationScreen} from '../EvaluationScreen';
import {PatientEvaluationSection} from '../PatientEvaluationSection';
import {
  createEvaluation,
  device,
  findLastPayload,
  patient,
  renderDiagnosisStep,
  renderEvaluation,
  renderMeasurementStep,
  torsoDevice,
} from './evaluationScreenFixtures';

describe('patient step', () => {
  const renderNewEvaluation = () =>
    renderScreen(EvaluationScreen, {params: {patientId: patient.id}, records: [patient, device]});

  test('saves a draft on Next', async () => {
    const view = await renderNewEvaluation();

    await enterText(view, 'Weight', '71,5');
    await pressElement(view, 'button', 'Next: Diagnosis');

    expect(await screen.findByRole('heading', {name: 'Diagnosis'})).toBeOnTheScreen();
    expect(await findLastPayload(view)).toMatchObject({patientId: patient.id, status: 'draft', weightKg: 71.5});
  });

  test('creates no record when closed unchanged', async () => {
    const view = await renderNewEvaluation();

    await pressElement(view, 'button', 'Close');

    expect(await view.getOutbox()).toEqual([]);
  });

  test('creates one record when Next is pressed twice', async () => {
    const view = await renderNewEvaluation();
    const nextButton = screen.getByRole('button', {name: 'Next: Diagnosis'});

    fireEvent.press(nextButton);
    fireEvent.press(nextButton);
    await screen.findByRole('heading', {name: 'Diagnosis'});

    expect(await view.getOutbox()).toHaveLength(1);
  });

  test('rejects a weight of zero', async () => {
    const view = await renderNewEvaluation();

    await enterText(view, 'Weight', '0');
    await pressElement(view, 'button', 'Next: Diagnosis');

    expect(screen.getByText('Enter more than 0, up to 700 kg.')).toBeOnTheScreen();
  });
});

describe('diagnosis step', () => {
  test('requires a side and a device', async () => {
    const view = await renderDiagnosisStep();

    await pressElement(view, 'button', 'Next: Measurements');

    expect(screen.getByText('Choose the side.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one device.')).toBeOnTheScreen();
  });

  test('derives the side from the diagnosis and the level from the device', async () => {
    const view = await renderDiagnosisStep();

    await enterText(view, 'Code, words or abbreviation', 'drop foot');
    await pressElement(view, 'button', /M21.372/);
    await pressElement(view, 'checkbox', 'Solid AFO');
    await pressElement(view, 'button', 'Next: Measurements');

    expect(await findLastPayload(view)).toMatchObject({
      side: 'left',
      level: 'ankleFoot',
      diagnoses: [{code: 'M21.372'}],
    });
  });

  test('sets side na for a midline device', async () => {
    const view = await renderDiagnosisStep();

    await pressElement(view, 'checkbox', 'TLSO');
    await pressElement(view, 'button', 'Next: Measurements');

    expect((await findLastPayload(view)).side).toBe('na');
  });

  test('removes a diagnosis', async () => {
    const view = await renderEvaluation(createEvaluation(), {params: {step: 'diagnosis'}});

    await pressElement(view, 'button', 'Remove M21.371');
    await pressElement(view, 'button', 'Next: Measurements');

    expect((await findLastPayload(view)).diagnoses).toEqual([]);
  });

  test('requires a side again after a midline device is moved to a limb', async () => {
    const view = await renderEvaluation(createEvaluation({side: 'na'}), {params: {step: 'notes'}});

    await pressElement(view, 'button', 'Finish evaluation');

    expect(await screen.findByText('Choose the side.')).toBeOnTheScreen();
  });

  test('warns when a diagnosis names the other side', async () => {
    const view = await renderEvaluation(createEvaluation(), {params: {step: 'diagnosis'}});

    await pressElement(view, 'radio', 'Left');

    expect(screen.getByText('This code names the right side, but the evaluation is for the left.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const removeScreen = ({navigationRef}) =>
    act(async () => navigationRef.reset({routes: [{name: 'ScreenUnderTest', params: {patientId: patient.id}}]}));

  test('saves the changes', async () => {
    const view = await renderMeasurementStep();

    await enterText(view, 'Foot length', '245');
    await removeScreen(view);

    expect((await findLastPayload(view)).measurements).toMatchObject([{key: 'footLength', value: 245}]);
  });

  test('asks before dropping invalid text', async () => {
    const view = await renderMeasurementStep();

    await enterText(view, 'Foot length', '24x');
    await removeScreen(view);
    await pressElement(view, 'button', 'Keep editing');

    expect(await screen.findByLabelText('Foot length')).toHaveDisplayValue('24x');
  });

  test('deletes a draft after confirmation', async () => {
    const view = await renderMeasurementStep();

    await pressElement(view, 'button', 'More actions');
    await pressElement(view, 'menuitem', 'Delete draft');
    await pressElement(view, 'button', 'Delete draft');

    await waitFor(async () => expect(await view.getOutbox()).toMatchObject([{type: 'deleteEvaluation'}]));
  });
});

describe('complete evaluation', () => {
  test('is completed by Finish, and offers an order', async () => {
    const evaluation = createEvaluation({status: 'draft'});
    const view = await renderEvaluation(evaluation);

    await pressElement(view, 'button', 'Finish evaluation');
    await pressElement(view, 'button', 'Create order from evaluation');

    expect((await findLastPayload(view)).status).toBe('complete');
    expect(view.getLastNavigation()).toEqual({
      name: 'OrderEditor',
      params: {evaluationId: evaluation.id, catalogItemId: device.id},
    });
  });

  test('asks which of several devices to order', async () => {
    const view = await renderEvaluation(createEvaluation({catalogItemIds: [device.id, torsoDevice.id]}));

    await pressElement(view, 'button', 'Create order from evaluation');
    await userEvent.press(await screen.findByText('TLSO'));

    expect(view.getLastNavigation().params.catalogItemId).toBe(torsoDevice.id);
  });

  test('counts the unusual values in the device row', async () => {
    const [calf, foot] = createEvaluation().measurements;

    await renderEvaluation(createEvaluation({measurements: [{...calf, value: 33.5}, foot]}));

    expect(screen.getByText('2 of 2 measurements · 1 unusual')).toBeOnTheScreen();
  });

  test('reopens on the step whose edit was unsaved at a restart', async () => {
    const base = createEvaluation();
    const view = await renderScreen(PatientEvaluationSection, {
      props: {patientId: patient.id},
      records: [patient, device, base],
      routes: {Evaluation: EvaluationScreen},
    });
    const values = {...toFormValues(base), notes: 'Redness at the navicular.'};
    await view.runOperation(() => view.runtime.store.dispatch(setDraft({key: getDraftKey(base.id), values, base})));

    await pressElement(view, 'button', /M21.371 Foot drop/);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Redness at the navicular.');
  });

  test('stays complete when reopened and edited', async () => {
    const view = await renderEvaluation(createEvaluation());

    await userEvent.press(screen.getByText('Edit notes'));
    await enterText(view, 'Notes', 'Skin intact.');
    await pressElement(view, 'button', 'Close');

    expect(await screen.findByText('Skin intact.')).toBeOnTheScreen();
    expect(await findLastPayload(view)).toMatchObject({status: 'complete', notes: 'Skin intact.'});
  });
});

test('shows the removed state for an unknown evaluation', async () => {
  await renderScreen(EvaluationScreen, {params: {evaluationId: createTestId()}});

  expect(screen.getByText('This evaluation was removed')).toBeOnTheScreen();
});

test('offers the unsaved notes when the patient is deleted on another device', async () => {
  const view = await renderEvaluation(createEvaluation(), {params: {step: 'notes'}});
  await enterText(view, 'Notes', 'Redness at the navicular.');

  await view.receiveRecords([createTestPatient({...patient, version: 2, deletedAt: patient.updatedAt})]);

  expect(screen.getByText('This evaluation was removed')).toBeOnTheScreen();
  expect(screen.getByText('Redness at the navicular.')).toBeOnTheScreen();
});

test('opens an evaluation from the patient section', async () => {
  const evaluation = createEvaluation();
  const view = await renderScreen(PatientEvaluationSection, {props: {patientId: patient.id}, records: [evaluation]});

  await pressElement(view, 'button', /M21.371 Foot drop/);

  expect(view.getLastNavigation()).toEqual({name: 'Evaluation', params: {evaluationId: evaluation.id}});
});
