import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeNotifier} from '../../../dev/fakes/device/FakeNotifier';
import {createTestAccount} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {NotificationSettingRow} from '../NotificationSettingRow';

function createAccount({pushOptIn}) {
  const account = createTestAccount();
  return {...account, membership: {...account.membership, pushOptIn}};
}

function getSwitch() {
  return screen.getByRole('switch', {name: 'Order notifications'});
}

test('opting in shows the refused state when the permission request is denied', async () => {
  await renderScreen(NotificationSettingRow, {
    session: {account: createAccount({pushOptIn: false})},
    services: {notifier: new FakeNotifier({permissionResponse: 'denied'})},
    api: {'PATCH /me': (body) => [200, createAccount(body)]},
  });

  fireEvent.press(getSwitch());

  expect(await screen.findByText(/Blocked on this phone/)).toBeOnTheScreen();
  expect(getSwitch()).toBeChecked();
});

test('the refused state links to the system settings', async () => {
  const links = {openSettings: jest.fn()};
  await renderScreen(NotificationSettingRow, {
    services: {links, notifier: new FakeNotifier({permissionStatus: 'denied'})},
  });

  fireEvent.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(links.openSettings).toHaveBeenCalled();
});

test('the switch returns to its stored value when the request fails', async () => {
  const patchMe = jest.fn(() => [500, {code: 'internal'}]);
  await renderScreen(NotificationSettingRow, {api: {'PATCH /me': patchMe}});

  fireEvent.press(getSwitch());

  await waitFor(() => expect(patchMe).toHaveBeenCalled());
  await waitFor(() => expect(getSwitch()).toBeEnabled());
  expect(getSwitch()).toBeChecked();
});
