import {normalizeSearchText} from '../../utilities/text';

const WORD_SEPARATORS = /[\s\-()[\]/;:"]+/;

/** Returns the normalized words of a query or label. Dots are removed, so "Z89.511" equals "z89511". */
export function splitDiagnosisWords(text) {
  return normalizeSearchText(text).replace(/\./g, '').split(WORD_SEPARATORS).filter(Boolean);
}

/** Joins words with a space before each, so that a substring search for " term" matches the start of a word. */
export function joinSearchWords(words) {
  return ` ${words.join(' ')}`;
}
