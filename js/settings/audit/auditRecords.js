import {formatPatientName} from '../../patients/patientText';

const MAX_RECORD_ID_COUNT = 100;

/** For each record type, either a function that returns its name or the parent record that names it. */
const NAME_SOURCES = {
  patient: {getName: formatPatientName},
  order: {getName: (order, t) => order.number ?? t('settings:audit.unnumberedOrder')},
  member: {getName: (member) => member.displayName},
  labLink: {getName: (labLink) => labLink.labName},
  catalogItem: {getName: (item) => item.name},
  preset: {getName: (preset) => preset.name},
  fabricator: {getName: (fabricator) => fabricator.name},
  evaluation: {parentType: 'patient', parentIdField: 'patientId'},
  scan: {parentType: 'evaluation', parentIdField: 'evaluationId'},
  delivery: {parentType: 'order', parentIdField: 'orderId'},
  comment: {parentType: 'order', parentIdField: 'orderId'},
  attachment: {parentType: 'order', parentIdField: 'orderId'},
};

async function queryRecordName(database, type, id, t) {
  const record = id && (await database.getRecord(type, id));
  if (!record) {
    return null;
  }
  const {getName, parentType, parentIdField} = NAME_SOURCES[type];
  return getName ? getName(record, t) : queryRecordName(database, parentType, record[parentIdField], t);
}

/** Names an event's record in words from the device's copy: "Scan · María Álvarez". Returns null if it has none. */
export async function queryRecordLabel(database, {recordType, recordId}, t) {
  if (!recordId || !NAME_SOURCES[recordType]) {
    return null;
  }
  const typeName = t(`settings:audit.recordTypes.${recordType}`);
  const name = await queryRecordName(database, recordType, recordId, t);
  if (name) {
    return `${typeName} · ${name}`;
  }
  // A lab holds a scan without its evaluation.
  return (await database.getRecord(recordType, recordId)) ? typeName : t('settings:audit.removedRecord', {typeName});
}

/** Returns the label of an order or a patient, and its id followed by the ids of the records that belong to it. */
export async function queryRecordScope(database, recordId, t) {
  const order = await database.getRecord('order', recordId);
  const rows = await database.query(
    `SELECT id FROM attachments WHERE order_id = ?1
     UNION ALL SELECT id FROM deliveries WHERE order_id = ?1
     UNION ALL SELECT id FROM evaluations WHERE patient_id = ?1
     UNION ALL SELECT id FROM orders WHERE patient_id = ?1
     UNION ALL SELECT id FROM scans WHERE evaluation_id IN (SELECT id FROM evaluations WHERE patient_id = ?1)
     UNION ALL SELECT id FROM comments WHERE order_id = ?1`,
    [recordId],
  );
  const recordIds = [
    recordId,
    ...(order?.scanIds ?? []),
    ...(order?.additionalScanIds ?? []),
    ...rows.map(({id}) => id),
  ];
  return {
    label: await queryRecordName(database, order ? 'order' : 'patient', recordId, t),
    recordIds: recordIds.slice(0, MAX_RECORD_ID_COUNT),
  };
}
