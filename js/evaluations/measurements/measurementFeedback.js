import {formatMeasurement, fromMillimeters, MAX_MEASUREMENT_MM} from '../../catalog/measurementUnits';
import {parseEntry} from './measurementEntries';
import {isUsualValue} from './measurementRules';

/**
 * Returns the most important thing to say about one measurement input, or null.
 * @returns {{tone: 'error' | 'warning' | 'secondaryText', key: string, values?: object} | null} `key` is under
 *   `evaluations:feedback`, and `values` are its interpolation values.
 */
export function getMeasurementFeedback({definition, entry, unit, isNeededToSubmit}) {
  const {valueMm, error} = parseEntry(entry);
  if (error) {
    return {tone: 'error', key: error, values: {max: formatMeasurement(MAX_MEASUREMENT_MM, unit)}};
  }
  if (valueMm === null) {
    return isNeededToSubmit ? {tone: 'error', key: 'neededToSubmit'} : null;
  }
  if (!isUsualValue(definition, valueMm)) {
    const values = {min: fromMillimeters(definition.minMm, unit), max: formatMeasurement(definition.maxMm, unit)};
    return {tone: 'warning', key: 'unusual', values};
  }
  return entry.source === 'scan' ? {tone: 'secondaryText', key: 'fromScan'} : null;
}
