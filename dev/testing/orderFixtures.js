import {createOrderSnapshot} from '../../js/orders/orderSnapshot';
import {
  TEST_NOW,
  createTestCatalogItem,
  createTestEvaluation,
  createTestId,
  createTestLabLink,
  createTestOrder,
  createTestPatient,
} from './fixtures';

/**
 * Returns an order with the records that it refers to, and `records`, the list of all of them. An order that is not a
 * draft has a snapshot. Each option holds overrides for the record of that name.
 */
export function createTestOrderRecords(overrides = {}) {
  const patient = createTestPatient(overrides.patient);
  const catalogItem = createTestCatalogItem(overrides.catalogItem);
  const evaluation = createTestEvaluation({
    patientId: patient.id,
    catalogItemIds: [catalogItem.id],
    ...overrides.evaluation,
  });
  const order = createTestOrder({
    patientId: patient.id,
    evaluationId: evaluation.id,
    catalogItemId: catalogItem.id,
    ...overrides.order,
  });
  if (order.status !== 'draft') {
    const names = {clinicianName: 'Dana Whitfield', labName: 'Harbor Fabrication'};
    order.snapshot = createOrderSnapshot({order, catalogItem, evaluation, patient, ...names, now: TEST_NOW});
    order.submissionId = createTestId();
  }
  return {
    patient,
    catalogItem,
    evaluation,
    order,
    records: [patient, catalogItem, evaluation, order, createTestLabLink()],
  };
}

/** Returns an order as a lab receives it: with its snapshot and practice, and without the practice's own ids. */
export function createTestLabOrder(overrides) {
  const {order} = createTestOrderRecords({order: {status: 'submitted', ...overrides}});
  const practice = overrides?.practice ?? {name: 'Northgate O&P', address: '', phone: ''};
  return createTestOrder({
    ...order,
    patientId: null,
    evaluationId: null,
    catalogItemId: null,
    createdBy: null,
    practice,
  });
}
