import {openTab} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('notification list', async ({demo, openDevice, captureScreen}) => {
  const page = await openDevice(demo.practice.clinician);
  await page.getByRole('button', {name: 'Notifications, new'}).click();
  await page.getByText('New', {exact: true}).waitFor();
  await captureScreen(page, 'notifications-unread', {isMainScreen: true});
});

test('empty notification list', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.clinician);
  await page.getByRole('button', {name: 'Notifications'}).click();
  await page.getByText('Nothing new').waitFor();
  await captureScreen(page, 'notifications-empty');
});

test('refused notifications and no device authentication', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.clinician, {query: {notifications: 'denied', biometrics: 'none'}});
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'App lock'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-refused');
});
