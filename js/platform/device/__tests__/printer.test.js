import {generatePDF} from 'react-native-html-to-pdf';
import Print from 'react-native-print';
import {createPrinter} from '../printer';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-print', () => ({print: jest.fn()}));

function createTestPrinter() {
  const files = {removeFile: jest.fn()};
  const sharer = {shareFile: jest.fn()};
  return {files, sharer, printer: createPrinter({files, sharer})};
}

beforeEach(() => {
  generatePDF.mockReset().mockImplementation(async ({html}) => ({filePath: `/tmp/${html}.pdf`}));
  Print.print.mockReset();
});

test('prints the generated PDF', async () => {
  await createTestPrinter().printer.printHtml({html: 'sheet', name: 'NO-2027-00042'});

  expect(Print.print).toHaveBeenCalledWith({filePath: '/tmp/sheet.pdf', jobName: 'NO-2027-00042'});
});

test('removes the PDF when printing fails', async () => {
  Print.print.mockRejectedValue(new Error('No printer'));
  const {files, printer} = createTestPrinter();

  await expect(printer.printHtml({html: 'sheet', name: 'NO-2027-00042'})).rejects.toThrow('No printer');

  expect(files.removeFile).toHaveBeenCalledWith('/tmp/sheet.pdf');
});

test('starts a conversion only after the previous job has ended', async () => {
  const {files, printer} = createTestPrinter();

  await Promise.all([printer.printHtml({html: 'first', name: 'A'}), printer.printHtml({html: 'second', name: 'B'})]);

  expect(generatePDF.mock.invocationCallOrder[1]).toBeGreaterThan(files.removeFile.mock.invocationCallOrder[0]);
});

test('runs the next job after a failed one', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Conversion failed'));
  const {printer} = createTestPrinter();

  const results = await Promise.allSettled([
    printer.printHtml({html: 'first', name: 'A'}),
    printer.printHtml({html: 'second', name: 'B'}),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

test.each(['NO-2027-00042', 'NO-2027-00042.pdf'])('shares %s with one .pdf extension', async (name) => {
  const {sharer, printer} = createTestPrinter();

  await printer.sharePdf({html: 'sheet', name});

  expect(sharer.shareFile).toHaveBeenCalledWith({
    path: '/tmp/sheet.pdf',
    name: 'NO-2027-00042.pdf',
    mime: 'application/pdf',
  });
});
