import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';
import {createTestEvaluation, createTestPatient} from '../../../../dev/testing/fixtures';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import {ScanCaptureScreen} from '../ScanCaptureScreen';

const FULL_MASK = 0xffffff;
const HALF_MASK = 0xfff;
const GRANTED = {hasPermission: true, canRequestPermission: false};

/** A scanner and a camera whose events the test emits. */
function createCaptureStubs({isSupported = true, permission = GRANTED}) {
  const callbacks = {};
  const scanner = {
    LiveView: View,
    isSupported: () => isSupported,
    start: jest.fn(async () => {}),
    pause: jest.fn(),
    resume: jest.fn(),
    cancel: jest.fn(async () => {}),
    finish: jest.fn(async () => ({filePath: 'scan.obj', vertexCount: 20000})),
    subscribe(subscriber) {
      Object.assign(callbacks, subscriber);
      return () => {};
    },
  };
  function FramingView({isActive, onStarted, onStopped, onError}) {
    Object.assign(callbacks, {onStarted, onStopped, onError});
    return isActive ? <View testID="active-camera" /> : null;
  }
  const emit = (eventName, value) => act(async () => callbacks[eventName](value));
  return {scanner, camera: {usePermission: () => permission, FramingView}, emit};
}

async function renderCapture({bodySegment = 'lowerLeg', dob = '1964-03-04', ...stubOptions} = {}) {
  const patient = createTestPatient({dob});
  const evaluation = createTestEvaluation({patientId: patient.id});
  const params = {evaluationId: evaluation.id, side: 'right', bodySegment};
  const {scanner, camera, emit} = createCaptureStubs(stubOptions);
  const view = await renderScreen(View, {
    records: [patient, evaluation],
    routes: {ScanCapture: ScanCaptureScreen, ScanPreview: View, OrderDetail: View},
    services: {scanner, camera},
  });
  await view.runOperation(() => view.navigationRef.navigate('ScanCapture', params));
  return {...view, scanner, emit, params, getRoute: () => view.navigationRef.getCurrentRoute()};
}

/** Presses a button and waits for the stack, which finishes a transition in a timer. */
async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function startCapture(progressOverrides, options) {
  const view = await renderCapture(options);
  await view.emit('onStarted');
  await pressButton('Start');
  await view.emit('onStopped');
  await view.emit('onProgress', {
    pointCount: 20000,
    coverageMask: FULL_MASK,
    cameraSector: 11,
    distanceMm: 384,
    isMovingTooFast: false,
    isTracking: true,
    ...progressOverrides,
  });
  return view;
}

describe('before the scan', () => {
  test('returns to manual entry on a device without a sensor', async () => {
    const {getRoute} = await renderCapture({isSupported: false});
    expect(screen.getByText('This phone has no depth sensor')).toBeOnTheScreen();
    await pressButton('Enter measurements by hand');
    expect(getRoute().name).toBe('ScreenUnderTest');
  });

  test('offers no capture for the head', async () => {
    await renderCapture({bodySegment: 'head'});
    expect(screen.getByText('Use a cranial scanner')).toBeOnTheScreen();
  });

  test('requests an undetermined camera permission', async () => {
    const requestPermission = jest.fn();
    await renderCapture({permission: {hasPermission: false, canRequestPermission: true, requestPermission}});
    await pressButton('Continue');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('opens system settings after a camera refusal', async () => {
    const {services} = await renderCapture({permission: {hasPermission: false, canRequestPermission: false}});
    const openSettings = jest.spyOn(services.links, 'openSettings');
    await pressButton(/settings/i);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the scanner only after the framing camera has stopped', async () => {
    const {scanner, emit} = await renderCapture();
    await emit('onStarted');
    await pressButton('Start');
    expect(scanner.start).not.toHaveBeenCalled();
    await emit('onStopped');
    expect(scanner.start).toHaveBeenCalledWith(expect.objectContaining({voxelSizeMm: 3}));
  });

  test('does not start the scanner when the system stops the framing camera', async () => {
    const {scanner, emit} = await renderCapture();
    await emit('onStarted');
    await emit('onStopped');
    expect(scanner.start).not.toHaveBeenCalled();
  });

  test('stops the framing camera while another screen covers the capture', async () => {
    const {navigationRef, runOperation} = await renderCapture();
    const findActiveCamera = () => screen.queryByTestId('active-camera', {includeHiddenElements: true});
    expect(findActiveCamera()).not.toBeNull();
    await runOperation(() => navigationRef.navigate('OrderDetail'));
    expect(findActiveCamera()).toBeNull();
  });

  test('uses 2 mm voxels for a child', async () => {
    const {scanner} = await startCapture({}, {dob: '2020-05-01'});
    expect(scanner.start).toHaveBeenCalledWith(expect.objectContaining({voxelSizeMm: 2}));
  });

  test('returns to framing on Retry after a camera error', async () => {
    const {emit} = await renderCapture();
    await emit('onError', new Error('camera is in use'));
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
    await pressButton(/retry|try again/i);
    expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
  });
});

describe('during the scan', () => {
  test('shows the point count, coverage, distance and missing side', async () => {
    await startCapture({coverageMask: HALF_MASK});
    for (const text of ['20,000 points', '50%', 'Good distance · 38 cm', 'Move right to scan the back']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('pauses and resumes the scanner', async () => {
    const {scanner} = await startCapture();
    await pressButton('Pause');
    expect(scanner.pause).toHaveBeenCalledTimes(1);
    await pressButton('Resume');
    expect(scanner.resume).toHaveBeenCalledTimes(1);
  });

  test('pauses the scanner when another screen covers the capture', async () => {
    const {scanner, navigationRef, runOperation} = await startCapture();
    await runOperation(() => navigationRef.navigate('OrderDetail'));
    expect(scanner.pause).toHaveBeenCalledTimes(1);
  });

  test('reports lost tracking', async () => {
    await startCapture({isTracking: false});
    expect(screen.getByText('Tracking lost')).toBeOnTheScreen();
  });

  test('disables Resume until an interruption ends', async () => {
    const {emit} = await startCapture();
    await emit('onInterruptionChange', true);
    expect(screen.getByText('Scan interrupted')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Resume'})).toBeDisabled();
    await emit('onInterruptionChange', false);
    expect(screen.getByRole('button', {name: 'Resume'})).toBeEnabled();
  });

  test('asks before closing, and releases the scanner on discard', async () => {
    const {scanner, getRoute} = await startCapture();
    await pressButton('Close');
    expect(getRoute().name).toBe('ScanCapture');
    await pressButton('Discard scan');
    expect(getRoute().name).toBe('ScreenUnderTest');
    await waitFor(() => expect(scanner.cancel).toHaveBeenCalled());
  });

  test('returns to framing on Start over', async () => {
    await startCapture({pointCount: 100});
    await pressButton('Finish');
    await pressButton('Start over');
    expect(screen.getByText('Not started')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('replaces the screen with the preview of the file', async () => {
    const {getRoute, params} = await startCapture();
    await pressButton('Finish');
    expect(getRoute()).toMatchObject({name: 'ScanPreview', params: {...params, filePath: 'scan.obj', source: 'lidar'}});
  });

  test('refuses 4,999 points and resumes on Keep scanning', async () => {
    const {scanner} = await startCapture({pointCount: 4999});
    await pressButton('Finish');
    expect(screen.getByText('This scan is incomplete')).toBeOnTheScreen();
    await pressButton('Keep scanning');
    expect(scanner.finish).not.toHaveBeenCalled();
    expect(scanner.resume).toHaveBeenCalledTimes(1);
  });

  test('deletes a file with 4,999 vertices', async () => {
    const {scanner, services} = await startCapture();
    const removeFile = jest.spyOn(services.files, 'removeFile').mockResolvedValue();
    scanner.finish.mockResolvedValue({filePath: 'scan.obj', vertexCount: 4999});
    await pressButton('Finish');
    expect(screen.getByText('This scan is incomplete')).toBeOnTheScreen();
    expect(removeFile).toHaveBeenCalledWith('scan.obj');
  });

  test('asks before finishing with partial coverage', async () => {
    const {getRoute} = await startCapture({coverageMask: HALF_MASK});
    await pressButton('Finish');
    expect(screen.getByText('Some sides are missing')).toBeOnTheScreen();
    await pressButton('Finish anyway');
    expect(getRoute().name).toBe('ScanPreview');
  });

  test('keeps the scan for a retry after a write failure', async () => {
    const {scanner, getRoute} = await startCapture();
    scanner.finish.mockRejectedValueOnce(new Error('cannot write OBJ file'));
    await pressButton('Finish');
    expect(screen.getByText(/The scan couldn’t be saved/)).toBeOnTheScreen();
    await pressButton('Finish');
    expect(getRoute().name).toBe('ScanPreview');
  });

  test('saves what was fused before a scanner failure', async () => {
    const {emit, getRoute} = await startCapture();
    await emit('onFailure', 'sensor failed');
    expect(screen.getByText('The scanner stopped')).toBeOnTheScreen();
    await pressButton('Finish');
    expect(getRoute().name).toBe('ScanPreview');
  });
});
