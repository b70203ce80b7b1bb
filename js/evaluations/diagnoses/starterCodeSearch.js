import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';

import aliases from '../../../json/diagnosisAliases.json';
import starterCodes from '../../../json/diagnosisCodes.json';
import {joinSearchWords, splitDiagnosisWords, toWordStartPattern} from './diagnosisText';

const getSearchIndex = once(() =>
  starterCodes.map(([code, label]) => {
    const codeAliases = aliases.filter((alias) => alias.codes.includes(code));
    const aliasTerms = codeAliases.flatMap((alias) => alias.terms);
    return {code, label, searchText: joinSearchWords(splitDiagnosisWords([code, label, ...aliasTerms].join(' ')))};
  }),
);

const getAliasCodesByPhrase = once(
  () => new Map(aliases.flatMap(({terms, codes}) => terms.map((term) => [splitDiagnosisWords(term).join(' '), codes]))),
);

/**
 * Returns the O&P codes, as {code, label}, in which every search word starts a word of the code, label or aliases.
 * When the words spell an alias, with or without a side, its codes come first, in the alias's order.
 */
export function searchStarterCodes(searchWords) {
  const aliasCodes = getAliasCodesByPhrase().get(without(searchWords, 'left', 'right').join(' ')) ?? [];
  const patterns = searchWords.map(toWordStartPattern);
  const matches = getSearchIndex().filter(({searchText}) => patterns.every((pattern) => searchText.includes(pattern)));
  const getRank = ({code}) => (aliasCodes.includes(code) ? aliasCodes.indexOf(code) : aliasCodes.length);
  return sortBy(matches, getRank).map(({code, label}) => ({code, label}));
}
