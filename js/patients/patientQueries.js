import {usePagedQuery, useRecord, useSqlQuery} from '../storage/queryHooks';
import {createContainsPatterns, normalizeSearchText} from '../utilities/text';

/** Returns the query for the patients whose name or MRN contains every word of searchText, by last name. */
export function createPatientListQuery(searchText) {
  const patterns = createContainsPatterns(searchText);
  const conditions = ['deleted_at IS NULL', ...patterns.map(() => "search_text LIKE ? ESCAPE '\\'")];
  return {
    types: ['patient'],
    sql: `SELECT data, is_pending, sort_key FROM patients WHERE ${conditions.join(' AND ')} ORDER BY sort_key`,
    params: patterns,
  };
}

export function usePatientList(searchText) {
  return usePagedQuery(createPatientListQuery(searchText));
}

/** The result's data is null for an unknown or deleted patient. */
export function usePatient(patientId) {
  const query = useRecord('patient', patientId);
  return query.data?.deletedAt ? {...query, data: null} : query;
}

export function useDeletedPatients() {
  return useSqlQuery({
    types: ['patient'],
    sql: 'SELECT data, is_pending FROM patients WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC',
  });
}

/** Returns the other patients with the same name and date of birth, or with the same MRN. */
export function queryDuplicatePatients(database, {firstName, lastName, dob, mrn}, patientId = '') {
  return database.query(
    `SELECT data FROM patients
     WHERE id IN (SELECT id FROM patients WHERE dob = ? AND sort_key = ?
                  UNION SELECT id FROM patients WHERE mrn = ? AND mrn <> '')
       AND id <> ? AND deleted_at IS NULL`,
    [dob, normalizeSearchText(`${lastName} ${firstName}`), normalizeSearchText(mrn), patientId],
  );
}

export async function hasNonDraftOrders(database, patientId) {
  const rows = await database.query("SELECT id FROM orders WHERE patient_id = ? AND status <> 'draft' LIMIT 1", [
    patientId,
  ]);
  return rows.length > 0;
}
