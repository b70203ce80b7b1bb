import {screen} from '@testing-library/react-native';
import {createTestOrder} from '../../../dev/testing/fixtures';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {setPreference} from '../../storage/preferencesSlice';
import {
  createEvaluation,
  device,
  findLastPayload,
  renderEvaluation,
  renderMeasurementStep,
} from './evaluationScreenFixtures';

describe('measurement step', () => {
  test('saves each side of a bilateral evaluation', async () => {
    const view = await renderMeasurementStep({side: 'bilateral'});

    await enterText(view, 'Calf circumference, left', '310');
    await enterText(view, 'Calf circumference, right', '335');
    await pressElement(view, 'button', 'Next: Scan');

    expect((await findLastPayload(view)).measurements).toMatchObject([
      {side: 'left', value: 310},
      {side: 'right', value: 335},
    ]);
  });

  test('shows a value typed in cm with a decimal comma in mm', async () => {
    const view = await renderMeasurementStep();

    await pressElement(view, 'radio', 'cm');
    await enterText(view, 'Calf circumference', '23,5');
    await pressElement(view, 'radio', 'mm');

    expect(screen.getByLabelText('Calf circumference')).toHaveDisplayValue('235');
  });

  test.each([
    ['1,234.5', 'Use one decimal mark and no thousands separator.'],
    ['12abc', 'Use digits only, like 23.5.'],
  ])('stays on the step and explains %s', async (text, expectedMessage) => {
    const view = await renderMeasurementStep();

    await enterText(view, 'Calf circumference', text);
    await pressElement(view, 'button', 'Next: Scan');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers 36 cm for a calf of 36 mm', async () => {
    const view = await renderMeasurementStep();

    await enterText(view, 'Calf circumference', '36');
    await pressElement(view, 'button', 'Use 36 cm');

    expect(screen.getByLabelText('Calf circumference')).toHaveDisplayValue('360');
  });

  test('reveals optional measurements on request', async () => {
    const view = await renderMeasurementStep();

    await pressElement(view, 'button', '1 optional measurement');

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

    await pressElement(view, 'button', 'Next: Scan');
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

    await pressElement(view, 'radio', 'By hand 245 mm');
    await pressElement(view, 'button', 'Save measurements');

    expect((await findLastPayload(view)).measurements).toMatchObject([
      {value: 341, source: 'scan'},
      {value: 245, source: 'manual'},
    ]);
  });
});
