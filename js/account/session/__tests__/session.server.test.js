import {registerPracticeAdmin, savePatient, setUpInMemoryFixture} from '../../../../dev/testing/inMemoryFixture';
import {ApiAccount} from '../../../../dev/demo/api/ApiAccount';
import {createNetworkError} from '../../../../dev/testing/injectedErrors';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {setDraft} from '../../../sync/draftsSlice';

const fixture = setUpInMemoryFixture();
let device, unsentPatient;

beforeEach(async () => {
  device = await fixture.startDevice();
  device.setOnline(false);
  unsentPatient = await savePatient(device, null, {notes: 'Unsent'});
});

const waitForStatus = (status) => waitUntil(() => device.getState().session.status === status);

async function expireSession() {
  fixture.server.accounts.accountsByAccessToken.clear();
  fixture.server.accounts.accountsByRefreshToken.clear();
  device.setOnline(true);
  await waitForStatus('expired');
}

test('stays signed in after a restart', async () => {
  await device.restart();

  expect(device.getState().session).toMatchObject({status: 'signedIn', account: {user: {email: fixture.admin.email}}});
});

test('refreshes an expired access token once for concurrent requests', async () => {
  const urls = [];
  device.interceptRequest = (config, send) => urls.push(config.url) && send();
  fixture.server.accounts.accountsByAccessToken.clear();

  await Promise.all([device.runtime.api.get('/me'), device.runtime.api.get('/me')]);

  expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('keeps the session when the refresh request fails on the network', async () => {
  device.interceptRequest = (config, send) =>
    config.url === '/auth/refresh' ? Promise.reject(createNetworkError(config)) : send();
  fixture.server.accounts.accountsByAccessToken.clear();

  await device.sync();

  expect(device.getState().session.status).toBe('signedIn');
});

test('sends an offline edit after the refresh token expires and the user signs in again', async () => {
  await expireSession();
  await device.restart();

  await device.signIn(fixture.admin);
  await device.sync();

  const admin = await ApiAccount.signIn(fixture.server.url, fixture.admin);
  expect((await admin.fetchRecord('patient', unsentPatient.id)).notes).toBe('Unsent');
});

test("neither shows nor sends an expired session's changes to another user", async () => {
  await expireSession();
  const otherAdmin = await registerPracticeAdmin(fixture.server.url);

  await device.signIn(otherAdmin);
  await device.sync();

  expect(await device.getRecords('patient')).toEqual([]);
  expect(await otherAdmin.fetchRecords('patient')).toEqual([]);
});

test('erases the records, drafts, files and keys at sign-out', async () => {
  const {files, keyStore} = device.services;
  const databaseKey = await keyStore.getItem('databaseKey');
  const path = await files.writeTemporaryFile('scan.obj', 'v 0 0 0');
  device.runtime.store.dispatch(setDraft({key: 'patient:new', values: {notes: 'Draft'}, base: null}));

  await device.runtime.session.signOut();
  await device.restart();

  expect(device.getState()).toMatchObject({session: {status: 'signedOut'}});
  expect(device.getState().drafts).toEqual({});
  expect([...(await device.getRecords('patient')), ...(await device.getOutbox())]).toEqual([]);
  await expect(files.readText(path)).rejects.toThrow('no file');
  expect(await keyStore.getItem('tokens')).toBeNull();
  expect(await keyStore.getItem('databaseKey')).not.toBe(databaseKey);
});

test('erases the data of a removed member and reports the unsent count', async () => {
  fixture.server.accounts.removeMember(fixture.admin.email);

  device.setOnline(true);

  const removal = await waitUntil(() => device.getState().sync.removal);
  expect(removal).toEqual({clinicName: 'Northgate O&P', unsentCount: 1});
  expect(device.getState().session.status).toBe('signedOut');
  expect(await device.getRecords('patient')).toEqual([]);
});

test('erases the records when the member leaves the clinic', async () => {
  const {account} = device.getState().session;

  await device.runtime.session.setAccount({...account, membership: null});

  expect(device.getState().session).toMatchObject({status: 'signedIn', account: {membership: null}});
  expect(await device.getRecords('patient')).toEqual([]);
});

test('takes a changed role from the feed', async () => {
  const {id, clinic} = device.getState().session.account.membership;
  fixture.server.records.writeRecord(clinic.id, 'member', id, {
    id,
    displayName: 'Sam',
    state: 'active',
    role: 'clinician',
  });

  await device.sync();

  await waitUntil(() => device.getState().session.account.membership.role !== 'admin');
  expect(device.getState().session.account.membership.role).toBe('clinician');
});
