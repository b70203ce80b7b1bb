import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {describeOptions} from '../catalog/deviceOptions';
import {describeMeasurements} from '../evaluations/measurements/measurementRules';
import {getPatientInitials} from '../patients/patientText';
import {computeAgeMonths} from '../utilities/dates';

/**
 * Returns the specs of a draft in the form of the snapshot that the server freezes at submission. The device shows
 * them for a draft, and for a submission that is waiting to be sent.
 */
export function createOrderSnapshot({order, catalogItem, evaluation, patient, clinicianName, labName, now}) {
  const ageMonths = computeAgeMonths(patient.dob, now);
  return {
    deviceName: catalogItem.name,
    category: catalogItem.category,
    bodyRegion: catalogItem.bodyRegion,
    side: order.side,
    options: describeOptions(catalogItem, order.side, order.options),
    measurements: describeMeasurements(catalogItem, order.side, evaluation.measurements),
    diagnoses: evaluation.diagnoses,
    level: evaluation.level,
    activityLevel: evaluation.activityLevel,
    scanIds: order.scanIds,
    labInstructions: order.labInstructions,
    clinicianName,
    labName,
    patient: {
      initials: getPatientInitials(patient),
      ageYears: Math.floor(ageMonths / 12),
      ageMonths,
      sex: patient.sex,
      weightKg: evaluation.weightKg,
      materialAllergies: patient.materialAllergies,
    },
  };
}

/** Splits a snapshot's options into the rows that apply to both sides and the rows with a left and a right value. */
export function partitionOptionRows(options) {
  const [sharedOptions, sidedOptions] = partition(options, ({side}) => side === null);
  return {sharedRows: groupSpecsByKey(sharedOptions), sidedRows: groupSpecsByKey(sidedOptions)};
}

/**
 * Merges a snapshot's options or measurements into one row per key, for a table with left and right columns.
 * @returns {{key: string, label: string, entries: object[], left?: object, right?: object}[]}
 */
export function groupSpecsByKey(entries) {
  const entriesByKey = groupBy(entries, 'key');
  return [...new Set(entries.map(({key}) => key))].map((key) => ({
    key,
    label: entriesByKey[key][0].label,
    entries: entriesByKey[key],
    left: entriesByKey[key].find(({side}) => side === 'left'),
    right: entriesByKey[key].find(({side}) => side === 'right'),
  }));
}
