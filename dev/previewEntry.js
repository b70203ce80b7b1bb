/** The entry point of the browser preview. `?device=NAME` gives a tab its own storage. */
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {Root} from '../js/Root';
import {createBrowserDataServices} from './fakes/data/createBrowserDataServices';
import {createBrowserDeviceServices} from './fakes/device/createBrowserDeviceServices';
import {createScanningServices} from './fakes/scanning/createScanningServices';

const queryString = window.location.search;
const dataServices = createBrowserDataServices({
  deviceName: new URLSearchParams(queryString).get('device') ?? 'default',
});
const {files} = dataServices;
const services = {
  ...dataServices,
  ...createBrowserDeviceServices({files}),
  ...createScanningServices({files, queryString}),
};

function App() {
  return <Root services={services} />;
}

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
