import path from 'path';
import {signInToDemoClinics} from '../../dev/demo/loadDemoData';
import {test as baseTest, getApiUrl} from './fixtures';

export {expect} from './fixtures';

const MAIN_SCREEN_VIEWPORTS = {
  small: {width: 320, height: 568},
  tablet: {width: 820, height: 1180},
};
const MAX_SETTLE_ATTEMPTS = 10;
const SETTLE_INTERVAL_MS = 150;

/** Saves a screenshot once two consecutive ones are equal, so that no transition is caught halfway. */
async function saveSettledScreenshot(page, fileName) {
  const filePath = path.join(process.env.SCREENSHOT_DIRECTORY, `${fileName}.png`);
  await page.evaluate(() => document.fonts.ready);
  let previousImage = null;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({path: filePath});
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Saves NAME-light.png and NAME-dark.png; for a main screen also NAME-small.png and NAME-tablet.png. */
async function captureScreen(page, name, {isMainScreen = false} = {}) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await saveSettledScreenshot(page, `${name}-${colorScheme}`);
  }
  if (isMainScreen) {
    const phoneViewport = page.viewportSize();
    for (const [viewportName, viewport] of Object.entries(MAIN_SCREEN_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveSettledScreenshot(page, `${name}-${viewportName}`);
    }
    await page.setViewportSize(phoneViewport);
  }
}

export const test = baseTest.extend({
  /** The demo clinics, `{practice, lab}`. All captures share them, so none may change their records. */
  demo: [async ({}, use) => use(await signInToDemoClinics(getApiUrl())), {scope: 'worker'}],

  captureScreen: async ({}, use) => use(captureScreen),
});
