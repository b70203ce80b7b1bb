import {readFile} from 'fs/promises';
import range from 'lodash/range';
import Papa from 'papaparse';
import {openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';

/** The default spans two write chunks and three sync requests. */
const LARGE_IMPORT_ROW_COUNT = Number(process.env.IMPORT_ROW_COUNT ?? 2600);

const LEGACY_EXPORT = [
  '\uFEFFPatient list, printed 01/04/2027',
  '',
  'LAST NAME;FIRST NAME;DOB;Chart #',
  'Álvarez;María;03/04/1964;004817',
  ';;;',
  'Fitzgerald;Owen;2 Jan 1950;000032',
  'Kowalski;Rosa;;000033',
  'Alvarez;Maria;03/04/1964;',
].join('\r\n');

async function openSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name}).click();
}

async function chooseImportFile(page, text) {
  await openSettingsRow(page, 'Import patients');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a file'}).click();
  await (await fileChooser).setFiles({name: 'patients.csv', mimeType: 'text/csv', buffer: Buffer.from(text)});
}

async function confirmImport(page, patientCountText) {
  await page.getByRole('button', {name: `Import ${patientCountText}`}).click();
  await page.getByRole('button', {name: 'Import', exact: true}).click();
}

async function downloadExport(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: buttonName}).click();
  return Papa.parse(await readFile(await (await download).path(), 'utf8'), {header: true, skipEmptyLines: true}).data;
}

test('workflow: an admin imports a CSV file, and importing it again adds nobody', async ({practice, openDevice}) => {
  const page = await openDevice(practice.admin);
  await chooseImportFile(page, LEGACY_EXPORT);
  await page.getByRole('radio', {name: 'Mar 4, 1964'}).click();
  await expect(page.getByText('Date of birth is missing.')).toBeVisible();
  await expect(page.getByText('Same name and date of birth as row 4')).toBeVisible();
  await confirmImport(page, '2 patients');
  await page.getByRole('button', {name: 'View patients'}).click();

  await chooseImportFile(page, LEGACY_EXPORT);
  await page.getByRole('radio', {name: 'Mar 4, 1964'}).click();

  await expect(page.getByLabel('3 Duplicates')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Import patients'})).toBeDisabled();
  await expect
    .poll(async () => (await practice.admin.fetchRecords('patient')).map(({mrn, dob}) => `${mrn} ${dob}`).sort())
    .toEqual(['000032 1950-01-02', '004817 1964-03-04']);
});

test('workflow: a large import reaches the server', async ({practice, openDevice}) => {
  test.slow();
  const lines = range(LARGE_IMPORT_ROW_COUNT).map(
    (index) => `Given${index},Family${index},${1 + (index % 12)}/${1 + (index % 28)}/${1930 + (index % 90)},0${index}`,
  );
  const patientCountText = `${LARGE_IMPORT_ROW_COUNT.toLocaleString('en-US')} patients`;
  const page = await openDevice(practice.admin);
  await chooseImportFile(page, ['First name,Last name,DOB,MRN', ...lines].join('\n'));
  const startTime = Date.now();

  await confirmImport(page, patientCountText);

  await page.getByText(`${patientCountText} imported`).waitFor({timeout: 60_000});
  console.log(`Previewed and imported ${patientCountText} in ${Date.now() - startTime} ms`);
  await expect
    .poll(async () => (await practice.admin.fetchRecords('patient')).length, {timeout: 240_000})
    .toBe(LARGE_IMPORT_ROW_COUNT);
});

test('workflow: an admin exports patients with cells that a spreadsheet cannot run', async ({practice, openDevice}) => {
  await practice.createPatient({lastName: 'O’Connor', mrn: '004817', notes: '=1+1\n"<b>"'});
  const page = await openDevice(practice.admin);
  await openSettingsRow(page, 'Export data');

  const rows = await downloadExport(page, 'Export patients');

  expect(rows).toMatchObject([{'Last name': 'O’Connor', MRN: '004817', Notes: '\'=1+1\n"<b>"'}]);
});

test('workflow: an admin exports orders', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'delivered', lab});
  const page = await openDevice(practice.admin);
  await openSettingsRow(page, 'Export data');
  await page.getByRole('radio', {name: '1 order'}).click();

  const rows = await downloadExport(page, 'Export orders');

  expect(rows).toMatchObject([
    {'Order number': order.number, Status: 'Delivered', Device: 'Solid AFO', Fabricator: lab.clinic.name},
  ]);
});
