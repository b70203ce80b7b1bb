import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {
  createTestCatalogItem,
  createTestEvaluation,
  createTestId,
  createTestOrder,
  createTestPatient,
} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {setPreference} from '../../storage/preferencesSlice';
import {EvaluationScreen} from '../EvaluationScreen';
import {PatientEvaluationSection} from '../PatientEvaluationSection';

const patient = createTestPatient();
const device = createTestCatalogItem({
  optionalMeasurements: [{key: 'calfWidth', label: 'Calf width', hint: '', kind: 'width', minMm: 40, maxMm: 210}],
});
const torsoDevice = createTestCatalogItem({name: 'TLSO', bodyRegion: 'torso'});

function createEvaluation(overrides) {
  return createTestEvaluation({patientId: patient.id, catalogItemIds: [device.id], ...overrides});
}

function renderEvaluation(evaluation, {params, records = []} = {}) {
  return renderScreen(EvaluationScreen, {
    params: {evaluationId: evaluation.id, ...params},
    records: [patient, device, torsoDevice, evaluation, ...records],
  });
}

function renderMeasurementStep(overrides, options) {
  return renderEvaluation(createEvaluation({status: 'draft', measurements: [], ...overrides}), options);
}

function renderDiagnosisStep() {
  return renderEvaluation(
    createEvaluation({status: 'draft', side: null, level: '', diagnoses: [], catalogItemIds: []}),
  );
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
}

function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function findLastPayload({getOutbox}) {
  await waitFor(async () => expect(await getOutbox()).not.toEqual([]));
  return (await getOutbox()).at(-1).payload;
}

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

describe('measurement step', () => {
  test('saves each side of a bilateral evaluation', async () => {
    const view = await renderMeasurementStep({side: 'bilateral'});

    typeInto('Calf circumference, left', '310');
    typeInto('Calf circumference, right', '335');
    await press('Next: Scan');

    expect((await findLastPayload(view)).measurements).toMatchObject([
      {side: 'left', value: 310},
      {side: 'right', value: 335},
    ]);
  });

  test('shows a value typed in cm with a decimal comma in mm', async () => {
    await renderMeasurementStep();

    await press('cm', 'radio');
    typeInto('Calf circumference', '23,5');
    await press('mm', 'radio');

    expect(screen.getByLabelText('Calf circumference')).toHaveDisplayValue('235');
  });

  test.each([
    ['1,234.5', 'Use one decimal mark and no thousands separator.'],
    ['12abc', 'Use digits only, like 23.5.'],
  ])('stays on the step and explains %s', async (text, expectedMessage) => {
    await renderMeasurementStep();

    typeInto('Calf circumference', text);
    await press('Next: Scan');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers 36 cm for a calf of 36 mm', async () => {
    await renderMeasurementStep();

    typeInto('Calf circumference', '36');
    await press('Use 36 cm');

    expect(screen.getByLabelText('Calf circumference')).toHaveDisplayValue('360');
  });

  test('reveals optional measurements on request', async () => {
    await renderMeasurementStep();

    await press('1 optional measurement');

    expect(screen.getByLabelText('Calf width')).toBeOnTheScreen();
  });

  test('shows the value of the previous evaluation', async () => {
    await renderMeasurementStep({}, {records: [createEvaluation({createdAt: '2026-02-12T15:00:00.000Z'})]});

    expect(await screen.findByText('Last time: 335 mm')).toBeOnTheScreen();
  });

  test('highlights only the values that the draft order lacks', async () => {
    const evaluation = createEvaluation({side: 'bilateral'});
    const order = createTestOrder({evaluationId: evaluation.id, catalogItemId: device.id, side: 'left'});

    await renderEvaluation(evaluation, {params: {step: 'measurements', orderId: order.id}, records: [order]});

    expect(screen.getAllByText('Needed to submit')).toHaveLength(2);
    expect(screen.getByRole('button', {name: 'Back to order'})).toBeOnTheScreen();
  });

  test('does not save an unchanged step', async () => {
    const view = await renderMeasurementStep();

    await press('Next: Scan');
    await screen.findByRole('heading', {name: 'Scan'});

    expect(await view.getOutbox()).toEqual([]);
  });
});

describe('scan step', () => {
  async function acceptScanValues(scanValues, overrides) {
    const evaluation = createEvaluation(overrides);
    const view = await renderEvaluation(evaluation, {params: {step: 'scan'}});
    await view.runOperation(() =>
      view.runtime.store.dispatch(setPreference({key: `scanValues:${evaluation.id}`, value: scanValues})),
    );
    return view;
  }

  test('saves a scan value on its own side', async () => {
    const view = await acceptScanValues([{key: 'calfCircumference', side: 'left', valueMm: 310}], {side: 'bilateral'});

    expect((await findLastPayload(view)).measurements).toMatchObject([
      {side: 'right', value: 335, source: 'manual'},
      {side: 'right', value: 245, source: 'manual'},
      {key: 'calfCircumference', side: 'left', value: 310, source: 'scan'},
    ]);
  });

  test('saves the chosen source for each value that differs from a manual one', async () => {
    const view = await acceptScanValues([
      {key: 'calfCircumference', side: 'right', valueMm: 341},
      {key: 'footLength', side: 'right', valueMm: 250},
    ]);

    await press('By hand 245 mm', 'radio');
    await press('Save measurements');

    expect((await findLastPayload(view)).measurements).toMatchObject([
      {value: 341, source: 'scan'},
      {value: 245, source: 'manual'},
    ]);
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
