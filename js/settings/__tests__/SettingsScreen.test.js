import {screen} from '@testing-library/react-native';
import {createTestMember} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {rejectEntry} from '../../sync/rejectedChanges';
import {SettingsScreen} from '../SettingsScreen';

const ADMIN_ROW_NAMES = ['Members', 'Device catalog', 'Import patients', 'Export data', 'Activity log'];

test.each(ADMIN_ROW_NAMES)('shows %s to an admin', async (name) => {
  await renderScreen(SettingsScreen, {role: 'admin'});

  expect(screen.getByRole('button', {name})).toBeVisible();
});

test.each(ADMIN_ROW_NAMES)('hides %s from a clinician', async (name) => {
  await renderScreen(SettingsScreen, {role: 'clinician'});

  expect(screen.queryByRole('button', {name})).toBeNull();
});

test('counts the members who await approval', async () => {
  await renderScreen(SettingsScreen, {
    role: 'admin',
    records: [createTestMember({id: 'pending', state: 'pending', role: null})],
  });

  expect(screen.getByText('1 waiting')).toBeVisible();
});

test('shows a lab its own code', async () => {
  await renderScreen(SettingsScreen, {role: 'technician'});

  expect(screen.getByText('HRB7K2QD')).toBeVisible();
});

test('points to the rejected changes before signing out', async () => {
  const view = await renderScreen(SettingsScreen);
  await view.write((batch) => batch.save('fabricator', {base: null, payload: {name: 'Workshop', kind: 'workshop'}}));
  await view.runOperation(() =>
    view.runtime.database.transaction((transaction) => rejectEntry(transaction, 1, 'forbidden')),
  );

  await pressElement(view, 'button', 'Sign out');

  expect(screen.getByText(/First copy what you need from Changes not saved/)).toBeVisible();
});

test('warns of unsent changes before signing out', async () => {
  const view = await renderScreen(SettingsScreen);
  const payload = {name: 'Workshop', kind: 'workshop', phone: '', email: '', isArchived: false};
  await view.write((batch) => batch.save('fabricator', {base: null, payload}));

  await pressElement(view, 'button', 'Sign out');

  expect(screen.getByRole('heading', {name: '1 change hasn’t been sent'})).toBeVisible();
});
