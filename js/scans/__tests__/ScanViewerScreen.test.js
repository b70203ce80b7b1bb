import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTube} from '../../../dev/shapes/createTube';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTestOrder, createTestScan} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {encodeScanObj} from '../meshFiles/scanObj';
import {ScanViewerScreen} from '../ScanViewerScreen';

const LANDMARKS = [{name: 'mptCircumference', x: 50, y: 0, z: 10, normal: [0, 0, 1]}];

/** Renders a lab's viewer. The server answers a download with a tube 314 mm round, unless `isOnline` is false. */
async function renderViewer({scanOverrides, isOnline = true} = {}) {
  const content = encodeScanObj(createTube());
  const services = createTestServices({apiBaseUrl: 'http://127.0.0.1'});
  const {files, sharer} = services;
  jest.spyOn(sharer, 'shareFile').mockResolvedValue(null);
  jest.spyOn(files, 'downloadFile').mockImplementation(async ({path}) => {
    if (!isOnline) {
      throw new Error('network request failed');
    }
    await files.writeFile(path, content);
    return {status: 200, body: ''};
  });
  const sha256 = await files.hashFile(await files.writeTemporaryFile('server.obj', content));
  const scan = createTestScan({evaluationId: null, sha256, landmarks: LANDMARKS, ...scanOverrides});
  const snapshot = {measurements: [{key: 'mptCircumference', label: 'Circumference at MPT'}]};
  const order = createTestOrder({number: 'NG-2027-00042', status: 'submitted', scanIds: [scan.id], snapshot});
  const params = {scanId: scan.id, orderId: order.id};
  const view = await renderScreen(ScanViewerScreen, {
    params,
    records: [scan, order],
    role: 'technician',
    services,
    isOnline,
  });
  return {...view, sharer};
}

test('downloads the scan and lists its landmarks under the order’s labels', async () => {
  await renderViewer();

  expect(await screen.findByRole('radio', {name: 'Circumference at MPT, 314 mm'})).toBeTruthy();
});

test.each([
  ['Export STL', 'NG-2027-00042-right.stl'],
  ['Export OBJ', 'NG-2027-00042-right.obj'],
])('%s shares %s', async (buttonName, expectedName) => {
  const {sharer} = await renderViewer();

  fireEvent.press(await screen.findByRole('button', {name: buttonName}));

  await waitFor(() => expect(sharer.shareFile).toHaveBeenCalledWith(expect.objectContaining({name: expectedName})));
});

test('records an export for the audit log', async () => {
  const view = await renderViewer();
  await screen.findByRole('button', {name: 'Export STL'});

  await pressElement(view, 'button', 'Export STL');

  expect(await view.getOutbox()).toMatchObject([
    {type: 'recordAccess', payload: {action: 'export', recordType: 'scan'}},
  ]);
});

test('offers a USDZ scan as its original file', async () => {
  await renderViewer({scanOverrides: {format: 'usdz'}});

  expect(await screen.findByRole('button', {name: 'Export USDZ'})).toBeTruthy();
});

test('says that a scan that was never downloaded needs a connection', async () => {
  await renderViewer({isOnline: false});

  expect(await screen.findByText(/You’re offline/)).toBeTruthy();
});

test('says that the scan is gone when it has no record', async () => {
  await renderScreen(ScanViewerScreen, {params: {scanId: 'unknown'}});

  expect(screen.getByText('This scan is no longer available')).toBeTruthy();
});
