import partition from 'lodash/partition';

import {isValidMeasurement} from '../../catalog/measurementUnits';
import {parseEntry, toEntry} from './measurementEntries';
import {findMeasurement} from './measurementRules';

/**
 * Converts accepted scan values, [{key, side, valueMm}], to entries for the evaluation's fields.
 * @returns {{acceptedEntries: object[], conflicts: {scanEntry: object, scanMm: number, manualMm: number}[]}}
 *   A value conflicts when a different manual value exists for its key and side.
 */
export function compareScanValues(scanValues, entries, fields) {
  const comparisons = scanValues.flatMap(({key, side, valueMm}) => {
    const field = findMeasurement(fields, key, side);
    if (!field || !isValidMeasurement(valueMm)) {
      return [];
    }
    const entry = findMeasurement(entries, key, side);
    return {
      scanEntry: toEntry({key, name: field.definition.label, side, value: valueMm, unit: 'mm', source: 'scan'}),
      scanMm: valueMm,
      manualMm: entry?.source === 'manual' ? parseEntry(entry).valueMm : null,
    };
  });
  const [conflicts, accepted] = partition(
    comparisons,
    ({scanMm, manualMm}) => manualMm !== null && manualMm !== scanMm,
  );
  return {acceptedEntries: accepted.map(({scanEntry}) => scanEntry), conflicts};
}
