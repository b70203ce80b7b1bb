import round from 'lodash/round';

export const MEASUREMENT_UNITS = ['mm', 'cm'];
export const MAX_MEASUREMENT_MM = 2000;

const MILLIMETERS_PER_UNIT = {mm: 1, cm: 10};
// Removes binary floating-point error: 1.1 * 10 is 11.000000000000002.
const DECIMAL_PRECISION = 6;

export function toMillimeters(value, unit) {
  return round(value * MILLIMETERS_PER_UNIT[unit], DECIMAL_PRECISION);
}

export function fromMillimeters(valueMm, unit) {
  return round(valueMm / MILLIMETERS_PER_UNIT[unit], DECIMAL_PRECISION);
}

/** formatMeasurement(362) is "362 mm"; formatMeasurement(362, 'cm') is "36.2 cm". */
export function formatMeasurement(valueMm, unit = 'mm') {
  return `${fromMillimeters(valueMm, unit)} ${unit}`;
}

/** Returns whether a value is within the bounds that every submitted measurement must meet. */
export function isValidMeasurement(valueMm) {
  return valueMm > 0 && valueMm <= MAX_MEASUREMENT_MM;
}
