import isEqual from 'lodash/isEqual';
import {useForm, useWatch} from 'react-hook-form';
import {toEvaluationFields, toFormValues} from '../../evaluations/evaluationForm';
import {useEvaluation} from '../../evaluations/evaluationQueries';
import {useFormDraft} from '../../sync/useFormDraft';
import {useWrite} from '../../sync/useWrite';
import {changeBillingSides, listBillingSides, suggestBillingLines} from '../billing/billingLines';
import {resolveOrderReferences} from '../orderQueries';
import {
  alignShapeSource,
  deriveDeviceFields,
  pickOrderPayload,
  toFabricatorFields,
  toOptionFormValues,
  toOrderFormValues,
  toOrderPayload,
  toStoredOptionValues,
} from './orderFormValues';

const SELECTION_FIELDS = ['catalogItemId', 'evaluationId', 'labClinicId', 'fabricatorId', 'side', 'scanIds'];

/** Holds the draft's form, the records that it currently names, and the functions that change and save it. */
export function useOrderForm(order, references) {
  const write = useWrite();
  const toValues = (record) => toOrderFormValues(record, resolveOrderReferences(record, references).catalogItem);
  const form = useForm({defaultValues: toValues(order), mode: 'onChange'});
  const draft = useFormDraft({key: `order:${order.id}`, form, record: order, toValues});
  const {isDirty} = form.formState;
  const [catalogItemId, selectedEvaluationId, labClinicId, fabricatorId, side, scanIds] = useWatch({
    control: form.control,
    name: SELECTION_FIELDS,
  });
  // An evaluation that only the unsaved form names can be deleted. The one that the saved draft names cannot.
  const evaluationId = references.evaluations.some(({id}) => id === selectedEvaluationId)
    ? selectedEvaluationId
    : order.evaluationId;
  const selection = resolveOrderReferences({catalogItemId, evaluationId, labClinicId, fabricatorId}, references);
  const evaluationQuery = useEvaluation(evaluationId);
  const evaluationScans = references.scans.filter((scan) => scan.evaluationId === evaluationId);
  const linkedScanIds = scanIds.filter((scanId) => evaluationScans.some(({id}) => id === scanId));

  function changeValues(changes) {
    form.reset({...form.getValues(), ...changes}, {keepDefaultValues: true});
  }

  function getStoredOptions() {
    return toStoredOptionValues(selection.catalogItem, side, form.getValues('options'));
  }

  /** Returns the billing lines after a change of device or side. The user's codes are kept for the same device. */
  function deriveBillingLines(catalogItem, nextSide) {
    if (catalogItem.id !== catalogItemId) {
      return suggestBillingLines(catalogItem, nextSide);
    }
    const lines = form.getValues('billingCodes');
    return nextSide === side ? lines : changeBillingSides(lines, listBillingSides(catalogItem, nextSide));
  }

  /** Changes the evaluation, the device or the side, and keeps each option value that is still valid. */
  function changeDevice({
    evaluation = selection.evaluation,
    catalogItem = selection.catalogItem,
    requestedSide = side,
  }) {
    const scans = references.scans.filter((scan) => scan.evaluationId === evaluation.id);
    const fields = deriveDeviceFields({evaluation, catalogItem, requestedSide, scans});
    changeValues({
      ...fields,
      options: toOptionFormValues(catalogItem, fields.side, alignShapeSource(getStoredOptions(), fields.scanIds)),
      billingCodes: deriveBillingLines(catalogItem, fields.side),
    });
  }

  function changeScans(nextScanIds) {
    const options = form.getValues('options');
    const {shapeFrom} = toOptionFormValues(selection.catalogItem, side, alignShapeSource(options, nextScanIds));
    changeValues({scanIds: nextScanIds, options: shapeFrom ? {...options, shapeFrom} : options});
  }

  /** Adds the save to a batch and returns the saved copy. It adds nothing when the draft would not change. */
  function addSave(batch, overrides = {}) {
    const base = draft.getBase();
    const values = {...form.getValues(), evaluationId, scanIds: linkedScanIds, ...overrides};
    const payload = toOrderPayload(values, selection.catalogItem);
    return isEqual(payload, pickOrderPayload(base)) ? base : batch.save('order', {base, payload});
  }

  /** Adds the draft's device to its evaluation, whose measurement step shows only the templates of its own devices. */
  function addEvaluationDevice(batch) {
    const {evaluation} = selection;
    if (!evaluation.catalogItemIds.includes(catalogItemId)) {
      const values = {...toFormValues(evaluation), catalogItemIds: [...evaluation.catalogItemIds, catalogItemId]};
      const payload = {patientId: evaluation.patientId, ...toEvaluationFields(values, evaluation)};
      batch.save('evaluation', {base: evaluation, payload});
    }
  }

  async function saveDraftForMeasuring() {
    const savedOrder = await write((batch) => {
      addEvaluationDevice(batch);
      return addSave(batch);
    });
    draft.markSaved(savedOrder);
    // The evaluation's form takes its base from this query when it mounts, so the result must include the save.
    await evaluationQuery.refetch();
  }

  return {
    form,
    draft,
    isDirty,
    ...selection,
    side,
    evaluationScans,
    linkedScanIds,
    changeDevice,
    changeScans,
    changeFabricator: (fabricator) => changeValues(toFabricatorFields(fabricator)),
    changeOptions: (values) => changeValues({options: toOptionFormValues(selection.catalogItem, side, values)}),
    getStoredOptions,
    addSave,
    saveDraftForMeasuring,
    saveDraft: async () => draft.markSaved(await write((batch) => addSave(batch))),
  };
}
