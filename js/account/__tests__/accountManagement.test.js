import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_NOW} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {ChangePasswordScreen} from '../ChangePasswordScreen';
import {DeleteAccountScreen} from '../DeleteAccountScreen';
import {DeviceSessionsScreen} from '../DeviceSessionsScreen';

test('ChangePasswordScreen marks an incorrect current password', async () => {
  const view = await renderScreen(ChangePasswordScreen, {
    api: {'POST /me/password': () => [401, {code: 'invalid_credentials'}]},
  });

  fireEvent.changeText(screen.getByLabelText('Current password'), 'incorrect-password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'plaster-caliper-42');
  await pressElement(view, 'button', 'Change password');

  expect(screen.getByRole('alert')).toHaveTextContent(/That isn’t your current password/);
});

describe('DeleteAccountScreen', () => {
  async function requestDeletion(deleteAccount) {
    const view = await renderScreen(DeleteAccountScreen, {role: 'admin', api: {'POST /me/deletion': deleteAccount}});
    fireEvent.changeText(screen.getByLabelText('Password'), 'plaster-caliper-42');
    await pressElement(view, 'button', 'Delete my account');
    await pressElement(view, 'button', 'Delete account');
    return view;
  }

  test('signs out after the deletion', async () => {
    const view = await requestDeletion(() => [204]);

    expect(view.runtime.store.getState().session.status).toBe('signedOut');
  });

  test('sends the last admin to the member list', async () => {
    const view = await requestDeletion(() => [409, {code: 'last_admin'}]);

    await pressElement(view, 'button', 'Members');

    expect(view.getLastNavigation().name).toBe('Members');
  });

  test('closes the clinic only after a second confirmation', async () => {
    const deleteAccount = jest.fn(({closeClinic}) => (closeClinic ? [204] : [409, {code: 'clinic_closure_required'}]));
    const view = await requestDeletion(deleteAccount);
    expect(deleteAccount).toHaveBeenCalledTimes(1);

    await pressElement(view, 'button', 'Close clinic and delete account');

    expect(deleteAccount.mock.lastCall[0]).toEqual({password: 'plaster-caliper-42', closeClinic: true});
  });
});

describe('DeviceSessionsScreen', () => {
  const times = {createdAt: new Date(TEST_NOW).toISOString(), lastUsedAt: new Date(TEST_NOW).toISOString()};

  test('signs out another device', async () => {
    const sessions = [
      {id: 'current', deviceName: 'iPhone', isCurrent: true, ...times},
      {id: 'other', deviceName: 'Front desk iPad', isCurrent: false, ...times},
    ];
    const revokeSession = () => [204, sessions.pop()];
    const api = {
      'GET /me/sessions': () => [200, {sessions: [...sessions]}],
      'DELETE /me/sessions/other': revokeSession,
    };
    const view = await renderScreen(DeviceSessionsScreen, {api});

    await pressElement(view, 'button', 'Sign out Front desk iPad');
    await pressElement(view, 'button', 'Sign out device');

    expect(await screen.findByText('No other devices')).toBeVisible();
  });

  test('offers Retry when the server is unreachable', async () => {
    await renderScreen(DeviceSessionsScreen);

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  });
});
