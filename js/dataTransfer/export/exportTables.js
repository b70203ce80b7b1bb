import {formatBillingCode} from '../../orders/billing/billingLines';
import {FABRICATOR_CHOICES_SQL, ORDER_ROWS_SQL} from '../../orders/orderQueries';
import {formatSidedLabel} from '../../orders/orderText';
import {IN_JSON_ARRAY} from '../../storage/statements';
import {toCalendarDate} from '../../utilities/dates';
import {formatCsvHeader, formatCsvRows} from '../csvText';
import {processInChunks} from '../processInChunks';

const CHUNK_SIZE = 1000;

/** The lines that the patient signed for are the ones to bill, since they can be corrected at delivery. */
function formatBillingCodes({billingCodes = [], delivery}) {
  const signedLines = delivery?.proofOfDelivery?.items ?? [];
  const lines = signedLines.length > 0 ? signedLines : billingCodes;
  return lines.map((line) => `${formatBillingCode(line)} x${line.quantity}`).join('; ');
}

function getPatientCells(patient, t) {
  const {firstName, lastName, dob, sex, mrn, phone, email, address, payer, materialAllergies, notes} = patient;
  return {
    firstName,
    lastName,
    dob,
    sex: t(`common:sex.${sex}`),
    mrn,
    phone,
    email,
    address,
    payer,
    materialAllergies,
    notes,
  };
}

function getOrderCells(order, t) {
  const {patient, snapshot} = order;
  return {
    orderNumber: order.number,
    status: t(`common:status.${order.status}`),
    firstName: patient?.firstName,
    lastName: patient?.lastName,
    dob: patient?.dob,
    mrn: patient?.mrn,
    payer: patient?.payer,
    device: order.deviceName,
    side: order.side === 'na' ? '' : t(`common:side.${order.side}`),
    options: snapshot?.options.map((option) => `${formatSidedLabel(option, t)}: ${option.text}`).join('; '),
    diagnoses: snapshot?.diagnoses.map(({code}) => code).join('; '),
    billingCodes: formatBillingCodes(order),
    clinician: snapshot?.clinicianName,
    fabricator: order.fabricatorName,
    rush: t(order.isRush ? 'common:yes' : 'common:no'),
    createdDate: toCalendarDate(order.createdAt),
    dueDate: order.dueDate,
    promisedDate: order.promisedDate,
    deliveredDate: order.delivery && toCalendarDate(order.delivery.completedAt),
    trackingNumber: order.trackingNumber,
  };
}

/**
 * idSql selects the ids in the file's order, and rowSql the records of a JSON array of ids. The keys that getCells
 * returns are the columns, and keys of `dataTransfer:fields`.
 */
export const EXPORT_TABLES = {
  patients: {
    idSql: 'SELECT id FROM patients WHERE deleted_at IS NULL ORDER BY sort_key',
    rowSql: `SELECT data FROM patients WHERE id ${IN_JSON_ARRAY} ORDER BY sort_key`,
    getCells: getPatientCells,
  },
  orders: {
    idSql: `SELECT o.id FROM orders o LEFT JOIN patients p ON p.id = o.patient_id
            WHERE p.deleted_at IS NULL ORDER BY o.created_at`,
    // The unary plus makes SQLite find a delivery through the order_id index, not the state index.
    rowSql: `SELECT r.*,
               (SELECT name FROM (${FABRICATOR_CHOICES_SQL})
                WHERE id = coalesce(r.data ->> 'labClinicId', r.data ->> 'fabricatorId')) AS fabricator_name,
               (SELECT d.data FROM deliveries d
                WHERE d.order_id = o.id AND +d.state = 'delivered') AS delivery_data
             FROM (${ORDER_ROWS_SQL} AND o.id ${IN_JSON_ARRAY}) r JOIN orders o ON o.id = r.data ->> 'id'
             ORDER BY o.created_at`,
    getCells: getOrderCells,
  },
};

/** Resolves to the CSV text of every record of EXPORT_TABLES[tableName], reading a chunk at a time. */
export async function createExportCsv({database, tableName, t, onProgress}) {
  const {idSql, rowSql, getCells} = EXPORT_TABLES[tableName];
  const ids = (await database.query(idSql)).map(({id}) => id);
  const textChunks = [];
  await processInChunks(ids, {chunkSize: CHUNK_SIZE, onProgress}, async (idChunk) => {
    const rows = (await database.query(rowSql, [JSON.stringify(idChunk)])).map((record) => getCells(record, t));
    if (textChunks.length === 0 && rows.length > 0) {
      textChunks.push(formatCsvHeader(Object.keys(rows[0]).map((field) => t(`dataTransfer:fields.${field}`))));
    }
    textChunks.push(formatCsvRows(rows.map(Object.values)));
  });
  return textChunks.join('');
}
