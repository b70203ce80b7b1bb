import {lazy} from 'react';
import {camera} from './camera';
import {scanner} from './scanner';

// Lazy, so that three is evaluated when the first mesh is shown and not at launch.
const Canvas = lazy(async () => ({default: (await import('@react-three/fiber/native')).Canvas}));

export function createScanningServices() {
  return {scanner, camera, Canvas};
}
