import {createFakeCamera} from './createFakeCamera';
import {createFakeScanner} from './createFakeScanner';

/** The fake scanner and camera. They also run on a phone or simulator that has no LiDAR. */
export function createFakeCapture({files, sensorScenario, cameraScenario}) {
  return {
    scanner: createFakeScanner({files, scenarioName: sensorScenario}),
    camera: createFakeCamera(cameraScenario ?? 'granted'),
  };
}
