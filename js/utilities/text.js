import deburr from 'lodash/deburr';

const APOSTROPHES = /['’‘`´ʼ]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns text in the form that searches compare: lower case, without accents, apostrophes or commas. */
export function normalizeSearchText(text) {
  return deburr(text.normalize('NFD').replace(COMBINING_MARKS, ''))
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(/[\s,]+/g, ' ')
    .trim();
}

/** Returns the normalized words of a search query. A record matches when it contains every word. */
export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Escapes the wildcards of text for a `LIKE ? ESCAPE '\'` comparison. */
export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Returns the upper-case first letter of each name part: getInitials('María', 'De La Cruz') is 'MD'. */
export function getInitials(...nameParts) {
  return nameParts.map((namePart) => Array.from(namePart.trim())[0]?.toUpperCase() ?? '').join('');
}

/** Returns the initials of the first and last words of a display name. */
export function getDisplayNameInitials(displayName) {
  const words = displayName.split(',')[0].trim().split(/\s+/);
  return words.length > 1 ? getInitials(words[0], words[words.length - 1]) : getInitials(words[0]);
}

/** Returns one LIKE pattern for each word of a search query, matching text that contains the word. */
export function createContainsPatterns(query) {
  return splitSearchTerms(query).map((term) => `%${escapeLikePattern(term)}%`);
}
