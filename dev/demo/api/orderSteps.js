const {randomUUID} = require('crypto');
const moment = require('moment');
const {buildDeliveryInput} = require('./recordDefaults');

// Each step moves an order by one status.

async function submitOrder({clinician, order}) {
  const evaluation = await clinician.fetchRecord('evaluation', order.evaluationId);
  await clinician.pushMutation({
    type: 'submitOrder',
    recordId: order.id,
    version: order.version,
    baseMutationId: order.lastMutationId,
    evaluationVersion: evaluation.version,
    evaluationBaseMutationId: evaluation.lastMutationId,
  });
}

function advanceOrder({technician, order}) {
  return technician.pushOrderCommand('advanceOrder', order.id);
}

function holdOrder({technician, order, reason = 'Waiting for confirmation of the trim lines.'}) {
  return technician.pushOrderCommand('holdOrder', order.id, {reason});
}

function cancelOrder({clinician, order, reason = 'The patient no longer needs the device.'}) {
  return clinician.pushOrderCommand('cancelOrder', order.id, {reason});
}

async function scheduleDelivery({clinician, order, delivery}) {
  const patient = await clinician.fetchRecord('patient', order.patientId);
  const payload = {deliveryId: randomUUID(), ...buildDeliveryInput(patient), ...delivery};
  // The server accepts a past visit that was booked before it took place, as on a phone that was offline.
  const createdAt = moment.min(moment(), moment(payload.scheduledAt).subtract(1, 'hour')).toISOString();
  await clinician.pushOrderCommand('scheduleDelivery', order.id, payload, {createdAt});
}

async function completeDelivery({clinician, order, fittingNote = 'Good fit. Skin clear after 20 minutes.'}) {
  const deliveries = await clinician.fetchRecords('delivery');
  const {id: deliveryId} = deliveries.find(({orderId, state}) => orderId === order.id && state === 'scheduled');
  await clinician.pushOrderCommand('completeDelivery', order.id, {deliveryId, fittingNote});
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
