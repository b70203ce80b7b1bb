import {IN_JSON_ARRAY} from '../storage/statements';

/** Queries on local_files, which lists the scan and attachment files that this device holds. */

const FILE_RECORD_TYPES = ['scan', 'attachment'];

// The upload state of the file's record, or NULL when the record is gone.
const RECORD_UPLOAD_STATE = `coalesce(
  (SELECT upload_state FROM scans WHERE id = local_files.record_id),
  (SELECT upload_state FROM attachments WHERE id = local_files.record_id))`;

export const UNSENT_FILE_COUNT = `(SELECT count(*) FROM local_files
  WHERE upload_state IN ('pending', 'failed') AND ${RECORD_UPLOAD_STATE} <> 'done')`;

export async function readLocalFile(database, recordId) {
  const [file] = await database.query('SELECT * FROM local_files WHERE record_id = ?', [recordId]);
  return file ?? null;
}

export function insertLocalFile(database, {recordId, recordType, fileName, uploadState}) {
  return database.transaction(async (transaction) => {
    await transaction.insertRows(
      'local_files',
      ['record_id', 'record_type', 'file_name', 'upload_state'],
      [[recordId, recordType, fileName, uploadState]],
    );
    transaction.markChanged('localFile');
  });
}

export function setUploadState(database, recordId, uploadState) {
  return database.transaction(async (transaction) => {
    await transaction.execute('UPDATE local_files SET upload_state = ? WHERE record_id = ?', [uploadState, recordId]);
    transaction.markChanged('localFile');
  });
}

export function deleteLocalFile(database, recordId) {
  return database.transaction(async (transaction) => {
    await transaction.execute('DELETE FROM local_files WHERE record_id = ?', [recordId]);
    transaction.markChanged('localFile');
  });
}

/** Queues the upload of each staged file whose record one of the local changes creates. */
export async function queueStagedFiles(transaction, changes) {
  const ids = changes.filter(({type, create}) => create && FILE_RECORD_TYPES.includes(type)).map(({id}) => id);
  if (ids.length > 0) {
    await transaction.execute(`UPDATE local_files SET upload_state = 'pending' WHERE record_id ${IN_JSON_ARRAY}`, [
      JSON.stringify(ids),
    ]);
    transaction.markChanged('localFile');
  }
}

/** After a restore of the server, makes each file eligible for upload if its record turns out to lack it. */
export async function requeueUploadedFiles(transaction) {
  await transaction.execute("UPDATE local_files SET upload_state = 'pending' WHERE upload_state = 'done'");
  transaction.markChanged('localFile');
}

/** Returns the queued files whose record the server has acknowledged, oldest first. */
export function findUploadableFiles(database) {
  return database.query(
    `SELECT * FROM local_files
     WHERE upload_state = 'pending' AND ${RECORD_UPLOAD_STATE} <> 'done'
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = local_files.record_id AND +is_applied = 0)
     ORDER BY rowid`,
  );
}

/** Returns the files that have no record and whose id appears in no stored draft or preference. */
export function findAbandonedFiles(database) {
  return database.query(
    `SELECT * FROM local_files
     WHERE upload_state = 'staged' AND NOT EXISTS (SELECT 1 FROM key_values WHERE instr(value, record_id) > 0)`,
  );
}

/** Returns the files whose record is gone and that neither the outbox nor a rejected change needs. */
export function findOrphanedFiles(reader) {
  return reader.query(
    `SELECT * FROM local_files
     WHERE upload_state <> 'staged' AND ${RECORD_UPLOAD_STATE} IS NULL
       AND record_id NOT IN (SELECT record_id FROM server_copies)
       AND record_id NOT IN (SELECT record_id FROM rejected_changes)`,
  );
}
