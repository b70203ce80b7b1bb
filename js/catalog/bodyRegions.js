const REGION_ICONS = {
  foot: 'foot-print',
  lowerLeg: 'shoe-print',
  wholeLeg: 'walk',
  knee: 'hiking',
  hand: 'hand-back-right-outline',
  torso: 'human',
  head: 'baby-face-outline',
  transtibial: 'run',
  transfemoral: 'human-cane',
  transradial: 'arm-flex-outline',
};
const MIDLINE_REGIONS = ['torso', 'head'];

export const BODY_REGIONS = Object.keys(REGION_ICONS);

export function getBodyRegionIcon(bodyRegion) {
  return REGION_ICONS[bodyRegion];
}

export function hasSides(bodyRegion) {
  return !MIDLINE_REGIONS.includes(bodyRegion);
}

/**
 * Returns the sides on which a body region is measured: ['na'] for a midline region, both sides for 'bilateral',
 * and none for a limb whose side is null or 'na'.
 */
export function listMeasurementSides(bodyRegion, side) {
  if (!hasSides(bodyRegion)) {
    return ['na'];
  }
  if (side === 'bilateral') {
    return ['left', 'right'];
  }
  return side === 'left' || side === 'right' ? [side] : [];
}

/** Returns the sides that an order can have for an evaluation's side. The first one is the default. */
export function listOrderSides(bodyRegion, evaluationSide) {
  const sides = listMeasurementSides(bodyRegion, evaluationSide);
  return sides.length > 1 ? ['bilateral', ...sides] : sides;
}
