import {lazy} from 'react';
import {createFakeCapture} from './createFakeCapture';

const Canvas = lazy(async () => ({default: (await import('@react-three/fiber')).Canvas}));

/** `queryString` selects a scenario, such as `?sensor=none` or `?camera=denied`; docs/scanning.md lists them. */
export function createScanningServices({files, queryString = ''} = {}) {
  const parameters = new URLSearchParams(queryString);
  return {
    ...createFakeCapture({files, sensorScenario: parameters.get('sensor'), cameraScenario: parameters.get('camera')}),
    Canvas,
  };
}
