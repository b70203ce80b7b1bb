/** Loads the adapter with nativeModule as the Turbo Module. */
function loadScanner(nativeModule) {
  jest.resetModules();
  jest.doMock('../../../../modules/limb-scanner/src/NativeLimbScanner', () => ({
    __esModule: true,
    default: nativeModule,
  }));
  return require('../scanner').scanner;
}

function createEventModule() {
  const createEmitter = () => jest.fn().mockReturnValue({remove: jest.fn()});
  return {onProgress: createEmitter(), onInterruptionChange: createEmitter(), onFailure: createEmitter()};
}

const EVENT_NAMES = ['onProgress', 'onInterruptionChange', 'onFailure'];
const LISTENERS = {onProgress: jest.fn(), onInterruptionChange: jest.fn(), onFailure: jest.fn()};

test('reports no sensor where the native module is missing', () => {
  expect(loadScanner(null).isSupported()).toBe(false);
});

test.each([true, false])('reports the native sensor support %s', (isSupported) => {
  expect(loadScanner({isSupported: () => isSupported}).isSupported()).toBe(isSupported);
});

test('passes the settings in the order of the native parameters', () => {
  const start = jest.fn();

  loadScanner({start}).start({regionHalfHeightMm: 350, regionRadiusMm: 250, voxelSizeMm: 3});

  expect(start).toHaveBeenCalledWith(3, 250, 350);
});

test.each(EVENT_NAMES)('subscribes the %s listener to its native event', (eventName) => {
  const nativeModule = createEventModule();

  loadScanner(nativeModule).subscribe(LISTENERS);

  expect(nativeModule[eventName]).toHaveBeenCalledWith(LISTENERS[eventName]);
});

test.each(EVENT_NAMES)('removes the %s subscription on unsubscribe', (eventName) => {
  const nativeModule = createEventModule();
  const unsubscribe = loadScanner(nativeModule).subscribe(LISTENERS);

  unsubscribe();

  const subscription = nativeModule[eventName].mock.results[0].value;
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
