import {createHash, randomUUID} from 'crypto';
import axios from 'axios';
import {DEFAULT_PATIENT} from '../../demo/api/recordDefaults';
import {fetchEventSource} from '../../fakes/data/fetchEventSource';
import {createScanFile, createScanPayload} from '../../testing/scanFixtures';
import {registerPracticeAdmin} from '../../testing/inMemoryFixture';
import {GO_SERVER_START_TIMEOUT_MS, startGoServer} from '../../testing/startGoServer';
import {waitUntil} from '../../testing/waitUntil';
import {InMemoryServer} from '../InMemoryServer';

const ANY_STATUS = {validateStatus: null, proxy: false};

function createMutation(fields) {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    type: 'savePatient',
    recordId: randomUUID(),
    createdAt,
    payload: DEFAULT_PATIENT,
    ...fields,
  };
}

function createUpdate(base, notes) {
  const {id: recordId, version, lastMutationId: baseMutationId} = base;
  return createMutation({recordId, version, baseMutationId, payload: {...DEFAULT_PATIENT, notes}});
}

function createEvaluationPayload(patientId) {
  return {patientId, status: 'draft', diagnoses: [], catalogItemIds: [], measurements: []};
}

const pushMutations = (account, mutations) => account.http.post('/sync', {mutations}, ANY_STATUS);
const pullPage = async (account, since) => (await account.http.get('/sync', {params: {since}})).data;

describe.each([
  ['in-memory server', () => InMemoryServer.start()],
  ['Go server', startGoServer],
])('%s', (serverName, startServer) => {
  let server, admin, otherAdmin, patient;

  beforeAll(async () => {
    server = await startServer();
    admin = await registerPracticeAdmin(server.url);
    otherAdmin = await registerPracticeAdmin(server.url);
  }, GO_SERVER_START_TIMEOUT_MS);
  beforeEach(async () => {
    patient = await admin.createRecord('patient', DEFAULT_PATIENT);
  });
  afterAll(() => server?.stop());

  test('returns 401 for a wrong password', async () => {
    const response = await admin.http.post('/auth/login', {email: admin.email, password: 'wrong'}, ANY_STATUS);

    expect(response).toMatchObject({status: 401, data: {code: 'invalid_credentials'}});
  });

  test('returns 401 without a token', async () => {
    const response = await axios.get(`${server.url}/sync`, ANY_STATUS);

    expect(response).toMatchObject({status: 401, data: {code: 'unauthorized'}});
  });

  test('exchanges a refresh token for a working access token', async () => {
    const {data: session} = await admin.http.post('/auth/login', {email: admin.email, password: admin.password});

    const {data: tokens} = await admin.http.post('/auth/refresh', {refreshToken: session.refreshToken});

    const {data: account} = await admin.http.get('/me', {headers: {Authorization: `Bearer ${tokens.accessToken}`}});
    expect(account.membership).toMatchObject({state: 'active', role: 'admin', clinic: {kind: 'practice'}});
  });

  test('adds 1 to the version and stores the mutation id on a save', async () => {
    const update = createUpdate(patient, 'Second');

    const response = await pushMutations(admin, [update]);

    expect(response).toMatchObject({status: 200, data: {appliedIds: [update.id], rejection: null}});
    const {data: actual} = await admin.http.get(`/patients/${patient.id}`);
    expect(actual).toMatchObject({notes: 'Second', version: 2, lastMutationId: update.id});
  });

  test('returns only the changes after the cursor', async () => {
    const {cursor} = await pullPage(admin);
    await pushMutations(admin, [createUpdate(patient, 'Second')]);

    const page = await pullPage(admin, cursor);

    expect(page).toMatchObject({changes: [{type: 'patient', id: patient.id}], hasMore: false, isReset: false});
  });

  test("resets the feed for another clinic's cursor", async () => {
    const {cursor} = await pullPage(otherAdmin);

    expect((await pullPage(admin, cursor)).isReset).toBe(true);
  });

  test('returns 409 for a stale version', async () => {
    await pushMutations(admin, [createUpdate(patient, 'First')]);

    const response = await pushMutations(admin, [createUpdate(patient, 'Stale')]);

    expect(response).toMatchObject({status: 409, data: {appliedIds: [], rejection: {code: 'version_conflict'}}});
  });

  test('returns 409 for the current version with another base mutation', async () => {
    const response = await pushMutations(admin, [createUpdate({...patient, lastMutationId: randomUUID()}, 'Forked')]);

    expect(response.status).toBe(409);
  });

  test('commits the mutations before a rejection and skips those after it', async () => {
    const mutations = [createUpdate(patient, 'First'), createUpdate(patient, 'Stale'), createMutation()];

    const {data} = await pushMutations(admin, mutations);

    expect(data).toMatchObject({appliedIds: [mutations[0].id], rejection: {mutationId: mutations[1].id}});
    expect(await admin.fetchRecord('patient', mutations[2].recordId)).toBeUndefined();
  });

  test('applies a replayed mutation once', async () => {
    const update = createUpdate(patient, 'Second');
    await pushMutations(admin, [update]);

    const response = await pushMutations(admin, [update]);

    expect(response.data.appliedIds).toEqual([update.id]);
    expect((await admin.fetchRecord('patient', patient.id)).version).toBe(2);
  });

  test("returns the same 404 for another clinic's patient as for an unknown id", async () => {
    const foreignResponse = await otherAdmin.http.get(`/patients/${patient.id}`, ANY_STATUS);
    const unknownResponse = await otherAdmin.http.get(`/patients/${randomUUID()}`, ANY_STATUS);

    expect(foreignResponse).toMatchObject({status: 404, data: {code: 'not_found'}});
    expect(unknownResponse).toMatchObject({status: 404, data: {code: 'not_found'}});
  });

  test("returns 404 for a save of another clinic's patient", async () => {
    const response = await pushMutations(otherAdmin, [createUpdate(patient, 'Foreign')]);

    expect(response).toMatchObject({status: 404, data: {rejection: {code: 'not_found'}}});
  });

  test("returns 404 for a payload that names another clinic's patient", async () => {
    const mutation = createMutation({type: 'saveEvaluation', payload: createEvaluationPayload(patient.id)});

    expect((await pushMutations(otherAdmin, [mutation])).status).toBe(404);
  });

  test('sends a feed event after a write', async () => {
    const onEvent = jest.fn();
    const close = fetchEventSource.connect({
      url: `${server.url}/events`,
      headers: {Authorization: admin.http.defaults.headers.Authorization},
      eventNames: ['feed'],
      onEvent,
      onClose: () => {},
    });
    await waitUntil(() => onEvent.mock.calls.length > 0);
    onEvent.mockClear();

    await pushMutations(admin, [createUpdate(patient, 'Second')]);

    await waitUntil(() => onEvent.mock.calls.length > 0);
    close();
    expect(onEvent).toHaveBeenCalledWith(expect.objectContaining({name: 'feed'}));
  });

  test('serves an uploaded scan to its own clinic only', async () => {
    const content = createScanFile();
    const evaluation = await admin.createRecord('evaluation', createEvaluationPayload(patient.id));
    const fileFields = {sha256: createHash('sha256').update(content).digest('hex'), byteCount: content.length};
    const scan = await admin.createRecord('scan', createScanPayload(evaluation.id, fileFields));
    const form = new FormData();
    form.append('id', scan.id);
    form.append('file', new Blob([content]), 'file');

    await admin.http.post('/scans', form);

    expect((await admin.fetchRecord('scan', scan.id)).uploadState).toBe('done');
    expect((await admin.http.get(`/scans/${scan.id}/file`)).data).toBe(content);
    expect((await otherAdmin.http.get(`/scans/${scan.id}/file`, ANY_STATUS)).status).toBe(404);
  });
});
