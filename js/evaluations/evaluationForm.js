import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import {hasSides} from '../catalog/bodyRegions';
import {parseDecimal} from '../utilities/numbers';
import {parseEntry, toEntry, toMeasurements} from './measurements/measurementEntries';
import {createMeasurementGroups, getFieldId, listMeasurementFields} from './measurements/measurementGroups';
import {findMeasurement, findMeasurementProblems} from './measurements/measurementRules';

export const STEPS = ['patient', 'diagnosis', 'measurements', 'scan', 'notes'];
export const MAX_WEIGHT_KG = 700;

const FIELD_NAMES_BY_STEP = {
  patient: ['weightText', 'activityLevel'],
  diagnosis: ['diagnoses', 'side', 'catalogItemIds', 'level'],
  measurements: ['entries'],
  scan: [],
  notes: ['notes'],
};

const BLANK_EVALUATION = {
  status: 'draft',
  side: null,
  level: '',
  diagnoses: [],
  catalogItemIds: [],
  weightKg: null,
  activityLevel: null,
  notes: '',
  measurements: [],
};

/** Returns the catalog items that catalogItemIds names, in that order. */
export function findDevices(catalogItems, catalogItemIds) {
  return catalogItemIds.flatMap((id) => catalogItems.find((item) => item.id === id) ?? []);
}

/** Returns false when every device is for a midline region, which makes the evaluation's side 'na'. */
export function needsSide(devices) {
  return devices.length === 0 || devices.some((device) => hasSides(device.bodyRegion));
}

/** A side of 'na' stops being valid when an admin moves a device to a limb. */
function isSideMissing(side, devices) {
  return side === null || (side === 'na' && needsSide(devices));
}

/** Returns the step at which to resume a draft: the first one that lacks something. */
export function getResumeStep({side, measurements}, devices) {
  if (devices.length === 0 || isSideMissing(side, devices)) {
    return 'diagnosis';
  }
  return devices.some((device) => findMeasurementProblems(device, side, measurements).length > 0)
    ? 'measurements'
    : 'notes';
}

/** @param {object | null} evaluation Null gives the values of a new evaluation. */
export function toFormValues(evaluation) {
  const {side, level, diagnoses, catalogItemIds, weightKg, activityLevel, notes, measurements} =
    evaluation ?? BLANK_EVALUATION;
  return {
    side,
    level,
    diagnoses,
    catalogItemIds,
    weightText: String(weightKg ?? ''),
    activityLevel,
    notes,
    entries: measurements.map(toEntry),
  };
}

export function getDraftKey(evaluationId, patientId) {
  return evaluationId ? `evaluation:${evaluationId}` : `evaluation:new:${patientId}`;
}

/** Returns the first step on which a stored form draft differs from its base, or undefined. */
export function findUnsavedStep({values, base}) {
  const savedValues = toFormValues(base);
  return STEPS.find((step) => FIELD_NAMES_BY_STEP[step].some((name) => !isEqual(values[name], savedValues[name])));
}

function parseWeight(weightText) {
  const {value, error} = parseDecimal(weightText);
  return value !== null && (value <= 0 || value > MAX_WEIGHT_KG)
    ? {value: null, error: 'weightOutOfBounds'}
    : {value, error};
}

/**
 * Returns the editable fields that a save would store. Text that is not a valid number keeps the value of `base`.
 * The status is complete when `base` is or when isCompleting, provided that a side and a device are chosen.
 */
export function toEvaluationFields(values, base, {isCompleting = false} = {}) {
  const saved = base ?? BLANK_EVALUATION;
  const weight = parseWeight(values.weightText);
  const canComplete = values.side !== null && values.catalogItemIds.length > 0;
  return {
    ...pick(values, ['side', 'level', 'diagnoses', 'catalogItemIds', 'activityLevel', 'notes']),
    status: canComplete && (isCompleting || saved.status === 'complete') ? 'complete' : 'draft',
    weightKg: weight.error ? saved.weightKg : weight.value,
    measurements: toMeasurements(values.entries, saved.measurements),
  };
}

export function differsFromBase(fields, base) {
  return !isEqual(fields, pick(base ?? BLANK_EVALUATION, Object.keys(fields)));
}

/**
 * Returns what keeps the user on each step, as {step: {fieldId: key under `evaluations:feedback`}}. Missing
 * measurements are not errors here: they block only an order's submission.
 */
export function findStepErrors(values, devices) {
  const weightError = parseWeight(values.weightText).error;
  const measurementErrors = listMeasurementFields(createMeasurementGroups(devices, values.side))
    .map((field) => [getFieldId(field), parseEntry(findMeasurement(values.entries, field.key, field.side)).error])
    .filter(([, error]) => error !== null);

  return {
    patient: weightError ? {weightText: weightError} : {},
    diagnosis: {
      ...(isSideMissing(values.side, devices) && {side: 'sideRequired'}),
      ...(devices.length === 0 && {catalogItemIds: 'deviceRequired'}),
    },
    measurements: Object.fromEntries(measurementErrors),
    scan: {},
    notes: {},
  };
}
