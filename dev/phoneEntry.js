/** The entry point for a simulator: the phone's adapters, with a fake scanner and a scripted push gateway. */
import '../js/platform/device/setupExpoEnvironment';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {createDataServices} from '../js/platform/data/createDataServices';
import {API_BASE_URL} from '../js/platform/device/buildSettings';
import {createDeviceServices} from '../js/platform/device/createDeviceServices';
import {createScanningServices} from '../js/platform/scanning/createScanningServices';
import {Root} from '../js/Root';
import {FakePushGateway} from './fakes/device/FakePushGateway';
import {createFakeCapture} from './fakes/scanning/createFakeCapture';

const PUSH_SCRIPT = [{delayMs: 20_000, orderNumber: 'NOP-2027-00001', status: 'in_fabrication'}];

const dataServices = createDataServices({apiBaseUrl: API_BASE_URL});
const {files} = dataServices;
const services = {
  ...dataServices,
  ...createDeviceServices({files}),
  ...createScanningServices(),
  ...createFakeCapture({files}),
  createPushGateway: () => new FakePushGateway(PUSH_SCRIPT),
};

function App() {
  return <Root services={services} />;
}

AppRegistry.registerComponent(appName, () => App);
