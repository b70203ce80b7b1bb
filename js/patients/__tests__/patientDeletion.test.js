import {fireEvent, screen} from '@testing-library/react-native';
import {createTestOrder, createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {PatientDetailScreen} from '../PatientDetailScreen';
import {RecentlyDeletedScreen} from '../RecentlyDeletedScreen';

async function requestDeletion(orderStatus) {
  const patient = createTestPatient();
  const records = [patient, createTestOrder({patientId: patient.id, status: orderStatus})];
  const view = await renderScreen(PatientDetailScreen, {records, params: {patientId: patient.id}});
  await pressElement(view, 'button', 'More actions');
  await pressElement(view, 'menuitem', 'Delete patient');
  return view;
}

function renderRecentlyDeleted() {
  return renderScreen(RecentlyDeletedScreen, {records: [createTestPatient({deletedAt: '2027-01-01T15:00:00.000Z'})]});
}

test('deletes a patient who has only draft orders', async () => {
  const view = await requestDeletion('draft');

  await pressElement(view, 'button', 'Delete patient');

  expect(await view.getOutbox()).toMatchObject([{type: 'deletePatient'}]);
});

test('blocks the deletion of a patient with a non-draft order', async () => {
  const view = await requestDeletion('cancelled');

  expect(screen.getByText(/the record must be kept/)).toBeOnTheScreen();
  expect(await view.getOutbox()).toEqual([]);
});

test('shows the remaining retention time of a deleted patient', async () => {
  await renderRecentlyDeleted();

  expect(screen.getByText('Erased for good in 20 days')).toBeOnTheScreen();
});

test('restores a deleted patient', async () => {
  const view = await renderRecentlyDeleted();

  await pressElement(view, 'button', 'Restore');

  expect(await view.getOutbox()).toMatchObject([{type: 'restorePatient'}]);
});

test('queues one restorePatient for two taps on Restore', async () => {
  const view = await renderRecentlyDeleted();
  const restoreButton = screen.getByRole('button', {name: 'Restore'});

  await view.runOperation(() => {
    fireEvent.press(restoreButton);
    fireEvent.press(restoreButton);
  });

  expect(await view.getOutbox()).toHaveLength(1);
});
