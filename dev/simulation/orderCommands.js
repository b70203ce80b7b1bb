import orderTransitions from '../../js/api/generated/orderTransitions.json';
import {getPrivateMarker} from './History';
import {buildPrivateDelivery} from './recordOperations';

const FORWARD_ACTIONS = ['submitOrder', 'advanceOrder', 'scheduleDelivery', 'resumeOrder'];
const IN_PROGRESS_STATUSES = ['submitted', 'in_fabrication'];

function buildProofOfDelivery(device) {
  const marker = getPrivateMarker(device);
  return {
    signerName: marker,
    signerRelationship: '',
    signaturePath: 'M10 10L200 120',
    patientName: marker,
    address: marker,
    deviceName: 'Solid AFO',
    items: [],
    signedAt: new Date().toISOString(),
  };
}

async function endDelivery(device, order, state, fields) {
  const delivery = await device.pickRecord('delivery', "order_id = ? AND state = 'scheduled'", [order.id]);
  return (
    delivery && {
      payload: {deliveryId: delivery.id, ...fields},
      changes: [{type: 'delivery', id: delivery.id, patch: {state}}],
    }
  );
}

function startDelivery(device, order, state, fields) {
  const id = device.runtime.createId();
  const create = {...buildPrivateDelivery(device), orderId: order.id, state};
  return {payload: {deliveryId: id, ...fields}, changes: [{type: 'delivery', id, create}]};
}

/** For each command: the options of MutationBatch.command, or undefined if the device lacks a record that it needs. */
const OPTION_BUILDERS = {
  async submitOrder(device, order) {
    const evaluation = device.getShownCopy(await device.getRecord('evaluation', order.evaluationId));
    return evaluation && {evaluation};
  },
  withdrawOrder: () => ({orderFields: {submissionId: null}}),
  advanceOrder: () => ({payload: {promisedDate: '2030-01-15'}}),
  holdOrder: (device, order) => ({
    payload: {reason: 'Unclear', problem: 'rescanNeeded'},
    orderFields: {statusBeforeHold: order.status},
  }),
  resumeOrder: (device, order) => ({toStatus: order.statusBeforeHold}),
  cancelOrder: () => ({payload: {reason: 'Not needed'}}),
  returnOrder: () => ({payload: {note: 'Too tight', dueDate: '2030-02-01'}}),
  updateFabrication: () => ({payload: {promisedDate: null, carrier: 'UPS', trackingNumber: '1Z999'}}),
  async addOrderScan(device, order) {
    const scan = await device.pickRecord('scan', 'evaluation_id = ?', [order.evaluationId]);
    return scan && {payload: {scanId: scan.id}};
  },
  scheduleDelivery: (device, order) => startDelivery(device, order, 'scheduled', buildPrivateDelivery(device)),
  deliverOrder: (device, order) =>
    startDelivery(device, order, 'delivered', {
      recipient: getPrivateMarker(device),
      proofOfDelivery: buildProofOfDelivery(device),
    }),
  completeDelivery: (device, order) =>
    endDelivery(device, order, 'delivered', {
      fittingNote: getPrivateMarker(device),
      proofOfDelivery: buildProofOfDelivery(device),
    }),
  failDelivery: (device, order) => endDelivery(device, order, 'failed', {failReason: getPrivateMarker(device)}),
  cancelDelivery: (device, order) => endDelivery(device, order, 'cancelled'),
};

function listCommands(device, order) {
  const isLab = device.clinic.kind === 'lab';
  const roles = [!isLab && 'clinician', (isLab || order.fabricatorId) && 'technician'];
  const commands = orderTransitions.filter(({from, role}) => from === order.status && roles.includes(role));
  if (IN_PROGRESS_STATUSES.includes(order.status)) {
    commands.push({action: isLab ? 'updateFabrication' : 'addOrderScan'});
  }
  return commands;
}

/** Sends one of the commands that the status table offers for an open order. Most move it forward. */
export async function sendOrderCommand(device) {
  const {random} = device;
  // A practice mostly leaves an order alone while it is the fabricator's turn.
  const condition =
    random.hasChance(0.7) && device.clinic.kind !== 'lab'
      ? "is_open AND status NOT IN ('submitted', 'in_fabrication')"
      : 'is_open';
  const order = await device.pickRecord('order', condition);
  const commands = order ? listCommands(device, order) : [];
  const command = random.pickWeighted(commands.map((item) => [FORWARD_ACTIONS.includes(item.action) ? 5 : 1, item]));
  const options = command && (await OPTION_BUILDERS[command.action](device, order));
  if (options) {
    device.formBasesById.delete(order.id);
    await device.write((batch) => batch.command(command.action, order, {toStatus: command.to, ...options}));
  }
}
