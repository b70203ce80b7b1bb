import {createNodeDataServices} from '../fakes/data/createNodeDataServices';
import {createDeviceServices} from '../fakes/device/createDeviceServices';
import {createScanningServices} from '../fakes/scanning/createScanningServices';

/** Returns every service that Root needs, as fakes on real SQLite. */
export function createTestServices({apiBaseUrl}) {
  const dataServices = createNodeDataServices({apiBaseUrl});
  return {...dataServices, ...createDeviceServices(), ...createScanningServices({files: dataServices.files})};
}
