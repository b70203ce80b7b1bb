function containsAnyId(value, ids) {
  if (value !== null && typeof value === 'object') {
    return Object.values(value).some((item) => containsAnyId(item, ids));
  }
  return ids.has(value);
}

/**
 * Returns the later entries that cannot apply without rejectedEntry: those for the same record and those that name
 * a record which it creates, transitively. An audit entry, which changes no record, depends on a creation only.
 * @template {{mutation: object, changes: import('./MutationBatch').LocalChange[]}} Entry
 * @param {Entry} rejectedEntry
 * @param {Entry[]} laterEntries In outbox order.
 */
export function findDependentEntries(rejectedEntry, laterEntries) {
  const changedIds = new Set();
  const createdIds = new Set();

  function addEffects({mutation, changes}) {
    if (changes.length > 0) {
      changedIds.add(mutation.recordId);
    }
    changes.filter((change) => change.create).forEach((change) => createdIds.add(change.id));
  }

  addEffects(rejectedEntry);
  const dependents = [];
  for (const entry of laterEntries) {
    const {recordId, payload} = entry.mutation;
    if ((entry.changes.length > 0 && changedIds.has(recordId)) || containsAnyId([recordId, payload], createdIds)) {
      dependents.push(entry);
      addEffects(entry);
    }
  }
  return dependents;
}
