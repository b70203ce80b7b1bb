import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Spreadsheets evaluate a cell that starts with one of these characters, also after white space. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;
/** Keeps a spreadsheet from dropping leading zeros: ="00417". */
const TEXT_FORMULA = /^="(.*)"$/s;

export const CSV_MIME_TYPE = 'text/csv';

/** Returns CSV lines, each with its line break. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows) {
  return rows.length > 0 ? Papa.unparse(rows, {escapeFormulae: FORMULA_START, newline: LINE_BREAK}) + LINE_BREAK : '';
}

/** Returns the first line of a CSV file. Excel reads the file as UTF-8 only after a byte-order mark. */
export function formatCsvHeader(headers) {
  return BYTE_ORDER_MARK + formatCsvRows([headers]);
}

/** Returns the text that a cell stands for, without the escapes that exporters add for spreadsheets. */
export function unescapeCell(cell) {
  const text = cell.trim();
  if (text.startsWith("'") && (FORMULA_START.test(text.slice(1)) || /^'\d+$/.test(text))) {
    return text.slice(1).trim();
  }
  return text.replace(TEXT_FORMULA, '$1');
}
