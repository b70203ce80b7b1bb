const {randomUUID} = require('crypto');
const {buildDeliveryInput} = require('./recordDefaults');

// Each step moves an order by one status. `mutationFields` lets the demo data date the step in the past.

async function submitOrder({clinician, order}, mutationFields) {
  const evaluation = await clinician.fetchRecord('evaluation', order.evaluationId);
  await clinician.pushMutation({
    type: 'submitOrder',
    recordId: order.id,
    version: order.version,
    baseMutationId: order.lastMutationId,
    evaluationVersion: evaluation.version,
    evaluationBaseMutationId: evaluation.lastMutationId,
    ...mutationFields,
  });
}

function advanceOrder({technician, order}, mutationFields) {
  return technician.pushOrderCommand('advanceOrder', order.id, {}, mutationFields);
}

function holdOrder({technician, order, reason = 'Waiting for confirmation of the trim lines.'}, mutationFields) {
  return technician.pushOrderCommand('holdOrder', order.id, {reason}, mutationFields);
}

function cancelOrder({clinician, order, reason = 'The patient no longer needs the device.'}, mutationFields) {
  return clinician.pushOrderCommand('cancelOrder', order.id, {reason}, mutationFields);
}

async function scheduleDelivery({clinician, order, delivery}, mutationFields) {
  const patient = await clinician.fetchRecord('patient', order.patientId);
  const payload = {deliveryId: randomUUID(), ...buildDeliveryInput(patient), ...delivery};
  await clinician.pushOrderCommand('scheduleDelivery', order.id, payload, mutationFields);
}

async function completeDelivery(
  {clinician, order, fittingNote = 'Good fit. Skin clear after 20 minutes.'},
  mutationFields,
) {
  const deliveries = await clinician.fetchRecords('delivery');
  const {id: deliveryId} = deliveries.find(({orderId, state}) => orderId === order.id && state === 'scheduled');
  await clinician.pushOrderCommand('completeDelivery', order.id, {deliveryId, fittingNote}, mutationFields);
}

/** The steps that take a draft to each status. */
const STEPS_BY_STATUS = {
  draft: [],
  submitted: [submitOrder],
  in_fabrication: [submitOrder, advanceOrder],
  ready: [submitOrder, advanceOrder, advanceOrder],
  delivery_scheduled: [submitOrder, advanceOrder, advanceOrder, scheduleDelivery],
  delivered: [submitOrder, advanceOrder, advanceOrder, scheduleDelivery, completeDelivery],
  on_hold: [submitOrder, advanceOrder, holdOrder],
  cancelled: [submitOrder, cancelOrder],
};

module.exports = {STEPS_BY_STATUS};
