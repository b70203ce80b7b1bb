import {expect} from '@playwright/test';
import {openTab} from './deviceActions';

export async function answerFaceId(page, result) {
  await page.getByRole('button', {name: result, exact: true}).click();
}

export async function enableAppLock(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'App lock'}).click();
  await answerFaceId(page, 'Match');
  await expect(page.getByRole('switch', {name: 'App lock'})).toBeChecked();
  await expect(page.getByRole('switch', {name: 'App lock'})).toBeEnabled();
}
