import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {getCodeSetVersion, queryCodes, searchCodeSet} from './codeSetRepository';
import {namesOppositeSide} from './diagnosisSide';
import {splitDiagnosisWords} from './diagnosisText';
import {searchStarterCodes} from './starterCodeSearch';

const MAX_RESULT_COUNT = 50;
const CODE_SYSTEM = 'ICD-10-CM';

/** The full code set decides which starter codes still exist, and supplies their current labels. */
async function searchFullCodeSet(database, searchWords, starterMatches) {
  const starterCodes = starterMatches.map(({code}) => code);
  const currentStarterMatches = await queryCodes(database, starterCodes);
  const otherMatches = await searchCodeSet(database, searchWords, MAX_RESULT_COUNT);
  return uniqBy([...currentStarterMatches, ...otherMatches], 'code');
}

/**
 * Searches diagnoses by code, words or abbreviation, without a network. O&P codes come first, and codes that name the
 * side opposite to `side` come last.
 * @returns {Promise<{code: string, system: string, label: string}[]>}
 */
export async function searchDiagnoses(database, query, side = null) {
  const searchWords = splitDiagnosisWords(query);
  if (searchWords.length === 0) {
    return [];
  }
  const starterMatches = searchStarterCodes(searchWords);
  const hasFullCodeSet = (await getCodeSetVersion(database)) !== null;
  const matches = hasFullCodeSet ? await searchFullCodeSet(database, searchWords, starterMatches) : starterMatches;
  return sortBy(matches, (match) => namesOppositeSide(match, side))
    .slice(0, MAX_RESULT_COUNT)
    .map(({code, label}) => ({code, system: CODE_SYSTEM, label}));
}
