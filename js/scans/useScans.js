import {useSqlQuery} from '../storage/queryHooks';
import {useUploads} from '../sync/fileHooks';

const NO_SCANS = [];

function useScansWhere(condition, params) {
  const query = useSqlQuery({
    types: ['scan'],
    sql: `SELECT data, is_pending FROM scans WHERE ${condition} ORDER BY captured_at, id`,
    params,
  });
  const records = query.data ?? NO_SCANS;
  const uploads = useUploads(records);
  return {scans: records.map((scan, index) => ({...scan, upload: uploads[index]})), isLoading: query.isPending};
}

/** Returns an evaluation's scans, oldest first. Each has `upload`, as `useUpload` returns it. */
export function useEvaluationScans(evaluationId) {
  return useScansWhere('evaluation_id = ?', [evaluationId ?? null]);
}

/** Like `useEvaluationScans`. An id with no record is left out. */
export function useScansById(scanIds) {
  return useScansWhere('id IN (SELECT value FROM json_each(?))', [JSON.stringify(scanIds)]);
}
