import {camera} from './camera';
import {installFinalizationRegistry} from './installFinalizationRegistry';
import {scanner} from './scanner';

/**
 * Evaluates three when the first mesh is shown and not at launch. A debug build sends import() to Expo's bundle
 * loader, which throws without Expo's CLI, so this uses require.
 */
function Canvas(props) {
  const {Canvas: NativeCanvas} = require('@react-three/fiber/native');
  return <NativeCanvas {...props} />;
}

export function createScanningServices() {
  installFinalizationRegistry();
  return {scanner, camera, Canvas};
}
