import {screen, userEvent} from '@testing-library/react-native';
import {
  createTestCatalogItem,
  createTestEvaluation,
  createTestOrder,
  createTestPatient,
} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {rejectEntry} from '../rejectedChanges';
import {RejectedChangesScreen} from '../rejections/RejectedChangesScreen';
import {SyncBanner} from '../SyncBanner';
import {SyncNotices} from '../SyncNotices';
import {updateSyncState} from '../syncSlice';

const patient = createTestPatient({notes: 'Mild swelling.'});
const catalogItem = createTestCatalogItem();
const evaluation = createTestEvaluation({patientId: patient.id});
const order = createTestOrder({
  patientId: patient.id,
  catalogItemId: catalogItem.id,
  options: {material: 'polypropylene'},
});
const records = [patient, catalogItem, evaluation, order];

const saveNotes = (batch) =>
  batch.save('patient', {base: patient, payload: {firstName: patient.firstName, notes: 'Redness.'}});
const pressButton = (name) => userEvent.press(screen.getByRole('button', {name}));
const readRejectedChanges = ({runtime}) => runtime.database.query('SELECT is_announced FROM rejected_changes');

/** Renders Screen after the server has rejected the first mutation of the batch with code. */
async function renderRejection(Screen, code, buildBatch) {
  const view = await renderScreen(Screen, {records});
  await view.write(buildBatch);
  await view.runOperation(() => view.runtime.database.transaction((transaction) => rejectEntry(transaction, 1, code)));
  return view;
}

describe('conflict sheet', () => {
  test('shows both versions of the fields that differ', async () => {
    await renderRejection(SyncNotices, 'version_conflict', saveNotes);

    expect(screen.getByRole('heading', {name: 'These notes changed on another device'})).toBeOnTheScreen();
    expect(screen.getByText('Mild swelling.')).toBeOnTheScreen();
    expect(screen.getByText('Redness.')).toBeOnTheScreen();
    expect(screen.queryByText('First name')).toBeNull();
  });

  test('copies the note and reloads the record', async () => {
    const view = await renderRejection(SyncNotices, 'version_conflict', saveNotes);
    const setText = jest.spyOn(view.services.clipboard, 'setText');
    const onReload = jest.fn();
    view.runtime.reloadEvents.on('reload', onReload);

    await pressButton('Copy my note and reload');

    expect(setText).toHaveBeenCalledWith('Redness.');
    expect(onReload).toHaveBeenCalledWith({recordId: patient.id, record: {...patient, isPending: false}});
    expect(await readRejectedChanges(view)).toEqual([]);
  });

  test('keeps the content when the sheet is closed without an answer', async () => {
    const view = await renderRejection(SyncNotices, 'version_conflict', saveNotes);

    await pressButton('Close');

    expect(await readRejectedChanges(view)).toEqual([{isAnnounced: true}]);
  });

  test('names a measurement with its side and unit', async () => {
    const measurements = [{...evaluation.measurements[0], value: 34, unit: 'cm'}, evaluation.measurements[1]];

    await renderRejection(SyncNotices, 'version_conflict', (batch) =>
      batch.save('evaluation', {base: evaluation, payload: {measurements}}),
    );

    expect(screen.getAllByText('Calf circumference · Right')).toHaveLength(2);
    expect(screen.getByText('34 cm')).toBeOnTheScreen();
    expect(screen.queryByText(/Foot length/)).toBeNull();
  });

  test("shows an order option by the catalog's labels", async () => {
    const payload = {catalogItemId: catalogItem.id, options: {material: 'copolymer'}};

    await renderRejection(SyncNotices, 'version_conflict', (batch) => batch.save('order', {base: order, payload}));

    expect(screen.getByText('Copolymer')).toBeOnTheScreen();
    expect(screen.getByText('María Álvarez · NG-2027-00001')).toBeOnTheScreen();
  });
});

test('explains a dropped change and keeps its text', async () => {
  const view = await renderRejection(SyncNotices, 'not_found', (batch) =>
    batch.append('comment', {payload: {orderId: order.id, body: 'Add a pad.'}}),
  );
  expect(screen.getByText(/no longer shared with your clinic/)).toBeOnTheScreen();
  expect(screen.getByText('Add a pad.')).toBeOnTheScreen();

  await pressButton('Review later');

  expect(await readRejectedChanges(view)).toEqual([{isAnnounced: true}]);
});

test('tells a removed member how many changes were not sent', async () => {
  const {runtime, runOperation} = await renderScreen(SyncNotices, {session: null});

  await runOperation(() =>
    runtime.store.dispatch(updateSyncState({removal: {clinicName: 'Northgate O&P', unsentCount: 3}})),
  );

  expect(screen.getByText(/3 changes were not sent/)).toBeOnTheScreen();
});

describe('banner', () => {
  test('counts the unsent changes while offline', async () => {
    const {write} = await renderScreen(SyncBanner, {records, isOnline: false});

    await write(saveNotes);

    expect(screen.getByText('You’re offline. 1 change will sync when you’re back.')).toBeOnTheScreen();
  });

  test('shows the progress of a long download', async () => {
    const {runtime, runOperation} = await renderScreen(SyncBanner);

    await runOperation(() =>
      runtime.store.dispatch(updateSyncState({progress: {receivedCount: 2000, totalCount: 50_000}})),
    );

    expect(screen.getByText(/2,000 of 50,000/)).toBeOnTheScreen();
  });

  test('opens the list of rejected changes', async () => {
    const {getLastNavigation} = await renderRejection(SyncBanner, 'forbidden', saveNotes);

    await pressButton('Review');

    expect(getLastNavigation().name).toBe('RejectedChanges');
  });
});

test('discards a rejected change after a confirmation', async () => {
  await renderRejection(RejectedChangesScreen, 'forbidden', saveNotes);
  expect(screen.getByText('Redness.')).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
