import {normalizeSearchText} from '../../utilities/text';

/** Two patients are duplicates when they share the name and date of birth, or the MRN, as in the patient form. */
function listKeys({firstName, lastName, dob, mrn}) {
  const nameKey = ['name', `${dob} ${normalizeSearchText(`${lastName} ${firstName}`)}`];
  return mrn ? [nameKey, ['mrn', normalizeSearchText(mrn)]] : [nameKey];
}

/** Finds duplicates in constant time among the clinic's patients and the rows accepted so far. */
export class DuplicateIndex {
  matchesByReason = {name: new Map(), mrn: new Map()};

  /**
   * Returns the earlier match of patient as {reason, ...match}. Without one, adds patient with match and returns null.
   * @param {{name: string, rowNumber?: number}} match Describes patient to its later duplicates.
   */
  addUnlessDuplicate(patient, match) {
    const keys = listKeys(patient);
    const duplicateKey = keys.find(([reason, key]) => this.matchesByReason[reason].has(key));
    if (duplicateKey) {
      const [reason, key] = duplicateKey;
      return {reason, ...this.matchesByReason[reason].get(key)};
    }
    keys.forEach(([reason, key]) => this.matchesByReason[reason].set(key, match));
    return null;
  }

  add(patient, match) {
    listKeys(patient).forEach(([reason, key]) => this.matchesByReason[reason].set(key, match));
  }
}
