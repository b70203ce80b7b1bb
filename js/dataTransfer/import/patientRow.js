import {EMPTY_PATIENT_VALUES} from '../../patients/patientSchema';

const SEXES_BY_SPELLING = new Map(
  Object.entries({
    f: ['f', 'female', 'woman', 'w'],
    m: ['m', 'male', 'man'],
    x: ['x', 'o', 'other', 'nonbinary', 'intersex'],
    unknown: ['', 'u', 'unk', 'unknown', 'undisclosed', 'unspecified', 'notspecified', 'declined'],
  }).flatMap(([sex, spellings]) => spellings.map((spelling) => [spelling, sex])),
);

/** What database exports write for a missing value. Not applied to names: Null and Na are surnames. */
const NULL_MARKER = /^(null|n\/?a|#n\/a|nan|\\N|-+|—)$/i;
/** A spreadsheet has rewritten a long number as 1.23E+11 and lost its digits. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
/** A spreadsheet's day count. Its epoch is unknown, and it could also be a date without separators. */
const DATE_SERIAL_NUMBER = /^\d{5}$/;

const TEXT_FIELDS = ['mrn', 'phone', 'email', 'payer', 'materialAllergies', 'notes'];

/** Splits "Last, First" or "First Last". Returns null when the boundary between the names is not certain. */
function splitFullName(fullName) {
  const commaParts = fullName.split(',');
  if (commaParts.length === 2) {
    return {lastName: commaParts[0], firstName: commaParts[1]};
  }
  const words = fullName.split(/\s+/);
  return commaParts.length === 1 && words.length === 2 ? {firstName: words[0], lastName: words[1]} : null;
}

function joinNonEmpty(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/**
 * Converts one row to a savePatient payload, or to the problems that prevent it.
 * @param {string | null} options.dob The row's date of birth as a calendar date, or null when it is unreadable.
 * @returns {{name: string, payload?: object, problems: {field: string | null, value: string, messageKey: string}[]}}
 */
export function convertPatientRow(cells, {mapping, columnCount, dob, patientSchema}) {
  const getCell = (field) => cells[mapping[field]] ?? '';
  const getOptionalCell = (field) => getCell(field).replace(NULL_MARKER, '');
  const problems = [];
  const addProblem = (field, messageKey) => {
    if (!problems.some((problem) => problem.field === field)) {
      problems.push({field, value: getCell(field), messageKey});
    }
  };

  const separateNames = {firstName: getCell('firstName'), lastName: getCell('lastName')};
  const usesFullName = getCell('fullName') !== '' && !(separateNames.firstName && separateNames.lastName);
  const names = usesFullName ? splitFullName(getCell('fullName')) : separateNames;
  const name = usesFullName ? getCell('fullName') : joinNonEmpty(Object.values(separateNames), ' ');
  if (cells.slice(columnCount).some(Boolean)) {
    return {name, problems: [{field: null, value: '', messageKey: 'dataTransfer:rowErrors.extraCells'}]};
  }
  if (!names) {
    addProblem('fullName', 'dataTransfer:rowErrors.fullName');
  }
  if (dob === null && getCell('dob') !== '') {
    addProblem('dob', `dataTransfer:rowErrors.${DATE_SERIAL_NUMBER.test(getCell('dob')) ? 'dateSerialNumber' : 'dob'}`);
  }
  const sex = SEXES_BY_SPELLING.get(
    getOptionalCell('sex')
      .toLowerCase()
      .replace(/[\s.-]/g, ''),
  );
  if (!sex) {
    addProblem('sex', 'dataTransfer:rowErrors.sex');
  }
  ['mrn', 'phone']
    .filter((field) => SCIENTIFIC_NOTATION.test(getCell(field)))
    .forEach((field) => addProblem(field, 'dataTransfer:rowErrors.roundedNumber'));

  const region = joinNonEmpty(['state', 'postalCode'].map(getOptionalCell), ' ');
  const result = patientSchema.safeParse({
    ...EMPTY_PATIENT_VALUES,
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, getOptionalCell(field)])),
    ...(names ?? {firstName: name, lastName: name}),
    dob: dob ?? '',
    sex: sex ?? 'unknown',
    address: joinNonEmpty([...['address', 'addressLine2', 'city'].map(getOptionalCell), region], ', '),
  });
  result.error?.issues.forEach(({path, message}) => addProblem(path[0], message));
  return problems.length > 0 ? {name, problems} : {name, problems, payload: result.data};
}
