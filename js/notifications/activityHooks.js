import {useSession} from '../account/session/sessionHooks';
import {usePagedQuery, useSqlQuery} from '../storage/queryHooks';
import {usePreference} from '../storage/usePreference';

const ACTIVITY_TYPES = ['orderEvent', 'comment', 'order'];

// CROSS JOIN makes SQLite read each table in the order of its `at` index, so a page needs no sort.
const ACTIVITY_SQL = `
  SELECT 'orderEvent' AS type, e.at AS at, e.data AS data, o.data AS order_data
  FROM order_events e CROSS JOIN orders o ON o.id = e.order_id
  WHERE e.actor_id IS NOT ?
  UNION ALL
  SELECT 'comment', c.at, c.data, o.data
  FROM comments c CROSS JOIN orders o ON o.id = c.order_id
  WHERE c.author_id IS NOT ?
  ORDER BY at DESC`;

function useActivityParams() {
  const memberId = useSession().member?.id ?? null;
  return [memberId, memberId];
}

/** Other people's stage changes and comments, newest first. Each has `type` and its `order`. */
export function useActivities() {
  return usePagedQuery({types: ACTIVITY_TYPES, sql: ACTIVITY_SQL, params: useActivityParams()});
}

/** Returns [lastReadAt, setLastReadAt]: the server's time of the newest activity that this device has shown. */
export function useLastReadAt() {
  return usePreference('notificationsLastReadAt', '');
}

export function useHasUnreadActivity() {
  const [lastReadAt] = useLastReadAt();
  const {data: activities = []} = useSqlQuery({
    types: ACTIVITY_TYPES,
    sql: `${ACTIVITY_SQL} LIMIT 1`,
    params: useActivityParams(),
  });
  return activities.some(({at}) => at > lastReadAt);
}
