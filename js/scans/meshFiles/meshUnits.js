/** The units that scanners and modeling programs write, most common first. No mesh format records its unit. */
export const MILLIMETERS_PER_UNIT = {mm: 1, cm: 10, m: 1000, in: 25.4, dm: 100};

/** Longest side of a scan of each body region, in millimeters, from a small child to a large adult. */
const SIZE_RANGES_MM = {
  foot: [80, 450],
  lowerLeg: [130, 800],
  wholeLeg: [250, 1300],
  knee: [120, 900],
  hand: [70, 600],
  torso: [200, 1200],
  head: [110, 400],
  transtibial: [80, 650],
  transfemoral: [120, 750],
  transradial: [70, 550],
};

/** Returns whether a mesh whose box has `size`, in `unit`, could be a scan of `bodyRegion`. */
export function isPlausibleSize(size, unit, bodyRegion) {
  const [minimumMm, maximumMm] = SIZE_RANGES_MM[bodyRegion];
  const longestSideMm = Math.max(...size) * MILLIMETERS_PER_UNIT[unit];
  return longestSideMm >= minimumMm && longestSideMm <= maximumMm;
}

/** Returns the most common unit that gives a plausible size or, failing that, the one that comes nearest. */
export function inferUnit(size, bodyRegion) {
  const units = Object.keys(MILLIMETERS_PER_UNIT);
  const [minimumMm, maximumMm] = SIZE_RANGES_MM[bodyRegion];
  const computeDeviation = (unit) =>
    Math.abs(Math.log((Math.max(...size) * MILLIMETERS_PER_UNIT[unit]) / Math.sqrt(minimumMm * maximumMm)));
  return (
    units.find((unit) => isPlausibleSize(size, unit, bodyRegion)) ??
    units.reduce((nearest, unit) => (computeDeviation(unit) < computeDeviation(nearest) ? unit : nearest))
  );
}
