const COARSE_VOXEL_SIZE_MM = 3;
const FINE_VOXEL_SIZE_MM = 2;
const FINE_BODY_SEGMENTS = ['foot', 'hand', 'transradial'];
const MAX_CHILD_AGE_YEARS = 12;

/** The vertical cylinder around the aimed point inside which depth is fused. */
const REGIONS = {
  foot: {regionRadiusMm: 250, regionHalfHeightMm: 200},
  lowerLeg: {regionRadiusMm: 250, regionHalfHeightMm: 350},
  wholeLeg: {regionRadiusMm: 280, regionHalfHeightMm: 600},
  knee: {regionRadiusMm: 180, regionHalfHeightMm: 300},
  hand: {regionRadiusMm: 160, regionHalfHeightMm: 250},
  torso: {regionRadiusMm: 350, regionHalfHeightMm: 400},
  transtibial: {regionRadiusMm: 180, regionHalfHeightMm: 300},
  transfemoral: {regionRadiusMm: 200, regionHalfHeightMm: 280},
  transradial: {regionRadiusMm: 140, regionHalfHeightMm: 220},
};

/** False for the head: a cranial orthosis needs more accuracy than a phone's LiDAR has. */
export function canCaptureSegment(bodySegment) {
  return bodySegment in REGIONS;
}

/** Returns the argument of scanner.start. `ageYears` is null when unknown. */
export function getScanSettings({bodySegment, ageYears}) {
  const isChild = ageYears !== null && ageYears <= MAX_CHILD_AGE_YEARS;
  const isFine = isChild || FINE_BODY_SEGMENTS.includes(bodySegment);
  return {voxelSizeMm: isFine ? FINE_VOXEL_SIZE_MM : COARSE_VOXEL_SIZE_MM, ...REGIONS[bodySegment]};
}
