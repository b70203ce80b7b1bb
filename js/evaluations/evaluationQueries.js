import {useRecord, useSqlQuery} from '../storage/queryHooks';

export function useEvaluation(evaluationId) {
  return useRecord('evaluation', evaluationId);
}

/** Reads a patient's evaluations, newest first. Each has `hasScan`. */
export function usePatientEvaluations(patientId) {
  return useSqlQuery({
    types: ['evaluation', 'scan'],
    sql: `SELECT data, is_pending, EXISTS (SELECT 1 FROM scans WHERE evaluation_id = evaluations.id) AS has_scan
          FROM evaluations WHERE patient_id = ? ORDER BY created_at DESC`,
    params: [patientId],
  });
}

/** Reads the orders made from an evaluation, oldest first. */
export function useEvaluationOrders(evaluationId) {
  return useSqlQuery({
    types: ['order'],
    sql: 'SELECT data, is_pending FROM orders WHERE evaluation_id = ? ORDER BY created_at',
    params: [evaluationId ?? null],
  });
}
