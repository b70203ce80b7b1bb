import {ApiAccount} from '../demo/api/ApiAccount';
import {DEFAULT_PATIENT} from '../demo/api/recordDefaults';
import {InMemoryServer} from '../inMemoryServer/InMemoryServer';
import {TestDevice} from './TestDevice';

/** Registers a user who is the admin of a new practice, on either server. */
export async function registerPracticeAdmin(apiUrl) {
  const account = await ApiAccount.register(apiUrl);
  await account.http.post('/clinics', {name: 'Northgate O&P', kind: 'practice', timeZone: 'America/Los_Angeles'});
  return account;
}

/** Gives each test of the calling file a new in-memory server with one practice, and stops its devices afterwards. */
export function setUpInMemoryFixture() {
  const devices = [];
  const fixture = {
    async startDevice(serviceOverrides) {
      const device = await TestDevice.start(fixture.server.url, fixture.admin, serviceOverrides);
      devices.push(device);
      return device;
    },
  };

  beforeEach(async () => {
    fixture.server = await InMemoryServer.start();
    fixture.admin = await registerPracticeAdmin(fixture.server.url);
  });
  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.stop()));
    await fixture.server.stop();
  });
  return fixture;
}

export function savePatient(device, base, fields) {
  return device.write((batch) => batch.save('patient', {base, payload: {...DEFAULT_PATIENT, ...fields}}));
}
