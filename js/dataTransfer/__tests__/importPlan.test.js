import range from 'lodash/range';
import {formatCsvHeader, formatCsvRows} from '../csvText';
import {assignColumn, listMissingFields, matchColumns} from '../import/columnMapping';
import {parseCsvTable} from '../import/csvTable';
import {parseDateCell} from '../import/dateCells';
import {createImportPlan} from '../import/importPlan';

const NOW = new Date('2027-01-11T15:00:00Z');
const HEADER = 'First name,Last name,Date of birth,MRN';
const MARIA = {firstName: 'María', lastName: 'Álvarez', dob: '1964-03-04', mrn: '004817'};

function planImport(lines, options) {
  const table = parseCsvTable(Array.isArray(lines) ? lines.join('\n') : lines);
  return createImportPlan({
    table,
    mapping: matchColumns(table.headers),
    fieldOrder: null,
    existingPatients: [],
    now: NOW,
    ...options,
  });
}

async function readPayloads(lines, options) {
  return (await planImport(lines, options)).newRows.map(({payload}) => payload);
}

describe('file layout', () => {
  test.each([
    ['commas', `${HEADER}\nMaría,Álvarez,1964-03-04,004817`],
    ['semicolons', 'First name;Last name;Date of birth;MRN\nMaría;Álvarez;1964-03-04;004817'],
    ['tabs', 'First name\tLast name\tDate of birth\tMRN\nMaría\tÁlvarez\t1964-03-04\t004817'],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\nMaría,Álvarez,1964-03-04,004817\r\n`],
    [
      'a title row with commas',
      'Patients, Northgate, January 4, 2027\n\nFirst;Last;DOB;MRN\nMaría;Álvarez;1964-03-04;004817',
    ],
    ['empty rows', `\n${HEADER}\n,,,\n\nMaría,Álvarez,1964-03-04,004817\n , ,,\n`],
    ['other header spellings', 'PATIENT_FIRST_NAME,surname,D.O.B. (y-m-d),Chart #\nMaría,Álvarez,1964-03-04,004817'],
    ['a repeated header', `${HEADER}\nMaría,Álvarez,1964-03-04,004817\n${HEADER}`],
    ['an MRN wrapped for Excel', `${HEADER}\nMaría,Álvarez,1964-03-04,="004817"`],
    ['one name column', 'Name,DOB,MRN\n"Álvarez, María",1964-03-04,004817'],
    ['decomposed accents', `${HEADER}\nMaría,Álvarez,1964-03-04,004817`.normalize('NFD')],
  ])('reads a file with %s', async (description, text) => {
    const plan = await planImport(text);

    expect(plan).toMatchObject({newRows: [{payload: MARIA}], invalidRows: [], duplicateRows: []});
  });

  test.each([
    ['encoding', `${HEADER}\nMar\uFFFDa,Alvarez,1964-03-04,1`],
    ['empty', `${HEADER}\n\n`],
    ['quotes', `${HEADER}\n"María,Álvarez,1964-03-04,1\nOwen,Fitzgerald,1950-01-02,2`],
    ['columns', 'one\ntwo'],
  ])('rejects a file with code %s', (code, text) => {
    expect(() => parseCsvTable(text)).toThrow(expect.objectContaining({code}));
  });

  test('joins address columns', async () => {
    const [payload] = await readPayloads([
      'Name,DOB,Street,City,State,Zip',
      'Owen Fitzgerald,1950-01-02,18 Alder St,Salem,MA,01970',
    ]);

    expect(payload.address).toBe('18 Alder St, Salem, MA 01970');
  });

  test('reads the cells that an export escaped', async () => {
    const text =
      formatCsvHeader(['Name', 'DOB', 'Phone', 'Notes']) +
      formatCsvRows([['Owen Fitzgerald', '1950-01-02', '+1 206 555 0100', '=1+1\n"<b>"']]);

    expect(await readPayloads(text)).toMatchObject([{phone: '+1 206 555 0100', notes: '=1+1\n"<b>"'}]);
  });
});

test('reports increasing progress up to 1', async () => {
  const fractions = [];

  await planImport([HEADER, ...range(1500).map((index) => `Given,Family${index},1950-01-02,`)], {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.2, expect.closeTo(0.73), 1]);
});

describe('column mapping', () => {
  test('prefers an MRN column to an id column', () => {
    expect(matchColumns(['ID', 'MRN']).mrn).toBe(1);
  });

  test('moves a field to the column that is assigned to it', () => {
    expect(assignColumn({dob: 0, mrn: 1}, 1, 'dob')).toEqual({dob: 1});
  });

  test('lists the required fields without a column', () => {
    expect(listMissingFields({firstName: 0})).toEqual(['lastName', 'dob']);
  });
});

describe('dates', () => {
  test.each([
    '1964-03-24',
    '1964/3/24',
    '19640324',
    '3/24/1964',
    '03-24-64',
    'March 24, 1964',
    'Mar 24th 1964',
    '24-Mar-64',
    '24 MAR 1964',
    'Tuesday, March 24, 1964',
    '1964-03-24T23:30:00-08:00',
    '3/24/1964 12:00:00 AM',
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell, '2027-01-11').monthFirst).toBe('1964-03-24');
  });

  test.each([
    ['1/11/27', '2027-01-11'],
    ['1/12/27', '1927-01-12'],
  ])('reads the two-digit year of %s as the latest that is not in the future', (cell, expected) => {
    expect(parseDateCell(cell, '2027-01-11').monthFirst).toBe(expected);
  });

  test('infers day first from a day above 12', async () => {
    const payloads = await readPayloads([HEADER, 'A,One,03/04/1964,', 'B,Two,25/12/1970,']);

    expect(payloads.map(({dob}) => dob)).toEqual(['1964-04-03', '1970-12-25']);
  });

  test.each([
    ['no date proves the order', ['A,One,03/04/1964,']],
    ['dates prove both orders', ['A,One,03/04/1964,', 'B,Two,25/12/1970,', 'C,Three,12/25/1970,']],
  ])('asks for the order when %s', async (description, lines) => {
    const plan = await planImport([HEADER, ...lines]);

    expect(plan).toMatchObject({isComplete: false, newRows: [], dateQuestion: {cell: '03/04/1964'}});
  });

  test('applies the chosen order', async () => {
    expect(await readPayloads([HEADER, 'A,One,03/04/1964,'], {fieldOrder: 'dayFirst'})).toMatchObject([
      {dob: '1964-04-03'},
    ]);
  });
});

describe('invalid rows', () => {
  test.each([
    ['lastName', 'Owen,,1950-01-02,,,'],
    ['dob', 'Owen,Fitzgerald,1950-02-30,,,'],
    ['dob', 'Owen,Fitzgerald,2030-01-02,,,'],
    ['mrn', 'Owen,Fitzgerald,1950-01-02,1.23E+11,,'],
    ['sex', 'Owen,Fitzgerald,1950-01-02,,2,'],
    ['email', 'Owen,Fitzgerald,1950-01-02,,,owen@'],
    [null, 'Owen,Fitzgerald,1950-01-02,,,,extra'],
  ])('reports field %s of the row %s with its spreadsheet row number', async (field, line) => {
    const plan = await planImport(['Patient list', `${HEADER},Sex,Email`, '', line]);

    expect(plan.invalidRows).toMatchObject([{rowNumber: 4, problems: [{field}]}]);
  });

  test('names a spreadsheet serial number as the cause', async () => {
    const plan = await planImport(['Name,DOB', 'Owen Fitzgerald,23440']);

    expect(plan.invalidRows).toMatchObject([{problems: [{messageKey: 'dataTransfer:rowErrors.dateSerialNumber'}]}]);
  });

  test('does not guess where a three-word name splits', async () => {
    const plan = await planImport(['Name,DOB', 'Maria De Cruz,1950-01-02']);

    expect(plan.invalidRows).toMatchObject([{problems: [{field: 'fullName'}]}]);
  });
});

describe('duplicates', () => {
  test.each([
    ['name', 'MARIA,alvarez,1964-03-04,'],
    ['mrn', 'Owen,Fitzgerald,1950-01-02,004817'],
  ])('matches an existing patient by %s', async (reason, line) => {
    const plan = await planImport([HEADER, line], {existingPatients: [MARIA]});

    expect(plan).toMatchObject({newRows: [], duplicateRows: [{duplicate: {reason, name: 'María Álvarez'}}]});
  });

  test('keeps the first of two equal rows', async () => {
    const plan = await planImport([HEADER, 'A,One,1950-01-02,', 'A,One,1950-01-02,']);

    expect(plan).toMatchObject({newRows: [{rowNumber: 2}], duplicateRows: [{rowNumber: 3, duplicate: {rowNumber: 2}}]});
  });

  test('imports twins, and MRNs that differ by leading zeros', async () => {
    expect(await readPayloads([HEADER, 'Ada,One,2020-01-02,017', 'Bea,One,2020-01-02,17'])).toHaveLength(2);
  });
});
