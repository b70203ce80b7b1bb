import {useState} from 'react';
import {useController} from 'react-hook-form';

/**
 * Edits one entry at a time of the form's array field `name`.
 * `editor` is null, or {entry, otherEntries, onSave, onRemove, onClose} for the open sheet; onRemove is undefined for
 * an entry that is not in the list yet.
 */
export function useListEditor(control, name) {
  const {field} = useController({control, name});
  const [selection, setSelection] = useState(null);
  const entries = field.value;
  const otherEntries = entries.filter((_, index) => index !== selection?.index);

  function commitEntries(nextEntries) {
    field.onChange(nextEntries);
    setSelection(null);
  }

  function saveEntry(savedEntry) {
    const isNew = selection.index === null;
    commitEntries(
      isNew
        ? [...entries, savedEntry]
        : entries.map((entry, index) => (index === selection.index ? savedEntry : entry)),
    );
  }

  return {
    entries,
    appendEntry: (entry) => field.onChange([...entries, entry]),
    editEntry: (entry) => setSelection({entry, index: entries.indexOf(entry)}),
    editNewEntry: (entry) => setSelection({entry, index: null}),
    editor: selection && {
      entry: selection.entry,
      otherEntries,
      onSave: saveEntry,
      onRemove: selection.index === null ? undefined : () => commitEntries(otherEntries),
      onClose: () => setSelection(null),
    },
  };
}
