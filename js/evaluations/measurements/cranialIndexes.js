import round from 'lodash/round';

function computePercentage(numerator, denominator) {
  return round((numerator / denominator) * 100, 1);
}

/**
 * Returns the cephalic index (width / length) and the cranial vault asymmetry index (diagonal difference / longer
 * diagonal) as percentages. Each is null until its inputs exist.
 * @param {(key: string) => number | null} getValueMm
 */
export function computeCranialIndexes(getValueMm) {
  const [width, length, left, right] = ['headWidth', 'headLength', 'leftDiagonal', 'rightDiagonal'].map(getValueMm);
  return {
    cephalicIndex: width && length ? computePercentage(width, length) : null,
    asymmetryIndex: left && right ? computePercentage(Math.abs(left - right), Math.max(left, right)) : null,
  };
}
