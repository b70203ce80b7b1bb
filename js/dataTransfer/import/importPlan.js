import {createPatientSchema} from '../../patients/patientSchema';
import {formatPatientName} from '../../patients/patientText';
import {toCalendarDate} from '../../utilities/dates';
import {processInChunks} from '../processInChunks';
import {inferFieldOrder, isAmbiguousDate, parseDateCell} from './dateCells';
import {DuplicateIndex} from './DuplicateIndex';
import {convertPatientRow} from './patientRow';

const CHUNK_SIZE = 1000;
/** The share of the progress that reading the dates takes. */
const DATE_PROGRESS_SHARE = 0.2;

export async function createDuplicateIndex(patients) {
  const index = new DuplicateIndex();
  await processInChunks(patients, {chunkSize: CHUNK_SIZE * 2}, (patientChunk) =>
    patientChunk.forEach((patient) => index.add(patient, {name: formatPatientName(patient)})),
  );
  return index;
}

async function parseDateColumn(rows, columnIndex, today, onProgress) {
  const dates = [];
  await processInChunks(rows, {chunkSize: CHUNK_SIZE * 2, onProgress}, (rowChunk) => {
    dates.push(...rowChunk.map(({cells}) => parseDateCell(cells[columnIndex] ?? '', today)));
  });
  return dates;
}

/**
 * Sorts the rows of a table into new patients, duplicates and invalid rows, without writing anything.
 * dateQuestion is set when the file does not prove the order of day and month. Without a chosen fieldOrder, the plan
 * then has isComplete false and no rows.
 * @param {'monthFirst' | 'dayFirst' | null} options.fieldOrder The user's answer to dateQuestion.
 */
export async function createImportPlan({table, mapping, fieldOrder, existingPatients, now, onProgress}) {
  const dates = await parseDateColumn(table.rows, mapping.dob, toCalendarDate(now), (fraction) =>
    onProgress?.(fraction * DATE_PROGRESS_SHARE),
  );
  const inferredOrder = inferFieldOrder(dates);
  const ambiguousIndex = inferredOrder ? -1 : dates.findIndex(isAmbiguousDate);
  const dateQuestion =
    ambiguousIndex < 0 ? null : {cell: table.rows[ambiguousIndex].cells[mapping.dob], ...dates[ambiguousIndex]};
  const plan = {
    dateQuestion,
    isComplete: !dateQuestion || fieldOrder !== null,
    twoDigitYearCount: dates.filter((date) => date.hasTwoDigitYear).length,
    newRows: [],
    duplicateRows: [],
    invalidRows: [],
  };
  if (!plan.isComplete) {
    return plan;
  }

  const order = dateQuestion ? fieldOrder : inferredOrder;
  const duplicateIndex = await createDuplicateIndex(existingPatients);
  const context = {mapping, columnCount: table.headers.length, patientSchema: createPatientSchema(now)};

  function addRow(row, date) {
    const dob = order ? date[order] : (date.monthFirst ?? date.dayFirst);
    const {name, payload, problems} = convertPatientRow(row.cells, {...context, dob});
    const duplicate = payload && duplicateIndex.addUnlessDuplicate(payload, {name, rowNumber: row.rowNumber});
    if (!payload) {
      plan.invalidRows.push({...row, name, problems});
    } else if (duplicate) {
      plan.duplicateRows.push({...row, name, duplicate});
    } else {
      plan.newRows.push({...row, name, payload});
    }
  }

  await processInChunks(
    table.rows.map((row, index) => [row, dates[index]]),
    {
      chunkSize: CHUNK_SIZE,
      onProgress: (fraction) => onProgress?.(DATE_PROGRESS_SHARE + fraction * (1 - DATE_PROGRESS_SHARE)),
    },
    (pairs) => pairs.forEach(([row, date]) => addRow(row, date)),
  );
  return plan;
}
