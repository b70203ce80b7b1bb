import range from 'lodash/range';

// These three values match the fusion core's kSectorCount, kMinimumDepth and kMaximumAimDepth.
const SECTOR_COUNT = 24;
const MIN_DISTANCE_MM = 300;
const MAX_DISTANCE_MM = 600;

/** The side of the limb that faces each quarter of the orbit, for a scan that starts at the front and moves right. */
const ASPECTS_BY_SIDE = {
  right: ['front', 'medial', 'back', 'lateral'],
  left: ['front', 'lateral', 'back', 'medial'],
};
const UNPAIRED_ASPECTS = ['front', 'patientLeft', 'back', 'patientRight'];

/** Returns one boolean for each sector. */
export function listCoveredSectors(coverageMask) {
  return range(SECTOR_COUNT).map((sector) => Boolean((coverageMask >> sector) & 1));
}

export function getCoveragePercent(coverageMask) {
  return Math.round((100 * listCoveredSectors(coverageMask).filter(Boolean).length) / SECTOR_COUNT);
}

/** @returns {'tooClose' | 'good' | 'tooFar' | null} null when there is no measurement. */
export function classifyDistance(distanceMm) {
  if (distanceMm === 0) {
    return null;
  }
  if (distanceMm < MIN_DISTANCE_MM) {
    return 'tooClose';
  }
  return distanceMm > MAX_DISTANCE_MM ? 'tooFar' : 'good';
}

/** Returns the hint toward the nearest uncovered sector other than the camera's own. */
function getCoverageHint({coverageMask, cameraSector}, side) {
  const coveredSectors = listCoveredSectors(coverageMask);
  const getSector = (offset) => (cameraSector + offset + SECTOR_COUNT) % SECTOR_COUNT;
  const offset = range(1, SECTOR_COUNT / 2 + 1)
    .flatMap((distance) => [distance, -distance])
    .find((candidate) => !coveredSectors[getSector(candidate)]);
  if (offset === undefined) {
    return {name: coveredSectors[cameraSector] ? 'complete' : 'holdStill'};
  }
  const aspects = ASPECTS_BY_SIDE[side] ?? UNPAIRED_ASPECTS;
  const quarter = Math.round((getSector(offset) * aspects.length) / SECTOR_COUNT) % aspects.length;
  return {name: offset > 0 ? 'moveRight' : 'moveLeft', aspect: aspects[quarter]};
}

/**
 * Returns the most urgent instruction for a running scan.
 * @returns {{name: string, aspect?: string}}
 */
export function getScanHint(progress, side) {
  const distanceClass = classifyDistance(progress.distanceMm);
  if (!progress.isTracking) {
    return {name: 'initializing'};
  }
  if (distanceClass === 'tooClose') {
    return {name: 'moveBack'};
  }
  if (progress.isMovingTooFast) {
    return {name: 'slowDown'};
  }
  if (distanceClass !== 'good' && getCoveragePercent(progress.coverageMask) < 100) {
    return {name: 'moveCloser'};
  }
  return progress.coverageMask === 0 ? {name: 'holdStill'} : getCoverageHint(progress, side);
}
