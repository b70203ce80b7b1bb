import {DEFAULT_PATIENT} from '../../../dev/demo/api/recordDefaults';
import {savePatient, setUpInMemoryFixture} from '../../../dev/testing/inMemoryFixture';
import {createNetworkError, createStatusError} from '../../../dev/testing/injectedErrors';
import {waitUntil} from '../../../dev/testing/waitUntil';

const fixture = setUpInMemoryFixture();
let device, patient;

beforeEach(async () => {
  patient = await fixture.admin.createRecord('patient', DEFAULT_PATIENT);
  device = await fixture.startDevice();
});

const fetchServerPatient = (id = patient.id) => fixture.admin.fetchRecord('patient', id);

function saveOnServer(base, notes) {
  const precondition = {version: base.version, baseMutationId: base.lastMutationId};
  return fixture.admin.pushMutation({
    type: 'savePatient',
    recordId: base.id,
    payload: {...DEFAULT_PATIENT, notes},
    ...precondition,
  });
}

function failRequests(method, createError) {
  device.interceptRequest = (config, send) => (config.method === method ? Promise.reject(createError(config)) : send());
}

function stopFailingRequests() {
  device.interceptRequest = (config, send) => send();
}

describe('writing', () => {
  test('shows an offline save at once, as pending', async () => {
    device.setOnline(false);

    await savePatient(device, patient, {notes: 'Offline'});

    expect(await device.getRecord('patient', patient.id)).toMatchObject({
      notes: 'Offline',
      version: 2,
      isPending: true,
    });
  });

  test('stores neither the change nor its outbox entry when the transaction fails', async () => {
    const write = savePatient(device, patient, {mrn: null});

    await expect(write).rejects.toThrow(TypeError);
    expect(await device.getOutbox()).toEqual([]);
    expect(await device.getRecord('patient', patient.id)).toEqual({...patient, isPending: false});
  });

  test('sends an offline save after a restart', async () => {
    device.setOnline(false);
    await savePatient(device, patient, {notes: 'Offline'});

    await device.restart();
    await device.sync();

    expect((await fetchServerPatient()).notes).toBe('Offline');
    expect((await device.getRecord('patient', patient.id)).isPending).toBe(false);
  });

  test('applies consecutive offline saves without a conflict', async () => {
    device.setOnline(false);
    await savePatient(device, await savePatient(device, patient, {notes: 'First'}), {notes: 'Second'});

    await device.sync();

    expect(await fetchServerPatient()).toMatchObject({notes: 'Second', version: 3});
  });

  test('delivers a save to another device through the event stream', async () => {
    const otherDevice = await fixture.startDevice();

    await savePatient(device, patient, {notes: 'Live'});

    const actual = await waitUntil(async () =>
      (await otherDevice.getRecords('patient')).find(({version}) => version === 2),
    );
    expect(actual.notes).toBe('Live');
  });
});

describe('failures', () => {
  test.each([429, 500, 503])('keeps the outbox after status %i', async (status) => {
    failRequests('post', (config) => createStatusError(config, status));

    await savePatient(device, patient, {notes: 'Kept'});
    await device.sync();

    expect(await device.getOutbox()).toMatchObject([{isApplied: false}]);
    expect(device.getState().sync.isServerReachable).toBe(false);
  });

  test('retries a failed push by itself', async () => {
    failRequests('post', createNetworkError);
    await savePatient(device, patient, {notes: 'Retried'});
    await waitUntil(() => !device.getState().sync.isServerReachable);

    stopFailingRequests();

    await waitUntil(async () => (await device.getOutbox()).length === 0);
    expect((await fetchServerPatient()).notes).toBe('Retried');
  });

  test('pulls while the push fails', async () => {
    failRequests('post', createNetworkError);
    await savePatient(device, patient, {notes: 'Stuck'});
    const newPatient = await fixture.admin.createRecord('patient', DEFAULT_PATIENT);

    await device.sync();

    expect(await device.getRecord('patient', newPatient.id)).not.toBeNull();
  });

  test('applies a save once when its response is lost', async () => {
    device.interceptRequest = (config, send) => send().then(() => Promise.reject(createNetworkError(config)));
    await savePatient(device, patient, {notes: 'Once'});
    await device.sync();

    stopFailingRequests();
    await device.sync();

    expect(await device.getRecord('patient', patient.id)).toMatchObject({notes: 'Once', version: 2, isPending: false});
  });

  test('keeps the local copy of an applied entry until a later pull finishes', async () => {
    failRequests('get', createNetworkError);

    await savePatient(device, patient, {notes: 'Applied'});
    await device.sync();

    expect(await device.getOutbox()).toMatchObject([{isApplied: true}]);
    expect(await device.getRecord('patient', patient.id)).toMatchObject({notes: 'Applied', isPending: true});
  });

  test('isolates an entry for which the server refuses the whole request', async () => {
    device.interceptRequest = (config, send) =>
      config.data?.includes('Oversized') ? Promise.reject(createStatusError(config, 413)) : send();
    device.setOnline(false);
    for (const notes of ['First', 'Oversized', 'Third']) {
      await savePatient(device, null, {notes});
    }

    await device.sync();

    expect(await device.getRejectedChanges()).toMatchObject([
      {code: 'too_large', mutation: {payload: {notes: 'Oversized'}}},
    ]);
    expect(await fixture.admin.fetchRecords('patient')).toMatchObject([{}, {notes: 'First'}, {notes: 'Third'}]);
  });
});

describe('rejections', () => {
  beforeEach(async () => {
    device.setOnline(false);
    await saveOnServer(patient, 'Theirs');
  });

  test("shows the server's copy and keeps the rejected content", async () => {
    await savePatient(device, patient, {notes: 'Mine'});

    await device.sync();

    expect(await device.getRecord('patient', patient.id)).toMatchObject({notes: 'Theirs', isPending: false});
    expect(await device.getRejectedChanges()).toMatchObject([
      {code: 'version_conflict', mutation: {payload: {notes: 'Mine'}}},
    ]);
  });

  test('rejects a later save of the same record, whose version equals the current one', async () => {
    const firstCopy = await savePatient(device, patient, {notes: 'Mine'});
    await device.sync();

    await savePatient(device, firstCopy, {notes: 'Mine again'});
    await device.sync();

    expect((await fetchServerPatient()).notes).toBe('Theirs');
  });

  test('sends 400 valid changes that are queued behind a rejected one', async () => {
    await savePatient(device, patient, {notes: 'Mine'});
    await device.write((batch) => {
      for (let index = 0; index < 400; index += 1) {
        batch.save('patient', {base: null, payload: DEFAULT_PATIENT});
      }
    });

    await device.sync();

    expect(await fixture.admin.fetchRecords('patient')).toHaveLength(401);
    expect(await device.getRejectedChanges()).toHaveLength(1);
  });

  test('removes a rejected creation with the records that name it', async () => {
    const [evaluation, order] = await device.write((batch) => {
      const orphan = batch.save('evaluation', {base: null, payload: {patientId: batch.createId()}});
      return [orphan, batch.save('order', {base: null, payload: {evaluationId: orphan.id}})];
    });

    await device.sync();

    const expected = [evaluation, order].map(({id}) => ({recordId: id, rejectionId: evaluation.lastMutationId}));
    expect(await device.getRejectedChanges()).toMatchObject(expected);
    expect(await device.getRecord('order', order.id)).toBeNull();
  });

  test('restores a record whose deletion is rejected', async () => {
    await device.write((batch) => batch.remove('patient', patient));

    await device.sync();

    expect((await device.getRecord('patient', patient.id)).deletedAt).toBeUndefined();
  });
});

describe('pulling', () => {
  test('continues an interrupted first sync from its last stored page', async () => {
    fixture.server.records.pageSize = 1;
    await device.runtime.session.signOut();
    const cursors = [];
    device.interceptRequest = (config, send) =>
      config.url === '/sync' && cursors.push(config.params.since) === 3
        ? Promise.reject(createNetworkError(config))
        : send();

    await device.signIn(fixture.admin);
    await waitUntil(() => !device.getState().sync.isFirstSync);

    expect(cursors[3]).toBe(cursors[2]);
    expect(await device.getRecords('patient')).toHaveLength(1);
  });

  test('drops what a restored server lacks and keeps the outbox', async () => {
    const restoreBackup = fixture.server.records.createBackup();
    const lostPatient = await fixture.admin.createRecord('patient', DEFAULT_PATIENT);
    await device.sync();
    device.setOnline(false);
    const queuedPatient = await savePatient(device, null, {notes: 'Queued'});

    restoreBackup();
    await device.sync();

    await waitUntil(async () => (await device.getOutbox()).length === 0);
    expect(await device.getRecord('patient', lostPatient.id)).toBeNull();
    expect((await fetchServerPatient(queuedPatient.id)).notes).toBe('Queued');
  });

  test('sends an applied entry again when a restore has lost it', async () => {
    const restoreBackup = fixture.server.records.createBackup();
    failRequests('get', createNetworkError);
    await savePatient(device, patient, {notes: 'Acknowledged'});
    await device.sync();

    restoreBackup();
    stopFailingRequests();
    await device.sync();

    await waitUntil(async () => (await device.getOutbox()).length === 0);
    expect((await fetchServerPatient()).notes).toBe('Acknowledged');
  });

  test('ignores a record type that this version does not know', async () => {
    const {clinic} = device.getState().session.account.membership;
    fixture.server.records.writeRecord(clinic.id, 'invoice', 'invoice-1', {id: 'invoice-1'});
    await saveOnServer(patient, 'After');

    await device.sync();

    expect((await device.getRecord('patient', patient.id)).notes).toBe('After');
  });
});
