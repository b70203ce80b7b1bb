import {usePreference} from '../storage/usePreference';

/**
 * A scan whose file is stored on the device but which the user has not accepted yet. It has no record, so it neither
 * uploads nor appears in an order.
 *
 * @typedef {object} ScanDraft
 * @property {string} id becomes the id of the record
 * @property {string} bodySegment
 * @property {string} side
 * @property {'lidar'|'import'} source
 * @property {string} sha256
 * @property {number} byteCount
 * @property {string} capturedAt
 * @property {Object<string, import('./measuring/placements').Placement>} placements
 */

/** Like useState for the one draft of a limb in an evaluation, or null. It survives a restart. */
export function useScanDraft({evaluationId, bodySegment, side}) {
  return usePreference(`scanDraft:${evaluationId}:${bodySegment}:${side}`, null);
}

/** Like useState for accepted `{key, side, valueMm}` values that the evaluation has not taken over yet, or null. */
export function useAcceptedValues(evaluationId) {
  return usePreference(`scanValues:${evaluationId}`, null);
}
