import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {unescapeCell} from '../csvText';
import {matchColumns} from './columnMapping';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 25;
const MAX_COLUMN_COUNT = 200;
const HEADER_MATCH_WEIGHT = 10 * MAX_COLUMN_COUNT;

/** A file that cannot be imported at all. code is a key of `dataTransfer:fileErrors`. */
export class ImportFileError extends Error {
  constructor(code, details = {}) {
    super(`import file rejected with code ${code}: ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

/** Finds the delimiter and row that name the most fields, or else have the most cells. Title rows have neither. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, {delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT}).data.map((cells, rowIndex) => {
      const matchCount = Object.keys(matchColumns(cells)).length;
      const cellCount = cells.filter((cell) => cell.trim() !== '').length;
      return {delimiter, rowIndex, score: (matchCount > 1 ? matchCount * HEADER_MATCH_WEIGHT : 0) + cellCount};
    }),
  );
  return maxBy(candidates, 'score');
}

/**
 * Splits CSV text into its header and data rows. rowNumber is the row's number in a spreadsheet.
 * @returns {{headers: string[], rows: {rowNumber: number, cells: string[]}[]}}
 * @throws {ImportFileError}
 */
export function parseCsvTable(fileText) {
  if (fileText.includes('\uFFFD') || fileText.includes('\0')) {
    throw new ImportFileError('encoding');
  }
  if (fileText.trim() === '') {
    throw new ImportFileError('empty');
  }
  const text = fileText.replace(/\r\n?/g, '\n').normalize('NFC');
  const {delimiter, rowIndex: headerIndex} = findHeader(text);
  const {data, errors} = Papa.parse(text, {delimiter, newline: '\n'});
  // After an unbalanced quote, the parser would merge the following rows into one cell.
  if (errors.length > 0) {
    throw new ImportFileError('quotes', {rowNumber: errors[0].row + 1});
  }

  const [{cells: headers}, ...bodyRows] = data
    .map((cells, index) => ({rowNumber: index + 1, cells: cells.map(unescapeCell)}))
    .slice(headerIndex);
  if (headers.length < 2 || headers.length > MAX_COLUMN_COUNT) {
    throw new ImportFileError('columns', {maxColumnCount: MAX_COLUMN_COUNT});
  }
  const rows = bodyRows.filter(({cells}) => cells.some(Boolean) && !isEqual(cells, headers));
  if (rows.length === 0) {
    throw new ImportFileError('empty');
  }
  return {headers, rows};
}
