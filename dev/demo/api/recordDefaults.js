const moment = require('moment');

const SIDELESS_BODY_REGIONS = ['torso', 'head'];

/** Where an average adult lies in a measurement's usual range, which runs from a child to a large adult. */
const ADULT_RANGE_FRACTIONS = {circumference: 0.45, length: 0.66, width: 0.5, depth: 0.5};

/** The right limb measures slightly more than the left, so that the two sides can be told apart. */
const RIGHT_SIDE_OFFSET_MM = 3;

const LEVELS_BY_BODY_REGION = {
  foot: 'foot',
  lowerLeg: 'ankleFoot',
  wholeLeg: 'kneeAnkleFoot',
  knee: 'knee',
  hand: 'wristHand',
  torso: 'thoracolumbosacral',
  head: 'cranium',
  transtibial: 'transtibial',
  transfemoral: 'transfemoral',
  transradial: 'transradial',
};

const DEFAULT_PATIENT = {
  firstName: 'María',
  lastName: 'Álvarez',
  dob: '1964-03-04',
  sex: 'f',
  mrn: '',
  phone: '',
  email: '',
  address: '',
  payer: '',
  materialAllergies: '',
  notes: '',
};

/** bodyScale is 1 for an average adult, and less for a child. */
function buildMeasurements(catalogItem, side, bodyScale) {
  const sides = side === 'bilateral' ? ['left', 'right'] : [side];
  return sides.flatMap((measuredSide) =>
    catalogItem.measurementTemplate.map(({key, label, kind, minMm, maxMm}) => ({
      key,
      name: label,
      side: measuredSide,
      value:
        Math.round(minMm + (maxMm - minMm) * ADULT_RANGE_FRACTIONS[kind] * bodyScale) +
        (measuredSide === 'right' ? RIGHT_SIDE_OFFSET_MM : 0),
      unit: 'mm',
      source: 'manual',
    })),
  );
}

function buildEvaluationInput({patient, catalogItem, side, bodyScale, omittedMeasurementKeys}) {
  const evaluatedSide = SIDELESS_BODY_REGIONS.includes(catalogItem.bodyRegion) ? 'na' : side;
  return {
    patientId: patient.id,
    status: 'complete',
    side: evaluatedSide,
    level: LEVELS_BY_BODY_REGION[catalogItem.bodyRegion],
    diagnoses: [{code: 'R26.89', system: 'ICD-10-CM', label: 'Other abnormalities of gait and mobility'}],
    catalogItemIds: [catalogItem.id],
    weightKg: 68,
    activityLevel: null,
    notes: '',
    measurements: buildMeasurements(catalogItem, evaluatedSide, bodyScale).filter(
      ({key}) => !omittedMeasurementKeys.includes(key),
    ),
  };
}

function buildDefaultOptions(catalogItem, side) {
  return Object.fromEntries(
    catalogItem.options.map(({key, isPerSide, defaultValue}) => [
      key,
      isPerSide && side === 'bilateral' ? {left: defaultValue, right: defaultValue} : defaultValue,
    ]),
  );
}

function buildOrderInput({evaluation, catalogItem, lab, options}) {
  return {
    patientId: evaluation.patientId,
    evaluationId: evaluation.id,
    catalogItemId: catalogItem.id,
    labClinicId: lab?.clinic.id ?? null,
    side: evaluation.side,
    options: {...buildDefaultOptions(catalogItem, evaluation.side), ...options},
    labInstructions: '',
    dueDate: moment().add(7, 'days').format('YYYY-MM-DD'),
    scanIds: [],
  };
}

function buildDeliveryInput(patient) {
  return {
    scheduledAt: moment().add(1, 'day').hour(10).startOf('hour').toISOString(),
    locationType: 'clinic',
    address: '',
    recipient: `${patient.firstName} ${patient.lastName}`,
    note: '',
  };
}

module.exports = {DEFAULT_PATIENT, buildDeliveryInput, buildEvaluationInput, buildOrderInput};
