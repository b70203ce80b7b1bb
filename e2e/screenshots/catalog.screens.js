import {pressButton} from '../evaluationSteps';
import {openTab} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('catalog editor', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.admin);
  async function captureSheet(rowName, screenName) {
    await page.getByRole('button', {name: rowName}).click();
    await captureScreen(page, screenName);
    await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  }

  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /Device catalog/}).click();
  await captureScreen(page, 'catalog-list', {isMainScreen: true});
  await page.getByRole('button', {name: /Solid AFO/}).click();
  await captureScreen(page, 'catalog-device');

  await captureSheet(/^Calf circumference/, 'catalog-measurement');
  await captureSheet(/^Color/, 'catalog-color-option');
  await captureSheet(/^Add option$/, 'catalog-new-option');
  await captureSheet(/^L1960/, 'catalog-billing-code');
  await captureScreen(page, 'catalog-device-options');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add device');
  await pressButton(page, 'Save device');
  await captureScreen(page, 'catalog-new-device-errors');
});
