import {randomUUID} from 'crypto';
import {setUpInMemoryFixture} from '../../../dev/testing/inMemoryFixture';
import {createScan, createScanFile} from '../../../dev/testing/scanFixtures';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {setPreference} from '../../storage/preferencesSlice';
import {readLocalFile} from '../localFiles';
import {readUnsentCount} from '../unsentCount';

const fixture = setUpInMemoryFixture();
let device;

beforeEach(async () => {
  device = await fixture.startDevice();
});

const readFileRow = (id) => readLocalFile(device.runtime.database, id);
const storeFile = (id) => device.runtime.fileCache.storeFile({type: 'scan', id, extension: 'obj', content: 'v 0 0 0'});

function waitForUpload(scan) {
  return waitUntil(async () => {
    const record = await device.getRecord('scan', scan.id);
    return record.uploadState === 'done' && record;
  });
}

/** Ends each backoff early, as returning to the foreground does. */
function waitForFailure(scan) {
  return waitUntil(async () => {
    await device.runtime.uploadQueue.start();
    return (await readFileRow(scan.id)).uploadState === 'failed';
  });
}

test('uploads a scan once its record is acknowledged', async () => {
  const uploadFile = jest.spyOn(device.services.files, 'uploadFile');

  await waitForUpload(await createScan(device, randomUUID()));

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(await readUnsentCount(device.runtime.database)).toBe(0);
});

test('counts an offline scan and its file as unsent', async () => {
  device.setOnline(false);

  await createScan(device, randomUUID());

  expect(await readUnsentCount(device.runtime.database)).toBe(2);
});

test('resumes an upload after a restart', async () => {
  const uploadFile = jest
    .spyOn(device.services.files, 'uploadFile')
    .mockRejectedValueOnce(new Error('connection reset'));
  const scan = await createScan(device, randomUUID());
  await waitUntil(() => uploadFile.mock.calls.length === 1);

  await device.restart();

  expect((await waitForUpload(scan)).sha256).toBe(scan.sha256);
});

test('marks an upload as failed after 5 retries', async () => {
  const uploadFile = jest.spyOn(device.services.files, 'uploadFile').mockResolvedValue({status: 503, body: ''});

  await waitForFailure(await createScan(device, randomUUID()));

  expect(uploadFile).toHaveBeenCalledTimes(6);
});

test('uploads a failed file on Retry', async () => {
  jest
    .spyOn(device.services.files, 'uploadFile')
    .mockResolvedValueOnce({status: 422, body: '{"code":"invalid_request"}'});
  const scan = await createScan(device, randomUUID());
  await waitForFailure(scan);

  await device.runtime.uploadQueue.retryUpload(scan.id);

  expect((await waitForUpload(scan)).uploadState).toBe('done');
});

test('downloads a file once, after refreshing an expired token', async () => {
  const scan = await waitForUpload(await createScan(device, randomUUID()));
  const {runtime, services} = await fixture.startDevice();
  fixture.server.accounts.accountsByAccessToken.clear();
  const {path} = await runtime.fileCache.loadFile('scan', scan);
  const downloadFile = jest.spyOn(services.files, 'downloadFile');

  await runtime.fileCache.loadFile('scan', scan);

  expect(await services.files.readText(path)).toBe(createScanFile());
  expect(downloadFile).not.toHaveBeenCalled();
});

test('refuses a download whose SHA-256 differs from the record', async () => {
  const scan = await waitForUpload(await createScan(device, randomUUID()));
  const {runtime} = await fixture.startDevice();

  const download = runtime.fileCache.loadFile('scan', {...scan, sha256: '0'.repeat(64)});

  await expect(download).rejects.toThrow('SHA-256');
});

test('deletes the cached file when a tombstone arrives', async () => {
  const scan = await waitForUpload(await createScan(device, randomUUID()));
  const {path} = await device.runtime.fileCache.loadFile('scan', scan);

  await fixture.admin.pushMutation({
    type: 'deleteScan',
    recordId: scan.id,
    version: 1,
    baseMutationId: scan.lastMutationId,
  });

  await waitUntil(async () => (await readFileRow(scan.id)) === null);
  await expect(device.services.files.readText(path)).rejects.toThrow('no file');
});

test('keeps the file of a rejected scan', async () => {
  device.setOnline(false);
  const evaluation = await device.write((batch) =>
    batch.save('evaluation', {base: null, payload: {patientId: randomUUID()}}),
  );
  const scan = await createScan(device, evaluation.id);

  await device.sync();
  await device.runtime.fileCache.removeOrphanedFiles();

  expect(await device.getRecord('scan', scan.id)).toBeNull();
  expect(await readFileRow(scan.id)).not.toBeNull();
});

test('keeps a file without a record across a restart only while a draft names it', async () => {
  const [draftId, abandonedId] = [randomUUID(), randomUUID()];
  await Promise.all([storeFile(draftId), storeFile(abandonedId)]);
  device.runtime.store.dispatch(setPreference({key: 'scanDraft', value: {id: draftId}}));

  await device.restart();

  expect(await device.query('SELECT record_id FROM local_files')).toEqual([{recordId: draftId}]);
});

test('removes temporary files at launch', async () => {
  const path = await device.services.files.writeTemporaryFile('patients.csv', 'Álvarez');

  await device.restart();

  await expect(device.services.files.readText(path)).rejects.toThrow('no file');
});
