import pick from 'lodash/pick';
import {DEFAULT_PATIENT, buildDeliveryInput, buildEvaluationInput, buildOrderInput} from '../demo/api/recordDefaults';
import {createScan} from '../testing/scanFixtures';
import {getPrivateMarker} from './History';

/** Each operation does what a user could do from the copies on the device, and nothing if no record suits it. */

// The shortest limit of a text field is 100.
const MAX_TEXT_LENGTH = 90;
const PDF_CONTENT = '%PDF-1.4\n%%EOF\n';

/** For each editable type: the field to which every save appends a token, and the other fields of its payload. */
export const EDITABLE_TYPES = {
  patient: {textField: 'notes', otherFields: Object.keys(DEFAULT_PATIENT), condition: 'deleted_at IS NULL'},
  evaluation: {
    textField: 'notes',
    otherFields: ['patientId', 'status', 'side', 'level', 'diagnoses', 'catalogItemIds', 'measurements'],
  },
  order: {
    textField: 'labInstructions',
    otherFields: [
      'patientId',
      'evaluationId',
      'catalogItemId',
      'labClinicId',
      'fabricatorId',
      'side',
      'options',
      'scanIds',
    ],
    condition: "status = 'draft'",
  },
  delivery: {
    textField: 'note',
    otherFields: ['scheduledAt', 'locationType', 'recipient'],
    condition: "state = 'scheduled'",
  },
  catalogItem: {
    textField: 'name',
    otherFields: [
      'category',
      'bodyRegion',
      'leadTimeDays',
      'measurementTemplate',
      'optionalMeasurements',
      'options',
      'billingCodes',
    ],
  },
  preset: {textField: 'name', otherFields: ['catalogItemId', 'options']},
  fabricator: {textField: 'name', otherFields: ['kind']},
};

async function saveRecord(device, type, base, payload) {
  device.chooseFormState(await device.write((batch) => batch.save(type, {base, payload})));
}

async function getCatalogItem(device) {
  const [catalogItem] = await device.query('SELECT data FROM catalog_items ORDER BY sort_index LIMIT 1');
  return catalogItem;
}

function createPatient(device) {
  const marker = getPrivateMarker(device);
  return saveRecord(device, 'patient', null, {...DEFAULT_PATIENT, firstName: marker, lastName: marker, mrn: marker});
}

async function createEvaluation(device) {
  const patient = await device.pickRecord('patient', 'deleted_at IS NULL');
  if (patient) {
    const options = {
      patient,
      catalogItem: await getCatalogItem(device),
      side: 'right',
      bodyScale: 1,
      omittedMeasurementKeys: [],
    };
    const status = device.random.hasChance(0.85) ? 'complete' : 'draft';
    await saveRecord(device, 'evaluation', null, {
      ...buildEvaluationInput(options),
      status,
      notes: getPrivateMarker(device),
    });
  }
}

async function createOrder(device) {
  const evaluation = await device.pickRecord('evaluation', "status = 'complete'");
  if (!evaluation) {
    return;
  }
  const fabricator = device.random.hasChance(0.25) ? await device.pickRecord('fabricator') : undefined;
  const scan = await device.pickRecord('scan', 'evaluation_id = ?', [evaluation.id]);
  const {labClinicId} = await device.pickRecord('labLink');
  await saveRecord(device, 'order', null, {
    ...buildOrderInput({evaluation, catalogItem: await getCatalogItem(device)}),
    ...(fabricator ? {fabricatorId: fabricator.id} : {labClinicId}),
    scanIds: scan ? [scan.id] : [],
  });
}

async function createPreset(device) {
  await saveRecord(device, 'preset', null, {
    catalogItemId: (await getCatalogItem(device)).id,
    name: 'Usual',
    options: {},
  });
}

function createFabricator(device) {
  return saveRecord(device, 'fabricator', null, {name: 'Workshop', kind: 'workshop'});
}

async function addScan(device) {
  const evaluation = await device.pickRecord('evaluation');
  if (evaluation) {
    await createScan(device, evaluation.id);
  }
}

async function addAttachment(device) {
  const order = await device.pickRecord('order', 'is_open');
  if (order) {
    const id = device.runtime.createId();
    const fileFields = await device.runtime.fileCache.storeFile({
      type: 'attachment',
      id,
      extension: 'pdf',
      content: PDF_CONTENT,
    });
    const payload = {orderId: order.id, name: 'Prescription.pdf', mime: 'application/pdf', ...fileFields};
    await device.write((batch) => batch.append('attachment', {id, payload}));
  }
}

async function editRecord(device) {
  const type = device.random.pickItem(['patient', 'evaluation', 'order', ...Object.keys(EDITABLE_TYPES)]);
  const {textField, otherFields, condition} = EDITABLE_TYPES[type];
  const base = await device.pickRecord(type, condition);
  if (base && base[textField].length < MAX_TEXT_LENGTH) {
    const payload = {...pick(base, otherFields), [textField]: base[textField] + device.history.createToken()};
    await saveRecord(device, type, base, payload);
  }
}

async function deleteRecord(device) {
  const [type, condition] = device.random.pickItem([
    ['patient', 'deleted_at IS NULL'],
    ['evaluation', "status = 'draft'"],
    ['order', "status = 'draft'"],
    ['attachment', "order_id IN (SELECT id FROM orders WHERE status = 'draft')"],
    ['scan'],
    ['preset'],
  ]);
  const base = await device.pickRecord(type, condition);
  if (base) {
    device.formBasesById.delete(base.id);
    await device.write((batch) => batch.remove(type, base));
  }
}

async function restorePatient(device) {
  const base = await device.pickRecord('patient', 'deleted_at IS NOT NULL');
  if (base) {
    device.formBasesById.delete(base.id);
    await device.write((batch) => batch.restore('patient', base));
  }
}

export async function addComment(device) {
  const order = await device.pickRecord('order');
  if (order) {
    await device.write((batch) =>
      batch.append('comment', {payload: {orderId: order.id, body: device.history.createToken()}}),
    );
  }
}

export async function printOrder(device) {
  const order = await device.pickRecord('order');
  if (order) {
    await device.write((batch) => batch.recordAccess('print', 'order', order.id));
  }
}

export function buildPrivateDelivery(device) {
  const marker = getPrivateMarker(device);
  return {...buildDeliveryInput(DEFAULT_PATIENT), recipient: marker, note: marker};
}

/** [weight, operation] */
export const PRACTICE_RECORD_OPERATIONS = [
  [4, createPatient],
  [5, createEvaluation],
  [7, createOrder],
  [1, createPreset],
  [1, createFabricator],
  [2, addScan],
  [1, addAttachment],
  [22, editRecord],
  [3, deleteRecord],
  [1, restorePatient],
];
