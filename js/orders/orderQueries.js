import mapValues from 'lodash/mapValues';
import {useCatalogItems} from '../catalog/catalogQueries';
import {usePatientEvaluations} from '../evaluations/evaluationQueries';
import {useSqlQuery} from '../storage/queryHooks';

/** The record types that ORDER_ROWS_SQL reads. */
export const ORDER_ROW_TYPES = ['order', 'patient', 'catalogItem'];

/** The frozen device name of a submitted order, else the catalog's. Needs `orders o` and `catalog_items c`. */
export const DEVICE_NAME_SQL =
  "COALESCE(json_extract(o.data, '$.snapshot.deviceName'), json_extract(c.data, '$.name'))";

/** Selects orders with `patient` (null in a lab) and `deviceName`, without the drafts of deleted patients. */
export const ORDER_ROWS_SQL = `
  SELECT o.data, o.is_pending, p.data AS patient_data, ${DEVICE_NAME_SQL} AS device_name
  FROM orders o
  LEFT JOIN patients p ON p.id = o.patient_id
  LEFT JOIN catalog_items c ON c.id = o.catalog_item_id
  WHERE p.deleted_at IS NULL`;

/** The result's data is the order with `patient` and `deviceName`, or null when it is not on this device. */
export function useOrder(orderId) {
  return useSqlQuery({
    types: ORDER_ROW_TYPES,
    sql: `${ORDER_ROWS_SQL} AND o.id = ?`,
    params: [orderId ?? null],
    select: (rows) => rows[0] ?? null,
  });
}

export function usePatientOrders(patientId) {
  return useSqlQuery({
    types: ORDER_ROW_TYPES,
    sql: `${ORDER_ROWS_SQL} AND o.patient_id = ? ORDER BY o.created_at DESC`,
    params: [patientId],
  });
}

/** Returns the order's events and comments, oldest first. A comment has `isComment`. */
export function useOrderTimeline(orderId) {
  return useSqlQuery({
    types: ['orderEvent', 'comment'],
    sql: `SELECT data, is_pending, at, 0 AS is_comment FROM order_events WHERE order_id = ?
          UNION ALL SELECT data, is_pending, at, 1 FROM comments WHERE order_id = ?
          ORDER BY at`,
    params: [orderId, orderId],
  });
}

/** The result's data is the scheduled delivery, else the one that ended last, else null. */
export function useLatestDelivery(orderId) {
  return useSqlQuery({
    types: ['delivery'],
    sql: `SELECT data, is_pending FROM deliveries WHERE order_id = ? AND state <> 'cancelled'
          ORDER BY state = 'scheduled' DESC, state = 'delivered' DESC, json_extract(data, '$.completedAt') DESC LIMIT 1`,
    params: [orderId],
    select: (rows) => rows[0] ?? null,
  });
}

export function useOrderAttachments(orderId) {
  return useSqlQuery({
    types: ['attachment'],
    sql: 'SELECT data, is_pending FROM attachments WHERE order_id = ? ORDER BY created_at',
    params: [orderId ?? null],
  });
}

/**
 * Selects everyone who can fabricate for the practice: linked labs, then its own fabricators.
 * A row is {id, name, kind: 'lab' | 'workshop' | 'external', isAvailable}.
 */
export const FABRICATOR_CHOICES_SQL = `
  SELECT lab_clinic_id AS id, json_extract(data, '$.labName') AS name, 'lab' AS kind,
         max(unlinked_at IS NULL) AS is_available
  FROM lab_links GROUP BY lab_clinic_id
  UNION ALL
  SELECT id, json_extract(data, '$.name'), json_extract(data, '$.kind'), archived_at IS NULL FROM fabricators`;

function useFabricatorChoices() {
  return useSqlQuery({types: ['labLink', 'fabricator'], sql: FABRICATOR_CHOICES_SQL});
}

/** Returns the scans of all the patient's evaluations, oldest first. */
function usePatientScans(patientId) {
  return useSqlQuery({
    types: ['scan', 'evaluation'],
    sql: `SELECT s.data FROM evaluations e JOIN scans s ON s.evaluation_id = e.id
          WHERE e.patient_id = ? ORDER BY s.captured_at`,
    params: [patientId ?? null],
  });
}

/**
 * Returns the practice's records that a draft refers to or can choose from. The result's data is
 * {catalogItems, evaluations, scans, fabricators}.
 */
export function useOrderReferences(patientId) {
  const queries = {
    catalogItems: useCatalogItems(),
    evaluations: usePatientEvaluations(patientId),
    scans: usePatientScans(patientId),
    fabricators: useFabricatorChoices(),
  };
  const results = Object.values(queries);
  const isLoaded = results.every((query) => query.isSuccess);
  const isError = results.some((query) => query.isError);
  return {
    data: isLoaded ? mapValues(queries, 'data') : undefined,
    isPending: !isLoaded && !isError,
    isError,
    refetch: () => results.forEach((query) => query.refetch()),
  };
}

/** Returns the entries of useOrderReferences that the ids of an order, or of its form, name. */
export function resolveOrderReferences({catalogItemId, evaluationId, labClinicId, fabricatorId}, references) {
  return {
    catalogItem: references.catalogItems.find(({id}) => id === catalogItemId),
    evaluation: references.evaluations.find(({id}) => id === evaluationId),
    fabricator: references.fabricators.find(({id}) => id === (labClinicId ?? fabricatorId)),
  };
}
