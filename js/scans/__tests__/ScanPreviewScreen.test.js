import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTube} from '../../../dev/shapes/createTube';
import {EmptyCanvas, layOutViewport, navigateWithFile, tapMesh} from '../../../dev/testing/scanTestSupport';
import {createTestCatalogItem, createTestEvaluation} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {encodeScanObj} from '../meshFiles/scanObj';
import {ScanPreviewScreen} from '../ScanPreviewScreen';
import {ScanSection} from '../ScanSection';

const press = (name) => fireEvent.press(screen.getByRole('button', {name}));
const findRow = (name) => screen.findByRole('radio', {name});

/** Opens the preview of a tube 400 mm long and 314 mm round, on top of the evaluation's scan section. */
async function openPreview({tubeOptions, Canvas = EmptyCanvas} = {}) {
  const device = createTestCatalogItem();
  const evaluation = createTestEvaluation({catalogItemIds: [device.id]});
  const content = encodeScanObj(createTube({length: 400, ...tubeOptions}));
  const onValuesAccepted = jest.fn();
  const view = await renderScreen(ScanSection, {
    props: {evaluationId: evaluation.id, side: 'right', bodyRegions: ['lowerLeg'], onValuesAccepted},
    records: [device, evaluation],
    routes: {ScanPreview: ScanPreviewScreen},
    services: {Canvas},
  });
  const params = {evaluationId: evaluation.id, side: 'right', bodySegment: 'lowerLeg', source: 'import', content};
  await navigateWithFile(view, 'ScanPreview', params);
  await layOutViewport();
  return {...view, onValuesAccepted};
}

test('measures a circumference with one tap', async () => {
  await openPreview();

  await tapMesh({up: 50});

  expect(screen.getByText('314 mm')).toBeTruthy();
});

test('measures the next required length between two taps', async () => {
  await openPreview();
  await tapMesh({});

  await tapMesh({up: 120});
  await tapMesh({up: -130});

  expect(await findRow('Foot length, 250 mm')).toBeTruthy();
});

test('ignores a tap beside the mesh', async () => {
  await openPreview();

  await tapMesh({right: 120});

  expect(await findRow('Calf circumference, Tap the scan')).toBeTruthy();
});

test('undo removes the last landmark', async () => {
  await openPreview();
  await tapMesh({});

  press('Undo');

  expect(await findRow('Calf circumference, Tap the scan')).toBeTruthy();
});

test('tilting the plane by 30 degrees measures the ellipse', async () => {
  await openPreview();
  await tapMesh({});

  for (let step = 0; step < 10; step++) {
    press('Tilt left: Calf circumference');
  }

  expect(screen.getByText('339 mm')).toBeTruthy();
});

test('gives no value for an open contour', async () => {
  const {onValuesAccepted} = await openPreview({tubeOptions: {arcDegrees: 270}});

  await tapMesh({});

  expect(await findRow('Calf circumference, Incomplete here')).toBeTruthy();
  press('Accept scan');
  await screen.findByText('Waiting to upload');
  expect(onValuesAccepted).not.toHaveBeenCalled();
});

test('accepting saves the scan with the landmarks of its finished measurements', async () => {
  const {getOutbox} = await openPreview();
  await tapMesh({});
  await tapMesh({up: 120});

  press('Accept scan');

  await screen.findByText('Waiting to upload');
  expect(await getOutbox()).toMatchObject([
    {
      type: 'saveScan',
      payload: {side: 'right', format: 'obj', vertexCount: 6120, landmarks: [{name: 'calfCircumference'}]},
    },
  ]);
});

test('accepting hands the values to the evaluation once', async () => {
  const {onValuesAccepted} = await openPreview();
  await tapMesh({});

  press('Accept scan');

  await screen.findByText('Waiting to upload');
  expect(onValuesAccepted.mock.calls).toEqual([[[{key: 'calfCircumference', side: 'right', valueMm: 314}]]]);
});

test('keeps the scan and its landmarks when the user leaves without accepting', async () => {
  const {runtime} = await openPreview();
  await tapMesh({});
  await waitFor(() => expect(JSON.stringify(runtime.store.getState().preferences)).toContain('calfCircumference'));
  press('Back');

  fireEvent.press(await screen.findByRole('button', {name: 'Continue'}));

  await layOutViewport();
  expect(screen.getByText('314 mm')).toBeTruthy();
});

test('a scan can be accepted after the canvas has failed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Canvas = () => {
    throw new Error('WebGL context creation failed');
  };
  const {getOutbox} = await openPreview({Canvas});
  await screen.findByText('The scan can’t be drawn');

  press('Accept scan');

  await screen.findByText('Waiting to upload');
  expect(await getOutbox()).toMatchObject([{type: 'saveScan'}]);
  consoleError.mockRestore();
});
