import camelCase from 'lodash/camelCase';
import chunk from 'lodash/chunk';
import flatten from 'lodash/flatten';
import memoize from 'lodash/memoize';

/** SQL for `column IN (...)` that takes the whole list as one JSON parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

// With the widest table, 250 rows stay well below SQLite's limit of 32,766 parameters.
const ROWS_PER_INSERT = 250;

const getColumnReader = memoize((column) => {
  if (column === 'data') {
    return (result, value) => Object.assign(result, JSON.parse(value));
  }
  const key = camelCase(column.replace(/_data$/, ''));
  if (column.endsWith('_data')) {
    return (result, value) => (result[key] = JSON.parse(value));
  }
  if (/^(is|has)_/.test(column)) {
    return (result, value) => (result[key] = Boolean(value));
  }
  return (result, value) => (result[key] = value);
});

/** Spreads the JSON in `data`, parses `x_data` into `x`, makes `is_x` and `has_x` boolean, and camel-cases the names. */
export function mapRow(row) {
  const result = {};
  for (const column of Object.keys(row)) {
    getColumnReader(column)(result, row[column]);
  }
  return result;
}

/** Inserts rows, each an array of values in the order of columns. A row replaces one with the same key. */
export async function insertRows(execute, table, columns, rows) {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
    const placeholders = rowChunk.map(() => rowPlaceholder).join(',');
    await execute(`INSERT OR REPLACE INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`, flatten(rowChunk));
  }
}
