import {render, screen} from '@testing-library/react-native';
import {createScanningServices} from '../createScanningServices';

let mockHasLoadedCanvas = false;

jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@react-three/fiber/native', () => {
  mockHasLoadedCanvas = true;
  return {Canvas: 'NativeCanvas'};
});

test('loads the native canvas at its first render and not before', () => {
  const {Canvas} = createScanningServices();
  expect(mockHasLoadedCanvas).toBe(false);

  render(<Canvas frameloop="demand" />);

  expect(screen.toJSON()).toMatchObject({type: 'NativeCanvas', props: {frameloop: 'demand'}});
});

describe('FinalizationRegistry', () => {
  const EngineRegistry = global.FinalizationRegistry;

  afterEach(() => {
    global.FinalizationRegistry = EngineRegistry;
  });

  test('has the methods that three calls on an engine without it', () => {
    delete global.FinalizationRegistry;

    createScanningServices();

    const registry = new global.FinalizationRegistry(jest.fn());
    expect([typeof registry.register, typeof registry.unregister]).toEqual(['function', 'function']);
  });

  test('stays the engine’s own where there is one', () => {
    createScanningServices();

    expect(global.FinalizationRegistry).toBe(EngineRegistry);
  });
});
