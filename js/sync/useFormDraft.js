import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {deleteDraft, setDraft} from './draftsSlice';
import {useReloadEvent} from './syncHooks';

/**
 * Keeps a form's unsaved values across a restart, and tracks the base copy that its next save must name.
 * The base is stored with the values, so a restored draft cannot overwrite an edit that the form never showed.
 * @param {string} options.key Identifies the form and its record. It must not change while the form is mounted.
 * @param {import('react-hook-form').UseFormReturn} options.form
 * @param {object | null} [options.record] The record that the form's default values came from.
 * @param {(record: object) => object} [options.toValues]
 * @param {(record: object | null) => void} [options.onReload] Called after the user reloads a rejected save.
 */
export function useFormDraft({key, form, record = null, toValues, onReload}) {
  const store = useStore();
  const [{restoredDraft, defaultValues}] = useState(() => {
    const values = cloneDeep(form.getValues());
    const draft = store.getState().drafts[key];
    // Equal values mean that the app stopped between a save and the removal of its draft.
    return {defaultValues: values, restoredDraft: draft && !isEqual(draft.values, values) ? draft : null};
  });
  const baseRef = useRef(restoredDraft ? restoredDraft.base : record);
  const savedValuesRef = useRef(defaultValues);
  const {reset, subscribe, getValues} = form;

  useEffect(() => {
    if (restoredDraft) {
      reset(cloneDeep(restoredDraft.values), {keepDefaultValues: true});
    } else {
      store.dispatch(deleteDraft(key));
    }
    return subscribe({
      formState: {values: true},
      callback: ({values}) =>
        store.dispatch(
          isEqual(values, savedValuesRef.current)
            ? deleteDraft(key)
            : setDraft({key, values: cloneDeep(values), base: baseRef.current}),
        ),
    });
  }, [key, reset, restoredDraft, store, subscribe]);

  function acceptValues(values, resetOptions) {
    savedValuesRef.current = cloneDeep(values);
    reset(values, resetOptions);
    store.dispatch(deleteDraft(key));
  }

  useReloadEvent((event) => {
    if (event.recordId !== baseRef.current?.id) {
      return;
    }
    baseRef.current = event.record;
    if (event.record && toValues) {
      acceptValues(toValues(event.record));
    }
    onReload?.(event.record);
  });

  return {
    wasRestored: restoredDraft !== null,
    getBase: () => baseRef.current,
    markSaved(savedCopy = baseRef.current) {
      baseRef.current = savedCopy;
      acceptValues(getValues(), {keepValues: true});
    },
    discard() {
      savedValuesRef.current = cloneDeep(getValues());
      store.dispatch(deleteDraft(key));
    },
  };
}
