import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  createTestCatalogItem,
  createTestDelivery,
  createTestFabricator,
  createTestOrder,
  createTestPatient,
} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {DataExportScreen} from '../export/DataExportScreen';
import {importPatients} from '../import/importPatients';
import {PatientImportScreen} from '../import/PatientImportScreen';

describe('PatientImportScreen', () => {
  async function openFile(lines) {
    const view = await renderScreen(PatientImportScreen, {role: 'admin'});
    const path = await view.services.files.writeTemporaryFile('patients.csv', lines.join('\n'));
    jest.spyOn(view.services.pickers, 'pickDocument').mockResolvedValue({path, name: 'patients.csv', byteCount: 100});
    await pressElement(view, 'button', 'Choose a file');
    return view;
  }

  async function confirmImport(view) {
    await screen.findByText('Import 1 patient');
    await pressElement(view, 'button', 'Import 1 patient');
    await pressElement(view, 'button', 'Import');
    await screen.findByText('1 patient imported');
    return view.getOutbox();
  }

  test('previews an invalid row without writing', async () => {
    const view = await openFile(['Name,DOB', 'Owen Fitzgerald,1950-01-02', 'Rosa Kowalski,soon']);

    expect(await screen.findByText('Date of birth “soon”: Write it as year-month-day, like 1964-03-04.')).toBeVisible();
    expect(await view.getOutbox()).toEqual([]);
  });

  test('imports with the date order that the user chose', async () => {
    const view = await openFile(['Name,DOB', 'Owen Fitzgerald,03/04/1964']);

    await screen.findByText('Which date is 03/04/1964?');
    await pressElement(view, 'radio', /Apr 3, 1964/);

    expect(await confirmImport(view)).toMatchObject([{type: 'savePatient', payload: {dob: '1964-04-03'}}]);
  });

  test('imports a column that the user matched', async () => {
    const view = await openFile(['Name,Geburtstag', 'Owen Fitzgerald,1950-01-02']);

    await pressElement(view, 'button', /Geburtstag/);
    await pressElement(view, 'radio', 'Date of birth');

    expect(await confirmImport(view)).toMatchObject([{payload: {dob: '1950-01-02'}}]);
  });

  test('names the row with an unbalanced quote', async () => {
    await openFile(['Name,DOB', '"Owen Fitzgerald,1950-01-02']);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Row 2 has a quotation mark/);
  });
});

test('importPatients saves nothing when it is repeated', async () => {
  const {runtime, runOperation} = await renderScreen(() => null, {role: 'admin'});
  const newRows = [
    {name: 'Owen Fitzgerald', payload: {firstName: 'Owen', lastName: 'Fitzgerald', dob: '1950-01-02', mrn: ''}},
  ];
  const runImport = () =>
    runOperation(() => importPatients({database: runtime.database, write: runtime.write, newRows}));

  expect([await runImport(), await runImport()]).toEqual([1, 0]);
});

describe('DataExportScreen', () => {
  async function exportTable(tableName, records) {
    const view = await renderScreen(DataExportScreen, {role: 'admin', records});
    const sharedFile = new Promise((resolve) =>
      jest.spyOn(view.services.sharer, 'shareFile').mockImplementation(resolve),
    );
    await pressElement(view, 'radio', new RegExp(`^\\d+ ${tableName.slice(0, -1)}`));
    await pressElement(view, 'button', `Export ${tableName}`);
    const {path} = await view.runOperation(() => sharedFile);
    return {
      view,
      rows: Papa.parse(await view.services.files.readText(path), {header: true, skipEmptyLines: true}).data,
    };
  }

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])('escapes the formula %j', async (notes) => {
    const {rows} = await exportTable('patients', [createTestPatient({notes})]);

    expect(rows[0].Notes).toBe(`'${notes}`);
  });

  test('omits deleted patients', async () => {
    const {rows} = await exportTable('patients', [
      createTestPatient({id: 'kept', mrn: '004817'}),
      createTestPatient({id: 'deleted', deletedAt: '2027-01-08T12:00:00.000Z'}),
    ]);

    expect(rows).toMatchObject([{MRN: '004817'}]);
  });

  test('records the export for the audit log', async () => {
    const {view} = await exportTable('patients', [createTestPatient()]);

    expect(await view.getOutbox()).toMatchObject([
      {type: 'recordAccess', payload: {action: 'export', recordType: 'clinic'}},
    ]);
  });

  test('prefers the signed billing lines to the order’s', async () => {
    const line = {code: 'L1960', description: 'AFO', side: 'right', quantity: 1};
    const order = createTestOrder({status: 'delivered', billingCodes: [line]});
    const delivery = createTestDelivery({
      orderId: order.id,
      state: 'delivered',
      completedAt: '2027-01-08T12:00:00.000Z',
      proofOfDelivery: {items: [{...line, code: 'L1970'}]},
    });

    const {rows} = await exportTable('orders', [order, delivery]);

    expect(rows[0]['Billing codes']).toBe('L1970-RT x1');
  });

  test('names an order’s patient, device, fabricator and delivery date', async () => {
    const patient = createTestPatient({lastName: 'Álvarez'});
    const catalogItem = createTestCatalogItem({name: 'Solid AFO'});
    const fabricator = createTestFabricator({name: 'Back room'});
    const order = createTestOrder({
      patientId: patient.id,
      catalogItemId: catalogItem.id,
      labClinicId: null,
      fabricatorId: fabricator.id,
      status: 'delivered',
    });
    const delivery = createTestDelivery({
      orderId: order.id,
      state: 'delivered',
      completedAt: '2027-01-08T12:00:00.000Z',
    });

    const {rows} = await exportTable('orders', [patient, catalogItem, fabricator, order, delivery]);

    expect(rows).toMatchObject([
      {
        'Last name': 'Álvarez',
        Device: 'Solid AFO',
        Fabricator: 'Back room',
        Status: 'Delivered',
        Delivered: '2027-01-08',
      },
    ]);
  });
});
