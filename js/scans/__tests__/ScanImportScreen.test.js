import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTube} from '../../../dev/shapes/createTube';
import {navigateWithFile} from '../../../dev/testing/scanTestSupport';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {computeBounds} from '../geometry/mesh';
import {encodeStl} from '../meshFiles/encodeStl';
import {decodeScanObj} from '../meshFiles/scanObj';
import {ScanImportScreen} from '../ScanImportScreen';

const STL_IN_METERS = encodeStl(createTube({radius: 0.05, length: 0.3}));

async function renderImport(fileName, content) {
  const view = await renderScreen(() => null, {routes: {ScanImport: ScanImportScreen}});
  const params = {evaluationId: 'evaluation', side: 'left', bodySegment: 'lowerLeg', fileName, content};
  await navigateWithFile(view, 'ScanImport', params);
  return view;
}

test('shows the size in the inferred unit', async () => {
  await renderImport('limb.stl', STL_IN_METERS);

  expect(await screen.findByText('100 × 100 × 300 mm')).toBeTruthy();
  expect(screen.getByRole('radio', {name: 'm', checked: true})).toBeTruthy();
});

test('warns when the chosen unit gives an unusual size', async () => {
  await renderImport('limb.stl', STL_IN_METERS);

  fireEvent.press(await screen.findByRole('radio', {name: 'cm'}));

  expect(screen.getByText(/unusual size/)).toBeTruthy();
});

test('opens the preview with an OBJ in millimeters', async () => {
  const {services, getLastNavigation} = await renderImport('limb.stl', STL_IN_METERS);

  fireEvent.press(await screen.findByRole('button', {name: 'Import in meters'}));

  await waitFor(() => expect(getLastNavigation()).toMatchObject({name: 'ScanPreview', params: {source: 'import'}}));
  const mesh = decodeScanObj(await services.files.readBytes(getLastNavigation().params.filePath));
  expect(computeBounds(mesh.positions).size).toEqual([100, 100, 300]);
});

test.each([
  ['a damaged file', 'limb.stl', STL_IN_METERS.subarray(0, 5000), /damaged or cut short/],
  ['another format', 'limb.pdf', '%PDF', /Choose an STL, OBJ or PLY file/],
  ['a mesh under 5,000 vertices', 'limb.stl', encodeStl(createTube({ringCount: 41})), /fewer than 5,000 points/],
])('explains why %s is refused', async (_, fileName, content, expectedMessage) => {
  await renderImport(fileName, content);

  expect(await screen.findByText(expectedMessage)).toBeTruthy();
});
