import {fireEvent, screen} from '@testing-library/react-native';
import {
  TEST_LAB_ID,
  TEST_NOW,
  createTestCatalogItem,
  createTestEvaluation,
  createTestId,
  createTestOrder,
  createTestPreset,
  createTestScan,
} from '../../../dev/testing/fixtures';
import {createTestOrderRecords} from '../../../dev/testing/orderFixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {updateSyncState} from '../../sync/syncSlice';
import {OrderEditorScreen} from '../editor/OrderEditorScreen';
import {createLinkedOrderPayload} from '../editor/orderFormValues';

const THICKNESS_OPTION = {
  key: 'thickness',
  label: 'Thickness',
  type: 'number',
  isPerSide: false,
  defaultValue: 4,
  choices: [],
  min: 3,
  max: 6,
  unit: 'mm',
};

const SHAPE_OPTION = {
  ...THICKNESS_OPTION,
  key: 'shapeFrom',
  label: 'Shape from',
  type: 'choice',
  defaultValue: 'scan',
  choices: [
    {value: 'scan', label: 'Scan'},
    {value: 'measurementsOnly', label: 'Measurements only'},
  ],
};

async function renderEditor(overrides, createExtraRecords = () => []) {
  const fixture = createTestOrderRecords(overrides);
  const records = [...fixture.records, ...createExtraRecords(fixture)];
  return {...fixture, ...(await renderScreen(OrderEditorScreen, {records, params: {orderId: fixture.order.id}}))};
}

async function listSubmissions({getOutbox}) {
  return (await getOutbox()).filter(({type}) => type === 'submitOrder');
}

test('creates a draft for the only linked lab, due after the lead time', async () => {
  const {records, order, evaluation, catalogItem} = createTestOrderRecords();

  const view = await renderScreen(OrderEditorScreen, {
    records: records.filter((record) => record !== order),
    params: {evaluationId: evaluation.id, catalogItemId: catalogItem.id},
  });

  await screen.findByRole('button', {name: 'Submit'});
  expect(await view.getOutbox()).toMatchObject([
    {type: 'saveOrder', payload: {labClinicId: TEST_LAB_ID, side: 'right', dueDate: '2027-01-25'}},
  ]);
});

test('saves the chosen option in the draft', async () => {
  const view = await renderEditor();

  await pressElement(view, 'radio', 'Copolymer');
  await pressElement(view, 'button', 'Save draft');

  expect(await view.getOutbox()).toMatchObject([{type: 'saveOrder', payload: {options: {material: 'copolymer'}}}]);
});

test('reads a decimal comma in a number option', async () => {
  const view = await renderEditor({catalogItem: {options: [THICKNESS_OPTION]}});

  await enterText(view, 'Thickness', '4,5');
  await pressElement(view, 'button', 'Save draft');

  expect(await view.getOutbox()).toMatchObject([{payload: {options: {thickness: 4.5}}}]);
});

test('rejects a number option outside its range', async () => {
  const view = await renderEditor({catalogItem: {options: [THICKNESS_OPTION]}});

  await enterText(view, 'Thickness', '40');
  await pressElement(view, 'button', 'Submit');

  expect(screen.getByText('Enter 3 to 6.')).toBeOnTheScreen();
  expect(await view.getOutbox()).toEqual([]);
});

test('applies a preset', async () => {
  const view = await renderEditor({}, ({catalogItem}) => [
    createTestPreset({catalogItemId: catalogItem.id, name: 'Flexible', options: {material: 'copolymer'}}),
  ]);

  await pressElement(view, 'radio', 'Flexible');

  expect(screen.getByRole('radio', {name: 'Copolymer'})).toBeChecked();
});

test('queues one submission for two taps on Submit', async () => {
  const view = await renderEditor();
  const submitButton = screen.getByRole('button', {name: 'Submit'});

  await view.runOperation(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  expect(await listSubmissions(view)).toHaveLength(1);
});

test('a missing left value of a bilateral order opens the measurements and blocks the submission', async () => {
  const view = await renderEditor({evaluation: {side: 'bilateral'}, order: {side: 'bilateral'}});

  await pressElement(view, 'button', 'Submit');

  expect(view.getLastNavigation()).toMatchObject({
    name: 'Evaluation',
    params: {step: 'measurements', orderId: view.order.id},
  });
  expect(await listSubmissions(view)).toEqual([]);
});

test('a missing lab is highlighted and blocks the submission', async () => {
  const view = await renderEditor({order: {labClinicId: null}});

  await pressElement(view, 'button', 'Submit');

  expect(screen.getByText('Choose a lab before you submit.')).toBeOnTheScreen();
  expect(await listSubmissions(view)).toEqual([]);
});

test('disables Submit while a linked scan is pending', async () => {
  const scanId = createTestId();

  await renderEditor({order: {scanIds: [scanId]}}, ({evaluation}) => [
    createTestScan({id: scanId, evaluationId: evaluation.id, uploadState: 'pending'}),
  ]);

  expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();
});

test('a reorder is submitted once its old measurements are confirmed', async () => {
  const view = await renderEditor({
    evaluation: {completedAt: '2026-06-01T15:00:00.000Z'},
    order: {sourceOrderId: createTestId(), sourceKind: 'reorder'},
  });

  await pressElement(view, 'button', 'Submit');
  await pressElement(view, 'button', 'They still fit, submit');

  expect(await view.getOutbox()).toMatchObject([{payload: {areMeasurementsConfirmed: true}}, {type: 'submitOrder'}]);
});

describe('an unusual measurement', () => {
  function renderUnusualCalfEditor() {
    const [calf, foot] = createTestEvaluation().measurements;
    return renderEditor({evaluation: {measurements: [{...calf, value: 33.5}, foot]}});
  }

  test('is named before the submission', async () => {
    const view = await renderUnusualCalfEditor();

    await pressElement(view, 'button', 'Submit');

    expect(screen.getByText('Calf circumference: 33.5 mm (usually 150–600)')).toBeOnTheScreen();
    expect(await listSubmissions(view)).toEqual([]);
  });

  test('is submitted once confirmed', async () => {
    const view = await renderUnusualCalfEditor();

    await pressElement(view, 'button', 'Submit');
    await pressElement(view, 'button', 'Submit as measured');

    expect(await listSubmissions(view)).toHaveLength(1);
  });

  test('can be corrected in the evaluation', async () => {
    const view = await renderUnusualCalfEditor();

    await pressElement(view, 'button', 'Submit');
    await pressElement(view, 'button', 'Edit measurements');

    expect(view.getLastNavigation()).toMatchObject({name: 'Evaluation', params: {step: 'measurements'}});
  });
});

test('warns when the catalog no longer has the chosen option value', async () => {
  await renderEditor({order: {options: {material: 'leather'}}});

  expect(screen.getByText(/no longer offers what was chosen for: Material/)).toBeOnTheScreen();
});

test('a reorder keeps an option value that the catalog no longer has, so that the editor warns of it', () => {
  const {order, catalogItem} = createTestOrderRecords({order: {status: 'delivered', options: {material: 'leather'}}});

  const payload = createLinkedOrderPayload({sourceOrder: order, catalogItem, now: new Date(TEST_NOW)});

  expect(payload.options).toEqual({material: 'leather'});
});

test('shows the default when the chosen value is removed from the catalog while the form is open', async () => {
  const view = await renderEditor({order: {options: {material: 'copolymer'}}});
  const [material] = view.catalogItem.options;

  await view.receiveRecords([
    createTestCatalogItem({...view.catalogItem, version: 2, options: [{...material, choices: [material.choices[0]]}]}),
  ]);

  expect(screen.getByRole('radio', {name: 'Polypropylene'})).toBeChecked();
});

test('names the side of a bilateral order that has no linked scan', async () => {
  const scanId = createTestId();

  await renderEditor(
    {evaluation: {side: 'bilateral'}, order: {side: 'bilateral', scanIds: [scanId]}},
    ({evaluation}) => [createTestScan({id: scanId, evaluationId: evaluation.id, side: 'right'})],
  );

  expect(screen.getByText('No scan of the left side goes to the lab.')).toBeOnTheScreen();
});

test('warns when a scan made after the draft is not linked', async () => {
  await renderEditor({}, ({evaluation}) => [createTestScan({evaluationId: evaluation.id})]);

  expect(screen.getByText(/^No scan goes to the lab/)).toBeOnTheScreen();
});

test('refuses an attachment above 25 MB', async () => {
  const view = await renderEditor();
  const path = await view.services.files.writeTemporaryFile('gait.pdf', '%PDF');
  const file = {path, name: 'gait.pdf', mime: 'application/pdf', byteCount: 26 * 1024 * 1024};
  jest.spyOn(view.services.pickers, 'pickDocument').mockResolvedValue(file);

  await pressElement(view, 'button', 'Add file');
  await pressElement(view, 'radio', 'Choose a PDF');

  expect(screen.getByText('gait.pdf is larger than 25 MB. Choose a smaller file.')).toBeOnTheScreen();
});

test.each(['patient', 'evaluation', 'catalogItem'])('waits for the first sync to store the %s', async (name) => {
  const fixture = createTestOrderRecords();
  const records = fixture.records.filter((record) => record !== fixture[name]);
  const view = await renderScreen(OrderEditorScreen, {records, params: {orderId: fixture.order.id}});
  await view.runOperation(() => view.runtime.store.dispatch(updateSyncState({isFirstSync: true})));

  await view.receiveRecords([fixture[name]]);

  expect(screen.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
});

test('keeps unsaved instructions in view when a colleague submits the draft', async () => {
  const view = await renderEditor();
  await enterText(view, 'Instructions for the lab', 'Pad the navicular');

  await view.receiveRecords([createTestOrder({...view.order, status: 'submitted'})]);

  expect(screen.getByLabelText('Instructions for the lab')).toHaveDisplayValue('Pad the navicular');
  expect(screen.getByRole('button', {name: 'Save draft'})).toBeDisabled();
});

test('keeps the billing codes of the user after a change of side', async () => {
  const line = {code: 'L2820', description: 'Soft interface', quantity: 2};
  const view = await renderEditor({evaluation: {side: 'bilateral'}, order: {billingCodes: [{...line, side: 'right'}]}});

  await pressElement(view, 'radio', 'Left');
  await pressElement(view, 'button', 'Save draft');

  expect(await view.getOutbox()).toMatchObject([{payload: {billingCodes: [{...line, side: 'left'}]}}]);
});

test('a new draft links no scan of another body region', async () => {
  const {records, order, evaluation, catalogItem} = createTestOrderRecords();
  const [legScan, handScan] = ['lowerLeg', 'hand'].map((bodySegment) =>
    createTestScan({evaluationId: evaluation.id, bodySegment}),
  );

  const view = await renderScreen(OrderEditorScreen, {
    records: [...records.filter((record) => record !== order), legScan, handScan],
    params: {evaluationId: evaluation.id, catalogItemId: catalogItem.id},
  });

  await screen.findByRole('button', {name: 'Submit'});
  expect(await view.getOutbox()).toMatchObject([{payload: {scanIds: [legScan.id]}}]);
});

test('unlinking the only scan changes the shape source to measurements', async () => {
  const scanId = createTestId();
  const view = await renderEditor(
    {catalogItem: {options: [SHAPE_OPTION]}, order: {scanIds: [scanId]}},
    ({evaluation}) => [createTestScan({id: scanId, evaluationId: evaluation.id})],
  );

  await pressElement(view, 'checkbox', /right/i);

  expect(screen.getByRole('radio', {name: 'Measurements only'})).toBeChecked();
});

test('does not replace an invalid number option with its default on the way to the evaluation', async () => {
  const view = await renderEditor({catalogItem: {options: [THICKNESS_OPTION]}});
  await enterText(view, 'Thickness', '40');

  await pressElement(view, 'button', /Evaluation of/);

  expect(await view.getOutbox()).toEqual([]);
});

test('falls back to the saved evaluation when the selected one is deleted', async () => {
  const view = await renderEditor();
  const otherEvaluation = await view.write((batch) =>
    batch.save('evaluation', {
      base: null,
      payload: createTestEvaluation({patientId: view.patient.id, status: 'draft'}),
    }),
  );
  await pressElement(view, 'button', /Evaluation of/);
  await view.runOperation(() => fireEvent.press(screen.getByText('Draft')));

  await view.write((batch) => batch.remove('evaluation', otherEvaluation));

  expect(screen.getByText('2 of 2 measurements')).toBeOnTheScreen();
});

test('adds a device that the evaluation lacks before it opens the measurements', async () => {
  const view = await renderEditor({evaluation: {catalogItemIds: [createTestId()]}});
  const {catalogItemIds, measurements} = view.evaluation;

  await pressElement(view, 'button', /Evaluation of/);

  expect((await view.getOutbox())[0]).toMatchObject({
    type: 'saveEvaluation',
    payload: {status: 'complete', catalogItemIds: [...catalogItemIds, view.catalogItem.id], measurements},
  });
});

test('says that no scan is linked when the shape comes from a scan', async () => {
  await renderEditor({catalogItem: {options: [SHAPE_OPTION]}});

  expect(screen.getByText(/No scan is linked/)).toBeOnTheScreen();
});
