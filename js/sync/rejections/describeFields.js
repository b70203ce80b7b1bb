import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import {formatDate, formatTime} from '../../utilities/dates';

/**
 * @typedef {{key: string, label: string, text: string}} FieldDescription
 * @typedef {{t: Function, recordsById: Map<string, object>}} Context recordsById holds devices, labs and fabricators.
 */

const formatText = (value) => String(value);
const formatKeyword = (value) => upperFirst(lowerCase(value));
const formatFlag = (value, {t}) => t(value ? 'common:yes' : 'common:no');
const formatName = (id, {recordsById}) => recordsById.get(id)?.name ?? '';
const formatLines = (formatItem) => (items, context) => items.map((item) => formatItem(item, context)).join('\n');
const formatLabels = formatLines(({label}) => label);

/** The fields that a user writes, in display order. Other fields, such as ids and checksums, are never shown. */
const FORMATTERS = {
  firstName: formatText,
  lastName: formatText,
  name: formatText,
  dob: formatDate,
  sex: (sex, {t}) => t(`common:sex.${sex}`),
  mrn: formatText,
  phone: formatText,
  email: formatText,
  emailOptIn: formatFlag,
  scheduledAt: (instant) => `${formatDate(instant)}, ${formatTime(instant)}`,
  locationType: formatKeyword,
  address: formatText,
  recipient: formatText,
  payer: formatText,
  materialAllergies: formatText,
  catalogItemId: formatName,
  catalogItemIds: formatLines(formatName),
  category: formatKeyword,
  bodyRegion: formatKeyword,
  bodySegment: formatKeyword,
  side: (side, {t}) => t(`common:side.${side}`),
  level: formatKeyword,
  diagnoses: formatLines(({code, label}) => `${code} ${label}`),
  weightKg: (weightKg, {t}) => t('values.kilograms', {weightKg}),
  activityLevel: formatText,
  leadTimeDays: (count, {t}) => t('values.days', {count}),
  measurementTemplate: formatLabels,
  optionalMeasurements: formatLabels,
  labClinicId: formatName,
  fabricatorId: formatName,
  dueDate: formatDate,
  isRush: formatFlag,
  scanIds: (ids) => (ids.length > 0 ? String(ids.length) : ''),
  billingCodes: formatLines(({code, quantity}) => (quantity > 1 ? `${code} × ${quantity}` : code)),
  promisedDate: formatDate,
  carrier: formatText,
  trackingNumber: formatText,
  problem: formatKeyword,
  proofOfDelivery: ({signerName}) => signerName,
  labInstructions: formatText,
  remakeReason: formatText,
  reason: formatText,
  failReason: formatText,
  fittingNote: formatText,
  note: formatText,
  notes: formatText,
  body: formatText,
};

function appendSide(label, side, t) {
  return side === 'na' ? label : t('values.labelWithSide', {label, side: t(`common:side.${side}`)});
}

function describeMeasurements({measurements = []}, {t}) {
  return measurements.map(({key, name, side, value, unit}) => ({
    key: `measurements.${key}.${side}`,
    label: appendSide(name, side, t),
    text: `${value} ${unit}`,
  }));
}

function formatOptionValue(option, value, context) {
  if (option.type === 'toggle') {
    return formatFlag(value, context);
  }
  return option.choices.find((choice) => choice.value === value)?.label ?? `${value} ${option.unit}`.trim();
}

function describeOptions({options, catalogItemId}, context) {
  // A device's own options are a list of definitions. An order's and a preset's are values by key.
  if (Array.isArray(options)) {
    return options.map(({key, label, choices}) => ({
      key: `options.${key}`,
      label,
      text: choices.map((choice) => choice.label).join(', ') || label,
    }));
  }
  return (context.recordsById.get(catalogItemId)?.options ?? []).flatMap((option) => {
    const value = options?.[option.key] ?? null;
    const valuesBySide = typeof value === 'object' ? (value ?? {}) : {na: value};
    return Object.entries(valuesBySide).map(([side, sideValue]) => ({
      key: `options.${option.key}.${side}`,
      label: appendSide(option.label, side, context.t),
      text: sideValue === null ? '' : formatOptionValue(option, sideValue, context),
    }));
  });
}

/**
 * Describes the non-empty fields of a mutation's payload, or of a record, in the user's words.
 * @param {Context} context
 * @returns {FieldDescription[]}
 */
export function describeFields(values, context) {
  const fields = Object.entries(FORMATTERS).map(([key, format]) => ({
    key,
    label: context.t(`fields.${key}`),
    text: (values[key] ?? null) === null ? '' : format(values[key], context),
  }));
  return [...fields, ...describeMeasurements(values, context), ...describeOptions(values, context)].filter(
    ({text}) => text !== '',
  );
}

/**
 * Returns the fields in which a rejected save differs from the saved record.
 * @returns {{savedFields: FieldDescription[], ownFields: FieldDescription[]}} The same keys on both sides.
 */
export function compareFields(payload, record, context) {
  const savedValues = Object.fromEntries(Object.keys(payload).map((key) => [key, record[key]]));
  const [savedByKey, ownByKey] = [savedValues, payload].map(
    (values) => new Map(describeFields(values, context).map((field) => [field.key, field])),
  );
  const differingFields = [...new Map([...savedByKey, ...ownByKey]).values()].filter(
    ({key}) => savedByKey.get(key)?.text !== ownByKey.get(key)?.text,
  );
  const selectFields = (fieldsByKey) =>
    differingFields.map((field) => fieldsByKey.get(field.key) ?? {...field, text: context.t('values.empty')});
  return {savedFields: selectFields(savedByKey), ownFields: selectFields(ownByKey)};
}
