import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import union from 'lodash/union';
import {listMeasurementSides, listOrderSides} from '../../catalog/bodyRegions';
import {isValidOptionValue, resolveOptionValues} from '../../catalog/deviceOptions';
import {parseDecimal} from '../../utilities/numbers';
import {suggestBillingLines} from '../billing/billingLines';
import {suggestDueDate} from '../orderRules';

/** The fields of a saveOrder payload. The form holds the same fields, with number options as typed text. */
const PAYLOAD_FIELDS = [
  'patientId',
  'evaluationId',
  'catalogItemId',
  'labClinicId',
  'fabricatorId',
  'side',
  'options',
  'labInstructions',
  'dueDate',
  'scanIds',
  'isRush',
  'billingCodes',
  'sourceOrderId',
  'sourceKind',
  'remakeReason',
  'areMeasurementsConfirmed',
];

export function pickOrderPayload(order) {
  return pick(order, PAYLOAD_FIELDS);
}

function mapNumberOptions(catalogItem, values, convertValue) {
  return mapValues(values, (value, key) => {
    if (catalogItem.options.find((option) => option.key === key)?.type !== 'number') {
      return value;
    }
    return isPlainObject(value) ? mapValues(value, convertValue) : convertValue(value);
  });
}

/** Returns the form's value for every option of the catalog item, from stored values or the defaults. */
export function toOptionFormValues(catalogItem, side, storedValues) {
  const values = resolveOptionValues(catalogItem, side, storedValues);
  return mapNumberOptions(catalogItem, values, (value) => String(value ?? ''));
}

export function toStoredOptionValues(catalogItem, side, formValues) {
  const values = mapNumberOptions(catalogItem, formValues, (text) => parseDecimal(String(text ?? '')).value);
  return resolveOptionValues(catalogItem, side, values);
}

/** @returns {'ambiguousNumber' | 'invalidNumber' | 'outOfRange' | null} */
export function findNumberOptionError(option, text) {
  const {value, error} = parseDecimal(text);
  return error ?? (isValidOptionValue(option, value) ? null : 'outOfRange');
}

export function toOrderFormValues(order, catalogItem) {
  return {...pickOrderPayload(order), options: toOptionFormValues(catalogItem, order.side, order.options)};
}

export function toOrderPayload(values, catalogItem) {
  return {
    ...pickOrderPayload(values),
    options: toStoredOptionValues(catalogItem, values.side, values.options),
    labInstructions: values.labInstructions.trim(),
  };
}

export function listMatchingScans(scans, catalogItem, side) {
  const sides = listMeasurementSides(catalogItem.bodyRegion, side);
  return scans.filter((scan) => sides.includes(scan.side));
}

/**
 * Returns the payload fields that follow from a choice of evaluation, device and side. The side becomes the
 * evaluation's when the requested one is not possible. Only the scans of the device's body region are linked.
 */
export function deriveDeviceFields({evaluation, catalogItem, requestedSide, scans}) {
  const sides = listOrderSides(catalogItem.bodyRegion, evaluation.side);
  const side = sides.includes(requestedSide) ? requestedSide : (sides[0] ?? 'na');
  return {
    evaluationId: evaluation.id,
    catalogItemId: catalogItem.id,
    side,
    scanIds: listMatchingScans(scans, catalogItem, side)
      .filter((scan) => scan.bodySegment === catalogItem.bodyRegion)
      .map((scan) => scan.id),
  };
}

/** Returns options whose `shapeFrom` agrees with scanIds. Any other source, such as a shipped cast, is kept. */
export function alignShapeSource(options, scanIds) {
  const isDerived = [undefined, 'scan', 'measurementsOnly'].includes(options.shapeFrom);
  return isDerived ? {...options, shapeFrom: scanIds.length > 0 ? 'scan' : 'measurementsOnly'} : options;
}

/** Returns the two id fields for a row of FABRICATOR_CHOICES_SQL, or for none. */
export function toFabricatorFields(fabricator) {
  return {
    labClinicId: fabricator?.kind === 'lab' ? fabricator.id : null,
    fabricatorId: fabricator && fabricator.kind !== 'lab' ? fabricator.id : null,
  };
}

const UNLINKED_FIELDS = {sourceOrderId: null, sourceKind: null, remakeReason: '', areMeasurementsConfirmed: false};

export function createNewOrderPayload({evaluation, catalogItem, scans, fabricator, now}) {
  const deviceFields = deriveDeviceFields({evaluation, catalogItem, scans});
  return {
    ...deviceFields,
    ...toFabricatorFields(fabricator),
    ...UNLINKED_FIELDS,
    patientId: evaluation.patientId,
    options: resolveOptionValues(catalogItem, deviceFields.side, alignShapeSource({}, deviceFields.scanIds)),
    billingCodes: suggestBillingLines(catalogItem, deviceFields.side),
    labInstructions: '',
    dueDate: suggestDueDate(catalogItem.leadTimeDays, now),
    isRush: false,
  };
}

/** Returns the payload of a draft that repeats sourceOrder: a remake when remakeReason is given, else a reorder. */
export function createLinkedOrderPayload({sourceOrder, catalogItem, remakeReason = '', now}) {
  return {
    ...pickOrderPayload(sourceOrder),
    ...UNLINKED_FIELDS,
    scanIds: union(sourceOrder.additionalScanIds, sourceOrder.scanIds),
    dueDate: suggestDueDate(catalogItem.leadTimeDays, now),
    isRush: false,
    sourceOrderId: sourceOrder.id,
    sourceKind: remakeReason ? 'remake' : 'reorder',
    remakeReason,
  };
}
