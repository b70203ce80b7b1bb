import {screen} from '@testing-library/react-native';
import {createTestAccount} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText, pressElement} from '../../../dev/testing/userActions';
import {ProfileScreen} from '../ProfileScreen';

function createAccountWithUser(userFields) {
  const account = createTestAccount();
  return {...account, user: {...account.user, ...userFields}};
}

test('shows the changed name', async () => {
  const view = await renderScreen(ProfileScreen, {
    api: {'PATCH /me': (userFields) => [200, createAccountWithUser(userFields)]},
  });

  await pressElement(view, 'button', 'Change name');
  await enterText(view, 'Your name', 'Dana Okafor');
  await pressElement(view, 'button', 'Save name');

  expect(screen.getByText('Dana Okafor')).toBeVisible();
});

test('offers no password change to an Apple account', async () => {
  await renderScreen(ProfileScreen, {session: {account: createAccountWithUser({hasPassword: false})}});

  expect(screen.queryByRole('button', {name: 'Change password'})).toBeNull();
});

test('explains that the last admin cannot leave', async () => {
  const view = await renderScreen(ProfileScreen, {
    role: 'admin',
    api: {'DELETE /membership': () => [409, {code: 'last_admin'}]},
  });

  await pressElement(view, 'button', 'Leave clinic');
  await pressElement(view, 'button', 'Leave clinic');

  expect(screen.getByText(/Make another member an admin first/)).toBeOnTheScreen();
});
