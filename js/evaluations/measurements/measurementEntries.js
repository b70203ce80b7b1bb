import {fromMillimeters, isValidMeasurement, toMillimeters} from '../../catalog/measurementUnits';
import {parseDecimal} from '../../utilities/numbers';
import {findMeasurement, isUsualValue} from './measurementRules';

/**
 * A measurement while it is edited. It has the typed text in place of the value.
 * @typedef {{key: string, name: string, side: string, text: string, unit: 'mm' | 'cm', source: string}} Entry
 */

export function toEntry({key, name, side, value, unit, source}) {
  return {key, name, side, text: String(value), unit, source};
}

/** Returns entries with `entry` in place of the one that has its key and side, or appended. */
export function upsertEntry(entries, entry) {
  const existingEntry = findMeasurement(entries, entry.key, entry.side);
  return existingEntry ? entries.map((other) => (other === existingEntry ? entry : other)) : [...entries, entry];
}

/**
 * @param {Entry} [entry]
 * @returns {{value: number | null, valueMm: number | null, error: string | null}} All are null for a blank or absent
 *   entry. `error` is ambiguousNumber, invalidNumber or outOfBounds.
 */
export function parseEntry(entry) {
  const {value, error} = parseDecimal(entry?.text ?? '');
  if (value === null) {
    return {value: null, valueMm: null, error};
  }
  const valueMm = toMillimeters(value, entry.unit);
  return isValidMeasurement(valueMm)
    ? {value, valueMm, error: null}
    : {value: null, valueMm: null, error: 'outOfBounds'};
}

/** Returns an entry's text in displayUnit. Text that is not a number stays as typed. */
export function getEntryText(entry, displayUnit) {
  if (!entry) {
    return '';
  }
  const {value} = parseDecimal(entry.text);
  if (value === null || entry.unit === displayUnit) {
    return entry.text;
  }
  return String(fromMillimeters(toMillimeters(value, entry.unit), displayUnit));
}

/** Returns the other unit when the typed number is unusual in the entry's unit and usual in that one, or else null. */
export function suggestUnit(definition, entry) {
  const {value} = parseDecimal(entry?.text ?? '');
  if (value === null || isUsualValue(definition, toMillimeters(value, entry.unit))) {
    return null;
  }
  const otherUnit = entry.unit === 'mm' ? 'cm' : 'mm';
  return isUsualValue(definition, toMillimeters(value, otherUnit)) ? otherUnit : null;
}

/** Converts entries to measurements. A blank entry is dropped, and an invalid one keeps its saved measurement. */
export function toMeasurements(entries, savedMeasurements) {
  return entries.flatMap((entry) => {
    const {key, name, side, unit, source} = entry;
    const {value, error} = parseEntry(entry);
    if (error) {
      return findMeasurement(savedMeasurements, key, side) ?? [];
    }
    return value === null ? [] : {key, name, side, value, unit, source};
  });
}
