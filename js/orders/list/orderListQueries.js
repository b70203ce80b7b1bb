import {createContainsPatterns} from '../../utilities/text';
import {ORDER_ROWS_SQL, ORDER_ROW_TYPES} from '../orderQueries';
import {AWAITING_FABRICATION_STATUSES} from '../orderRules';

const CLOSED_STATUSES = ['delivered', 'cancelled'];
const DUE_FIRST = 'o.due_sort_key, o.is_rush DESC';
const RECENT_FIRST = 'o.updated_at DESC';

const IS_LATE = `o.status IN ('${AWAITING_FABRICATION_STATUSES.join("', '")}') AND o.due_sort_key < ?`;
const HAS_REJECTED_CHANGE = 'o.id IN (SELECT order_id FROM rejected_changes WHERE order_id IS NOT NULL)';
const IS_BLOCKED_BY_UPLOAD = `o.status = 'draft' AND (
  EXISTS (SELECT 1 FROM json_each(o.data, '$.scanIds') j JOIN scans s ON s.id = j.value WHERE s.upload_state <> 'done')
  OR EXISTS (SELECT 1 FROM attachments a WHERE a.order_id = o.id AND a.upload_state <> 'done'))`;
const NEEDS_ATTENTION = `(o.status = ? OR (${IS_LATE}) OR ${HAS_REJECTED_CHANGE} OR (${IS_BLOCKED_BY_UPLOAD}))`;

function createQuery({condition, params, orderBy, practiceId}) {
  return {
    types: [...ORDER_ROW_TYPES, 'rejectedChange', 'scan', 'attachment'],
    sql: `${ORDER_ROWS_SQL} AND ${condition} ${practiceId ? 'AND o.clinic_id = ?' : ''} ORDER BY ${orderBy}`,
    params: practiceId ? [...params, practiceId] : params,
  };
}

/** Returns the query for the orders in one status: open ones by due date, closed ones newest first. */
export function createStatusQuery({status, practiceId}) {
  const orderBy = CLOSED_STATUSES.includes(status) ? RECENT_FIRST : DUE_FIRST;
  return createQuery({condition: 'o.status = ?', params: [status], orderBy, practiceId});
}

/**
 * Returns the query for the open orders that are not on hold and do, or do not, need attention. A lab must act on a
 * submitted order, and a practice on a ready one.
 */
export function createOpenOrderQuery({needsAttention, isLab, today, practiceId}) {
  return createQuery({
    condition: `o.is_open = 1 AND o.status <> 'on_hold' AND ${needsAttention ? '' : 'NOT'} ${NEEDS_ATTENTION}`,
    params: [isLab ? 'submitted' : 'ready', today],
    orderBy: DUE_FIRST,
    practiceId,
  });
}

/** Returns the query for the orders, in any status, whose number or patient matches every word of searchText. */
export function createSearchQuery(searchText) {
  const patterns = createContainsPatterns(searchText);
  const matchesTerm = `(o.search_text LIKE ? ESCAPE '\\'
    OR o.patient_id IN (SELECT id FROM patients WHERE deleted_at IS NULL AND search_text LIKE ? ESCAPE '\\'))`;
  return createQuery({
    condition: ['1', ...patterns.map(() => matchesTerm)].join(' AND '),
    params: patterns.flatMap((pattern) => [pattern, pattern]),
    orderBy: RECENT_FIRST,
  });
}

/** Returns the query for the number of open orders in each status. Closed orders are not counted. */
export function createStatusCountQuery(practiceId) {
  return {
    types: ['order', 'patient'],
    sql: `SELECT status, count(*) AS order_count FROM orders
          WHERE is_open = 1 ${practiceId ? 'AND clinic_id = ?' : ''}
            AND (status <> 'draft' OR patient_id NOT IN (SELECT id FROM patients WHERE deleted_at IS NOT NULL))
          GROUP BY status`,
    params: practiceId ? [practiceId] : [],
  };
}

export const FIRST_ORDER_QUERY = {types: ORDER_ROW_TYPES, sql: `${ORDER_ROWS_SQL} LIMIT 1`};

/** Lists the practices that have sent orders to this lab. */
export const PRACTICES_QUERY = {
  types: ['order'],
  sql: `SELECT clinic_id AS id,
               (SELECT json_extract(data, '$.practice.name') FROM orders o
                WHERE o.clinic_id = c.clinic_id ORDER BY is_open DESC LIMIT 1) AS name
        FROM (SELECT DISTINCT clinic_id FROM orders) c ORDER BY name`,
};
