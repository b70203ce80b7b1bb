import {openTab} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

const IMPORT_FILE = [
  'Last,First,DOB,Gender,Chart #,Referred by',
  'Álvarez,María,03/04/1964,F,004817,Dr. Shah',
  'Fitzgerald,Owen,01/02/1950,M,000032,',
  'Kowalski,Rosa,unknown,F,000033,',
  'Alvarez,Maria,03/04/1964,F,,',
].join('\n');

test('dataTransfer: import and export', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.admin);
  const clickButton = (name) => page.getByRole('button', {name, exact: true}).click();
  await openTab(page, 'Settings');
  await clickButton('Import patients');
  await captureScreen(page, 'import-start');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('Choose a file');
  await (await fileChooser).setFiles({name: 'patients.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_FILE)});
  await page.getByText('Which date is').waitFor();
  await captureScreen(page, 'import-date-order');
  await page.getByRole('radio', {name: 'Mar 4, 1964'}).click();
  await page.getByText('Will be added').waitFor();
  await captureScreen(page, 'import-preview', {isMainScreen: true});
  await clickButton('Import 2 patients');
  await captureScreen(page, 'import-confirmation');
  await clickButton('Import');
  await page.getByText('2 patients imported').waitFor();
  await captureScreen(page, 'import-result');
  await clickButton('Close');
  await clickButton('Export data');
  await captureScreen(page, 'export');
});
