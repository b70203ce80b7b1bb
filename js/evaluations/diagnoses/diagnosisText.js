import upperFirst from 'lodash/upperFirst';

import {normalizeSearchText} from '../../utilities/text';

const WORD_SEPARATORS = /[\s\-()[\]/;:"]+/;

/** Returns the normalized words of a query or label. Dots are removed, so "Z89.511" equals "z89511". */
export function splitDiagnosisWords(text) {
  return normalizeSearchText(text).replace(/\./g, '').split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns the text that patterns from toWordStartPattern are searched in, case-sensitively. */
export function joinSearchWords(words) {
  return ` ${words.map(upperFirst).join(' ')}`;
}

/**
 * Returns a substring that occurs in a search text only where a word starts with `word`. A capital marks that start
 * when it can, because SQLite's instr stops at every occurrence of a pattern's first character, and spaces are frequent.
 */
export function toWordStartPattern(word) {
  return /^[a-z]/.test(word) ? upperFirst(word) : ` ${word}`;
}
