import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTestOrder, createTestScan} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ScanSection} from '../ScanSection';

const EVALUATION_ID = 'evaluation';

function renderSection({side = 'right', bodyRegions = ['lowerLeg'], hasSensor = true, records} = {}) {
  const services = createTestServices({apiBaseUrl: 'http://127.0.0.1'});
  jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new Error('network request failed'));
  return renderScreen(ScanSection, {
    props: {evaluationId: EVALUATION_ID, side, bodyRegions, onValuesAccepted: jest.fn()},
    services: {...services, scanner: {isSupported: () => hasSensor}},
    records,
  });
}

test('starts a capture for the chosen side of a bilateral evaluation', async () => {
  const {getLastNavigation} = await renderSection({side: 'bilateral'});

  fireEvent.press(screen.getByRole('button', {name: 'Start scan, Left leg'}));

  expect(getLastNavigation()).toEqual({
    name: 'ScanCapture',
    params: {evaluationId: EVALUATION_ID, bodySegment: 'lowerLeg', side: 'left'},
  });
});

test('offers only import on a device with no depth sensor', async () => {
  await renderSection({hasSensor: false});

  expect(screen.getByText(/no depth sensor/)).toBeTruthy();
  expect(screen.queryByRole('button', {name: /Start scan/})).toBeNull();
  expect(screen.getByRole('button', {name: 'Import file, Right leg'})).toBeTruthy();
});

test('offers only import for a cranial orthosis', async () => {
  await renderSection({bodyRegions: ['head']});

  expect(screen.queryByRole('button', {name: /Start scan/})).toBeNull();
  expect(screen.getByRole('button', {name: 'Import file, Head'})).toBeTruthy();
});

test('lists a scan of a side that the evaluation no longer has', async () => {
  await renderSection({records: [createTestScan({evaluationId: EVALUATION_ID, side: 'left'})]});

  expect(screen.getByRole('heading', {name: 'Left leg'})).toBeTruthy();
});

test('deletes a scan after confirmation', async () => {
  const scan = createTestScan({evaluationId: EVALUATION_ID});
  const {getOutbox} = await renderSection({records: [scan]});

  fireEvent.press(screen.getByRole('button', {name: 'Delete scan'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  await waitFor(async () => expect(await getOutbox()).toMatchObject([{type: 'deleteScan', recordId: scan.id}]));
});

test('refuses to delete a scan of a submitted order', async () => {
  const scan = createTestScan({evaluationId: EVALUATION_ID});
  const order = createTestOrder({evaluationId: EVALUATION_ID, status: 'submitted', scanIds: [scan.id]});
  await renderSection({records: [scan, order]});

  fireEvent.press(screen.getByRole('button', {name: 'Delete scan'}));

  expect(await screen.findByText(/part of a submitted order/)).toBeTruthy();
});
