import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {HomeScreen} from '../HomeScreen';

test.each([
  ['clinician', ['Orders', 'Patients', 'Deliveries', 'Settings']],
  ['technician', ['Orders', 'Settings']],
])('shows the tabs of a %s', async (role, expectedLabels) => {
  await renderScreen(HomeScreen, {role});

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test('opens the tab named by the route', async () => {
  await renderScreen(HomeScreen, {params: {tab: 'settings'}});

  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Settings');
});

test('shows only the selected tab’s screen', async () => {
  const {runOperation} = await renderScreen(HomeScreen);

  await runOperation(() => fireEvent.press(screen.getByRole('tab', {name: 'Settings'})));

  expect(screen.getByRole('heading', {name: 'Settings'})).toBeVisible();
  expect(screen.queryByRole('heading', {name: 'Orders'})).toBeNull();
});
