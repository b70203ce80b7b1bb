import {waitFor} from '@testing-library/react-native';
import {createTestCatalogItem, createTestEvaluation, createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {EvaluationScreen} from '../EvaluationScreen';

export const patient = createTestPatient();
export const device = createTestCatalogItem({
  optionalMeasurements: [{key: 'calfWidth', label: 'Calf width', hint: '', kind: 'width', minMm: 40, maxMm: 210}],
});
export const torsoDevice = createTestCatalogItem({name: 'TLSO', bodyRegion: 'torso'});

export function createEvaluation(overrides) {
  return createTestEvaluation({patientId: patient.id, catalogItemIds: [device.id], ...overrides});
}

export function renderEvaluation(evaluation, {params, records = []} = {}) {
  return renderScreen(EvaluationScreen, {
    params: {evaluationId: evaluation.id, ...params},
    records: [patient, device, torsoDevice, evaluation, ...records],
  });
}

export function renderMeasurementStep(overrides, options) {
  return renderEvaluation(createEvaluation({status: 'draft', measurements: [], ...overrides}), options);
}

export function renderDiagnosisStep() {
  return renderEvaluation(
    createEvaluation({status: 'draft', side: null, level: '', diagnoses: [], catalogItemIds: []}),
  );
}

export async function findLastPayload({getOutbox}) {
  await waitFor(async () => expect(await getOutbox()).not.toEqual([]));
  return (await getOutbox()).at(-1).payload;
}
