import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {getEntryText, suggestUnit, upsertEntry} from './measurementEntries';
import {getMeasurementFeedback} from './measurementFeedback';
import {getFieldId} from './measurementGroups';
import {findMeasurement} from './measurementRules';

// Typing "362" passes through "3" and "36", so feedback waits for a pause or for blur.
const FEEDBACK_DELAY_MS = 700;

/**
 * Adds state and handlers to the visible measurement inputs.
 * @param {object} options
 * @param {{key: string, side: string, definition: object}[]} options.fields In the order of the Next key.
 * @param {{key: string, side: string}[]} options.neededFields The fields that an order needs in order to be submitted.
 * @param {Map<string, object>} options.inputsById Receives each mounted input by field id.
 */
export function useMeasurementFields({
  fields,
  entries,
  onEntriesChange,
  unit,
  neededFields,
  previousMeasurements,
  inputsById,
}) {
  const [focusedId, setFocusedId] = useState(null);
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTyping(false), FEEDBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  const firstMissingField = fields.find(
    ({key, side}) => findMeasurement(neededFields, key, side) && !findMeasurement(entries, key, side),
  );

  return fields.map((field, index) => {
    const {key, side, definition} = field;
    const id = getFieldId(field);
    const nextField = fields[index + 1];
    const entry = findMeasurement(entries, key, side);
    const isFocused = id === focusedId;
    const isSettled = !(isFocused && isTyping);
    const isNeededToSubmit = Boolean(findMeasurement(neededFields, key, side));
    const suggestedUnit = isSettled && entry?.source === 'manual' ? suggestUnit(definition, entry) : null;

    return {
      ...field,
      entry,
      isFocused,
      feedback: isSettled ? getMeasurementFeedback({definition, entry, unit, isNeededToSubmit}) : null,
      previousMeasurement: findMeasurement(previousMeasurements, key, side),
      suggestion: suggestedUnit && {
        text: `${entry.text.trim()} ${suggestedUnit}`,
        apply: () => onEntriesChange(upsertEntry(entries, {...entry, unit: suggestedUnit})),
      },
      inputProps: {
        ref: (input) => {
          inputsById.set(id, input);
        },
        value: getEntryText(entry, unit),
        isFocused,
        autoFocus: field === firstMissingField,
        enterKeyHint: nextField ? 'next' : 'done',
        submitBehavior: 'submit',
        onChangeText: (text) => {
          setIsTyping(true);
          onEntriesChange(upsertEntry(entries, {key, name: definition.label, side, text, unit, source: 'manual'}));
        },
        onFocus: () => {
          setFocusedId(id);
          setIsTyping(false);
        },
        onBlur: () => setFocusedId((currentId) => (currentId === id ? null : currentId)),
        onFramePress: () => inputsById.get(id).focus(),
        onSubmitEditing: () => (nextField ? inputsById.get(getFieldId(nextField)).focus() : Keyboard.dismiss()),
      },
    };
  });
}
