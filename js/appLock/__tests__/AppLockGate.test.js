import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Text} from 'react-native';
import {TEST_NOW} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {AppLockSettingRow} from '../AppLockSettingRow';

const MINUTE_MS = 60 * 1000;

function SettingsWithPatientName() {
  return (
    <>
      <Text>María Álvarez</Text>
      <AppLockSettingRow />
    </>
  );
}

function changeAppState(appState) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

function pressLockSwitch() {
  fireEvent.press(screen.getByRole('switch', {name: 'App lock'}));
}

/** renderScreen's providers include AppLockGate. Authentication fails after the set-up, so that a lock stays shown. */
async function renderApp({isLockEnabled, isAvailable = true}) {
  AppState.addEventListener.mockClear();
  let nowMs = new Date(TEST_NOW).getTime();
  const authenticate = jest.fn().mockResolvedValue(true);
  const {runOperation} = await renderScreen(SettingsWithPatientName, {
    services: {
      clock: {now: () => new Date(nowMs)},
      deviceAuthentication: {isAvailable: async () => isAvailable, authenticate},
    },
  });
  if (isLockEnabled) {
    await runOperation(pressLockSwitch);
  }
  authenticate.mockResolvedValue(false);

  async function returnAfterMinutes(minuteCount) {
    await changeAppState('background');
    nowMs += minuteCount * MINUTE_MS;
    await changeAppState('active');
  }
  return {authenticate, returnAfterMinutes, runOperation};
}

test('hides the screens after 5 minutes in the background', async () => {
  const {returnAfterMinutes} = await renderApp({isLockEnabled: true});

  await returnAfterMinutes(5);

  expect(screen.getByText('Trimline is locked')).toBeOnTheScreen();
  expect(screen.queryByText('María Álvarez')).toBeNull();
});

test('does not add up separate short absences', async () => {
  const {returnAfterMinutes} = await renderApp({isLockEnabled: true});

  await returnAfterMinutes(4);
  await returnAfterMinutes(4);

  expect(screen.queryByText('Trimline is locked')).toBeNull();
});

test('does not lock while the setting is off', async () => {
  const {returnAfterMinutes} = await renderApp({isLockEnabled: false});

  await returnAfterMinutes(60);

  expect(screen.queryByText('Trimline is locked')).toBeNull();
});

test('shows the screens again after a successful authentication', async () => {
  const {authenticate, returnAfterMinutes} = await renderApp({isLockEnabled: true});
  await returnAfterMinutes(5);
  authenticate.mockResolvedValue(true);

  fireEvent.press(screen.getByRole('button', {name: 'Unlock'}));

  expect(await screen.findByText('María Álvarez')).toBeOnTheScreen();
});

test('covers the screens in the app switcher, also with the setting off', async () => {
  await renderApp({isLockEnabled: false});

  await changeAppState('inactive');

  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
});

test('keeps the setting on when authentication fails', async () => {
  const {authenticate, runOperation} = await renderApp({isLockEnabled: true});

  await runOperation(pressLockSwitch);

  expect(authenticate).toHaveBeenLastCalledWith({promptMessage: 'Turn off app lock'});
  expect(screen.getByRole('switch', {name: 'App lock'})).toBeChecked();
});

test('disables the setting on a phone without device authentication', async () => {
  await renderApp({isLockEnabled: false, isAvailable: false});

  expect(screen.getByRole('switch', {name: 'App lock'})).toBeDisabled();
});
