import isEmpty from 'lodash/isEmpty';
import {useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useFormDraft} from '../sync/useFormDraft';
import {useWrite} from '../sync/useWrite';
import {
  differsFromBase,
  findDevices,
  findStepErrors,
  getDraftKey,
  toEvaluationFields,
  toFormValues,
} from './evaluationForm';

/** Holds an evaluation's form values and saves them. `evaluation` is null until the first save. */
export function useEvaluationForm({patientId, evaluation, catalogItems}) {
  const write = useWrite();
  const form = useForm({defaultValues: toFormValues(evaluation)});
  const draft = useFormDraft({
    key: getDraftKey(evaluation?.id, patientId),
    form,
    record: evaluation,
    toValues: toFormValues,
  });
  const values = useWatch({control: form.control});
  const previousSave = useRef(Promise.resolve());
  const devices = findDevices(catalogItems, values.catalogItemIds);
  const stepErrors = findStepErrors(values, devices);

  function changeValues(changes) {
    Object.entries(changes).forEach(([name, value]) => form.setValue(name, value, {shouldDirty: true}));
  }

  async function writeChanges({isCompleting, isCreating}) {
    const base = draft.getBase();
    const fields = toEvaluationFields(form.getValues(), base, {isCompleting});
    if (!differsFromBase(fields, base) && (base || !isCreating)) {
      return base;
    }
    const savedEvaluation = await write((batch) => batch.save('evaluation', {base, payload: {patientId, ...fields}}));
    draft.markSaved(savedEvaluation);
    return savedEvaluation;
  }

  /**
   * Saves the values if they differ from the last saved ones, and resolves to the saved evaluation. isCreating stores
   * a new evaluation even when it is blank. Saves run one at a time, so each is based on the previous one's version.
   */
  function saveEvaluation({isCompleting = false, isCreating = false} = {}) {
    const runSave = () => writeChanges({isCompleting, isCreating});
    previousSave.current = previousSave.current.then(runSave, runSave);
    return previousSave.current;
  }

  return {
    values,
    devices,
    stepErrors,
    hasInvalidText: !isEmpty(stepErrors.patient) || !isEmpty(stepErrors.measurements),
    hasChanges: differsFromBase(toEvaluationFields(values, draft.getBase()), draft.getBase()),
    changeValues,
    saveEvaluation,
    getBase: draft.getBase,
    discardDraft: draft.discard,
  };
}
