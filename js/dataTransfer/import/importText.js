import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import {formatCsvHeader, formatCsvRows} from '../csvText';

const MAX_QUOTED_VALUE_LENGTH = 40;

function formatProblem({field, value, messageKey}, t) {
  if (!field) {
    return t(messageKey);
  }
  const label = t(`dataTransfer:fields.${field}`);
  return value
    ? t('dataTransfer:rowErrors.withValue', {
        label,
        value: truncate(value, {length: MAX_QUOTED_VALUE_LENGTH, omission: '…'}),
        message: t(messageKey),
      })
    : t('dataTransfer:rowErrors.missing', {label});
}

/** Says why an invalid or duplicate row of an import plan is skipped. */
export function formatSkipReason({problems, duplicate}, t) {
  if (duplicate) {
    return t(`dataTransfer:duplicates.${duplicate.reason}${duplicate.rowNumber ? 'InFile' : 'InClinic'}`, duplicate);
  }
  return problems.map((problem) => formatProblem(problem, t)).join('\n');
}

/** Returns the skipped rows as a CSV file with their reasons first. The file can be corrected and imported. */
export function formatSkippedRowsCsv(headers, {invalidRows, duplicateRows}, t) {
  const rows = sortBy([...invalidRows, ...duplicateRows], 'rowNumber').map((row) => [
    row.rowNumber,
    formatSkipReason(row, t),
    ...row.cells,
  ]);
  return (
    formatCsvHeader([t('dataTransfer:import.rowHeader'), t('dataTransfer:import.reasonHeader'), ...headers]) +
    formatCsvRows(rows)
  );
}
