import {z} from 'zod';

import {parseDecimal} from '../../utilities/numbers';
import {MAX_MEASUREMENT_MM} from '../measurementUnits';

const MAX_LEAD_TIME_DAYS = 365;
export const CHOICE_TYPES = ['choice', 'color'];

const requiredText = (message) => z.string().trim().min(1, message);

/** Parses typed text to a number, or to null when it is blank. */
const optionalNumber = z
  .string()
  .refine((text) => parseDecimal(text).error === null, 'catalog:errors.number')
  .transform((text) => parseDecimal(text).value);

const millimeters = optionalNumber.refine(
  (value) => value !== null && value >= 0 && value <= MAX_MEASUREMENT_MM,
  'catalog:errors.millimeters',
);

function hasDuplicateBefore(texts, index) {
  return texts.slice(0, index).some((text) => text.trim().toLowerCase() === texts[index].trim().toLowerCase());
}

function uniqueText(requiredMessage, takenTexts, takenMessage) {
  return requiredText(requiredMessage).refine(
    (text) => !hasDuplicateBefore([...takenTexts, text], takenTexts.length),
    takenMessage,
  );
}

/** The lists pass through unchecked: each of their entries has passed its own schema. */
export function createDeviceSchema(takenNames) {
  return z.looseObject({
    name: uniqueText('catalog:errors.name', takenNames, 'catalog:errors.deviceNameTaken'),
    bodyRegion: requiredText('catalog:errors.bodyRegion'),
    leadTimeDays: optionalNumber.refine(
      (value) => Number.isInteger(value) && value >= 0 && value <= MAX_LEAD_TIME_DAYS,
      'catalog:errors.leadTime',
    ),
  });
}

export function createMeasurementSchema(takenLabels) {
  return z
    .looseObject({
      label: uniqueText('catalog:errors.name', takenLabels, 'catalog:errors.nameTaken'),
      hint: z.string().trim(),
      minMm: millimeters,
      maxMm: millimeters,
    })
    .refine(({minMm, maxMm}) => minMm < maxMm, {path: ['maxMm'], error: 'catalog:errors.range'});
}

export function createBillingCodeSchema(takenCodes) {
  return z.object({
    code: uniqueText('catalog:errors.code', takenCodes, 'catalog:errors.codeTaken').toUpperCase(),
    description: requiredText('catalog:errors.description'),
    isDefault: z.boolean(),
  });
}

function listChoiceIssues({choices}) {
  const labels = choices.map(({label}) => label);
  return labels.flatMap((label, index) => {
    const path = ['choices', index, 'label'];
    if (label.trim() === '') {
      return {path, message: 'catalog:errors.choiceName'};
    }
    return hasDuplicateBefore(labels, index) ? {path, message: 'catalog:errors.choiceTaken'} : [];
  });
}

function listNumberIssues(values) {
  const invalidNames = ['min', 'max', 'defaultNumber'].filter((name) => parseDecimal(values[name]).error);
  if (invalidNames.length > 0) {
    return invalidNames.map((name) => ({path: [name], message: 'catalog:errors.number'}));
  }
  const min = parseDecimal(values.min).value ?? -Infinity;
  const max = parseDecimal(values.max).value ?? Infinity;
  const defaultNumber = parseDecimal(values.defaultNumber).value;
  if (min >= max) {
    return [{path: ['max'], message: 'catalog:errors.range'}];
  }
  const isDefaultOutOfRange = defaultNumber !== null && (defaultNumber < min || defaultNumber > max);
  return isDefaultOutOfRange ? [{path: ['defaultNumber'], message: 'catalog:errors.defaultOutOfRange'}] : [];
}

/** Checks only the fields that the chosen type shows, so text left in another type's fields cannot block a save. */
export function createOptionSchema(takenLabels) {
  return z
    .looseObject({label: uniqueText('catalog:errors.name', takenLabels, 'catalog:errors.nameTaken')})
    .superRefine((values, context) => {
      const issues = [
        ...(CHOICE_TYPES.includes(values.type) ? listChoiceIssues(values) : []),
        ...(values.type === 'number' ? listNumberIssues(values) : []),
      ];
      issues.forEach((issue) => context.addIssue({code: 'custom', ...issue}));
    });
}
