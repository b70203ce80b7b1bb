import uniqBy from 'lodash/uniqBy';

import {getFieldId} from './measurementGroups';

/** An evaluation keeps the values typed before its side was changed; those do not describe the evaluated limb. */
function listEvaluatedMeasurements({measurements, side}) {
  return measurements.filter((measurement) => side === 'bilateral' || [side, 'na'].includes(measurement.side));
}

/**
 * Returns the latest measurement for each key and side from the complete evaluations created before `createdAt`.
 * @param {object[]} evaluations One patient's evaluations, newest first.
 */
export function listPreviousMeasurements(evaluations, createdAt) {
  const earlierEvaluations = evaluations.filter((other) => other.status === 'complete' && other.createdAt < createdAt);
  return uniqBy(earlierEvaluations.flatMap(listEvaluatedMeasurements), getFieldId);
}
