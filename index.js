import './js/platform/device/setupExpoEnvironment';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createDataServices} from './js/platform/data/createDataServices';
import {API_BASE_URL} from './js/platform/device/buildSettings';
import {createDeviceServices} from './js/platform/device/createDeviceServices';
import {createScanningServices} from './js/platform/scanning/createScanningServices';
import {Root} from './js/Root';

const dataServices = createDataServices({apiBaseUrl: API_BASE_URL});
const services = {...dataServices, ...createDeviceServices({files: dataServices.files}), ...createScanningServices()};

function App() {
  return <Root services={services} />;
}

AppRegistry.registerComponent(appName, () => App);
