import {answerFaceId, enableAppLock} from '../support/appLockActions';
import {restartApp, setInBackground} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('app lock', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.clinician);
  await enableAppLock(page);
  await setInBackground(page, true);
  await captureScreen(page, 'app-switcher-cover');

  await restartApp(page);
  await answerFaceId(page, 'No match');
  await captureScreen(page, 'app-lock', {isMainScreen: true});
});
