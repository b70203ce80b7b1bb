import chunk from 'lodash/chunk';

import {joinSearchWords, splitDiagnosisWords, toWordStartPattern} from './diagnosisText';

const CATEGORY_LENGTH = 3;
const CODES_PER_CHUNK = 1000;

/** Returns the version of the stored full code set, or null when the phone has only the starter list. */
export async function getCodeSetVersion(database) {
  const [codeSet] = await database.query('SELECT version FROM diagnosis_code_sets', []);
  return codeSet?.version ?? null;
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Works in chunks, because indexing a whole release in one task would block the UI thread for seconds. */
async function createIndexRows(codes) {
  const codeRows = [];
  const wordsByCategory = new Map();
  for (const codeChunk of chunk(codes, CODES_PER_CHUNK)) {
    for (const [code, label] of codeChunk) {
      const category = code.slice(0, CATEGORY_LENGTH);
      const words = splitDiagnosisWords(`${code} ${label}`);
      const categoryWords = wordsByCategory.get(category) ?? new Set();
      words.forEach((word) => categoryWords.add(word));
      wordsByCategory.set(category, categoryWords);
      codeRows.push([category, code, label, joinSearchWords(words)]);
    }
    await yieldToEventLoop();
  }
  const categoryRows = Array.from(wordsByCategory, ([category, words]) => [category, joinSearchWords([...words])]);
  return {codeRows, categoryRows};
}

/** Replaces the stored code set in one transaction. `codes` is an array of [code, label]. */
export async function replaceCodeSet(database, {version, codes}) {
  const {codeRows, categoryRows} = await createIndexRows(codes);
  await database.transaction(async (tx) => {
    await tx.execute('DELETE FROM diagnosis_code_sets', []);
    await tx.execute('DELETE FROM diagnosis_categories', []);
    await tx.execute('DELETE FROM diagnosis_codes', []);
    await tx.insertRows('diagnosis_code_sets', ['version'], [[version]]);
    await tx.insertRows('diagnosis_categories', ['category', 'search_text'], categoryRows);
    await tx.insertRows('diagnosis_codes', ['category', 'code', 'label', 'search_text'], codeRows);
  });
}

/** Returns {code, label} for each of `codes` that the stored code set contains, in the order of `codes`. */
export function queryCodes(database, codes) {
  return database.query(
    `SELECT c.code, c.label FROM json_each(?) requested
     CROSS JOIN diagnosis_codes c ON c.category = substr(requested.value, 1, ${CATEGORY_LENGTH}) AND c.code = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(codes)],
  );
}

/**
 * Returns the first `limit` stored codes, in code order, in which every search word starts a word.
 * A category's search text holds the distinct words of its codes, so only the categories that can match are scanned;
 * CROSS JOIN fixes that join order.
 */
export function searchCodeSet(database, searchWords, limit) {
  const createCondition = (table) => searchWords.map(() => `instr(${table}.search_text, ?)`).join(' AND ');
  const patterns = searchWords.map(toWordStartPattern);
  return database.query(
    `SELECT c.code, c.label FROM diagnosis_categories g CROSS JOIN diagnosis_codes c ON c.category = g.category
     WHERE ${createCondition('g')} AND ${createCondition('c')} ORDER BY g.category, c.code LIMIT ?`,
    [...patterns, ...patterns, limit],
  );
}
