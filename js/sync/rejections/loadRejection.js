import {compareFields, describeFields} from './describeFields';

/**
 * @typedef {object} RejectedItem One rejected mutation, ready to show.
 * @property {import('./describeFields').FieldDescription[]} ownFields What the user wrote.
 * @property {import('./describeFields').FieldDescription[] | null} savedFields In a conflict, the saved record's.
 */

const CONFLICT_CODES = ['version_conflict', 'status_conflict'];

export function isConflict({code}) {
  return CONFLICT_CODES.includes(code);
}

const isSave = ({type}) => type.startsWith('save');

async function readNamedRecords(database) {
  const records = await database.query('SELECT data FROM catalog_items UNION ALL SELECT data FROM fabricators');
  const labLinks = await database.query('SELECT data FROM lab_links');
  return new Map([
    ...records.map((record) => [record.id, record]),
    ...labLinks.map(({labClinicId, labName}) => [labClinicId, {name: labName}]),
  ]);
}

/** Returns the words that identify what a change was about: the patient's name, the order's number, or a name. */
async function describeSubject(database, {recordType, orderId, orderNumber, mutation}, record) {
  const values = {...record, ...mutation.payload};
  const order = await database.getRecord('order', orderId ?? values.orderId ?? null);
  const patient =
    recordType === 'patient'
      ? values
      : await database.getRecord('patient', values.patientId ?? order?.patientId ?? null);
  const patientName = patient?.lastName && `${patient.firstName} ${patient.lastName}`;
  return [patientName, order?.number ?? orderNumber].filter(Boolean).join(' · ') || (values.name ?? '');
}

async function loadItem(database, row, context) {
  const {id, recordType, recordId, mutation} = row;
  const record = await database.getRecord(recordType, recordId);
  const comparison = isSave(mutation) && record ? compareFields(mutation.payload, record, context) : null;
  return {
    id,
    recordType,
    recordId,
    mutation,
    savedAt: record?.updatedAt ?? null,
    savedStatus: recordType === 'order' ? (record?.status ?? null) : null,
    subject: await describeSubject(database, row, record),
    ownFields: comparison?.ownFields ?? describeFields(mutation.payload, context),
    savedFields: comparison && isConflict(row) ? comparison.savedFields : null,
    signaturePath: mutation.payload.proofOfDelivery?.signaturePath ?? null,
    fileName: row.fileName && !record ? row.fileName : null,
  };
}

/**
 * Reads a rejection with its dependents. Of several saves of one record it keeps the last, which contains the others.
 * @returns {Promise<{id: string, code: string, items: RejectedItem[]} | null>}
 */
export async function loadRejection(database, rejectionId, t) {
  const rows = await database.query(
    `SELECT rejected_changes.*, file_name FROM rejected_changes LEFT JOIN local_files USING (record_id)
     WHERE rejection_id = ? ORDER BY rejected_changes.rowid`,
    [rejectionId],
  );
  if (rows.length === 0) {
    return null;
  }
  const latestRows = new Map(rows.map((row) => [isSave(row.mutation) ? row.recordId : row.id, row]));
  const context = {t, recordsById: await readNamedRecords(database)};
  const items = await Promise.all([...latestRows.values()].map((row) => loadItem(database, row, context)));
  return {id: rejectionId, code: rows[0].code, items};
}

/** Returns the text that Copy puts on the clipboard. A single field is copied without its label, ready to paste. */
export function formatRejectionText({items}) {
  const fields = items.flatMap((item) => item.ownFields);
  return fields.length === 1 ? fields[0].text : fields.map(({label, text}) => `${label}: ${text}`).join('\n');
}
