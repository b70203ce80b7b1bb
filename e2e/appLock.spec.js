import {answerFaceId, enableAppLock} from './support/appLockActions';
import {restartApp, setInBackground} from './support/deviceActions';
import {expect, test} from './support/fixtures';

test('a cold start stays locked until device authentication succeeds', async ({practice, openDevice}) => {
  const page = await openDevice(practice.clinician);
  await enableAppLock(page);

  await restartApp(page);
  await answerFaceId(page, 'No match');
  await expect(page.getByRole('heading', {name: 'Trimline is locked'})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Orders'})).toBeHidden();

  await page.getByRole('button', {name: 'Unlock'}).click();
  await answerFaceId(page, 'Match');
  await expect(page.getByRole('tab', {name: 'Orders'})).toBeVisible();
});

test('the app locks after five minutes in the background', async ({practice, openDevice}) => {
  const page = await openDevice(practice.clinician);
  await enableAppLock(page);

  await setInBackground(page, true);
  await page.clock.setSystemTime(Date.now() + 5 * 60 * 1000 + 1000);
  await setInBackground(page, false);

  await expect(page.getByText('Trimline is locked')).toBeVisible();
});
