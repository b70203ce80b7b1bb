import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestId} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {EvaluationScreen} from '../EvaluationScreen';
import {PatientEvaluationSection} from '../PatientEvaluationSection';
import {
  createEvaluation,
  device,
  findLastPayload,
  patient,
  press,
  renderDiagnosisStep,
  renderEvaluation,
  renderMeasurementStep,
  torsoDevice,
  typeInto,
} from './evaluationScreenFixtures';

describe('patient step', () => {
  const renderNewEvaluation = () =>
    renderScreen(EvaluationScreen, {params: {patientId: patient.id}, records: [patient, device]});

  test('saves a draft on Next', async () => {
    const view = await renderNewEvaluation();

    typeInto('Weight', '71,5');
    await press('Next: Diagnosis');

    expect(await screen.findByRole('heading', {name: 'Diagnosis'})).toBeOnTheScreen();
    expect(await findLastPayload(view)).toMatchObject({patientId: patient.id, status: 'draft', weightKg: 71.5});
  });

  test('creates no record when closed unchanged', async () => {
    const view = await renderNewEvaluation();

    await press('Close');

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
    await renderNewEvaluation();

    typeInto('Weight', '0');
    await press('Next: Diagnosis');

    expect(screen.getByText('Enter more than 0, up to 700 kg.')).toBeOnTheScreen();
  });
});

describe('diagnosis step', () => {
  test('requires a side and a device', async () => {
    await renderDiagnosisStep();

    await press('Next: Measurements');

    expect(screen.getByText('Choose the side.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one device.')).toBeOnTheScreen();
  });

  test('derives the side from the diagnosis and the level from the device', async () => {
    const view = await renderDiagnosisStep();

    typeInto('Code, words or abbreviation', 'drop foot');
    await press(/M21.372/);
    await press('Solid AFO', 'checkbox');
    await press('Next: Measurements');

    expect(await findLastPayload(view)).toMatchObject({
      side: 'left',
      level: 'ankleFoot',
      diagnoses: [{code: 'M21.372'}],
    });
  });

  test('sets side na for a midline device', async () => {
    const view = await renderDiagnosisStep();

    await press('TLSO', 'checkbox');
    await press('Next: Measurements');

    expect((await findLastPayload(view)).side).toBe('na');
  });

  test('removes a diagnosis', async () => {
    const view = await renderEvaluation(createEvaluation(), {params: {step: 'diagnosis'}});

    await press('Remove M21.371');
    await press('Next: Measurements');

    expect((await findLastPayload(view)).diagnoses).toEqual([]);
  });

  test('requires a side again after a midline device is moved to a limb', async () => {
    await renderEvaluation(createEvaluation({side: 'na'}), {params: {step: 'notes'}});

    await press('Finish evaluation');

    expect(await screen.findByText('Choose the side.')).toBeOnTheScreen();
  });

  test('warns when a diagnosis names the other side', async () => {
    await renderEvaluation(createEvaluation(), {params: {step: 'diagnosis'}});

    await press('Left', 'radio');

    expect(screen.getByText('This code names the right side, but the evaluation is for the left.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const removeScreen = ({navigationRef}) =>
    act(async () => navigationRef.reset({routes: [{name: 'ScreenUnderTest', params: {patientId: patient.id}}]}));

  test('saves the changes', async () => {
    const view = await renderMeasurementStep();

    typeInto('Foot length', '245');
    await removeScreen(view);

    expect((await findLastPayload(view)).measurements).toMatchObject([{key: 'footLength', value: 245}]);
  });

  test('asks before dropping invalid text', async () => {
    const view = await renderMeasurementStep();

    typeInto('Foot length', '24x');
    await removeScreen(view);
    await press('Keep editing');

    expect(await screen.findByLabelText('Foot length')).toHaveDisplayValue('24x');
  });

  test('deletes a draft after confirmation', async () => {
    const view = await renderMeasurementStep();

    await press('More actions');
    await press('Delete draft', 'menuitem');
    await press('Delete draft');

    await waitFor(async () => expect(await view.getOutbox()).toMatchObject([{type: 'deleteEvaluation'}]));
  });
});

describe('complete evaluation', () => {
  test('is completed by Finish, and offers an order', async () => {
    const evaluation = createEvaluation({status: 'draft'});
    const view = await renderEvaluation(evaluation);

    await press('Finish evaluation');
    await press('Create order from evaluation');

    expect((await findLastPayload(view)).status).toBe('complete');
    expect(view.getLastNavigation()).toEqual({
      name: 'OrderEditor',
      params: {evaluationId: evaluation.id, catalogItemId: device.id},
    });
  });

  test('asks which of several devices to order', async () => {
    const view = await renderEvaluation(createEvaluation({catalogItemIds: [device.id, torsoDevice.id]}));

    await press('Create order from evaluation');
    await userEvent.press(await screen.findByText('TLSO'));

    expect(view.getLastNavigation().params.catalogItemId).toBe(torsoDevice.id);
  });

  test('stays complete when reopened and edited', async () => {
    const view = await renderEvaluation(createEvaluation());

    await userEvent.press(screen.getByText('Edit notes'));
    typeInto('Notes', 'Skin intact.');
    await press('Close');

    expect(await screen.findByText('Skin intact.')).toBeOnTheScreen();
    expect(await findLastPayload(view)).toMatchObject({status: 'complete', notes: 'Skin intact.'});
  });
});

test('shows the removed state for an unknown evaluation', async () => {
  await renderScreen(EvaluationScreen, {params: {evaluationId: createTestId()}});

  expect(screen.getByText('This evaluation was removed')).toBeOnTheScreen();
});

test('opens an evaluation from the patient section', async () => {
  const evaluation = createEvaluation();
  const view = await renderScreen(PatientEvaluationSection, {props: {patientId: patient.id}, records: [evaluation]});

  await press(/M21.371 Foot drop/);

  expect(view.getLastNavigation()).toEqual({name: 'Evaluation', params: {evaluationId: evaluation.id}});
});
