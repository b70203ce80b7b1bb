import {expect} from '@playwright/test';
import find from 'lodash/find';
import {pressButton} from './evaluationSteps';

export function getVisibleText(page, text) {
  return page
    .getByText(text, {exact: typeof text === 'string'})
    .filter({visible: true})
    .last();
}

/** Looks inside the app, since a notification banner also names the order. */
export function getOrderRow(page, order) {
  return page.locator('#root').getByRole('button', {name: order.number});
}

/** Opens an order from the Orders tab, whatever its status. */
export async function openOrder(page, order) {
  await page.getByLabel(/^Search by (order number|number or patient)$/).fill(order.number);
  await getOrderRow(page, order).click();
  await expect(page.getByRole('heading', {name: order.number})).toBeVisible();
}

export async function chooseMenuItem(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('menuitem', {name, exact: true}).click();
}

export async function pressDialogButton(page, name) {
  await page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses a button whose sheet repeats its label, and confirms that sheet. */
export async function confirmAction(page, name) {
  await pressButton(page, name);
  await pressDialogButton(page, name);
}

/** Waits until the server's copy of a record, as the account receives it, has the expected fields. */
export async function expectServerRecord(account, type, id, expected) {
  await expect.poll(() => account.fetchRecord(type, id)).toMatchObject(expected);
}

/** Waits until the account's feed has a record of this type with the expected fields, and returns it. */
export async function waitForServerRecord(account, type, expected) {
  const findRecord = async () => find(await account.fetchRecords(type), expected);
  await expect.poll(findRecord).toBeDefined();
  return findRecord();
}

export async function drawSignature(page) {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.scrollIntoViewIfNeeded();
  const {x, y, height} = await pad.boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 40; step += 1) {
    const amplitude = 36 - step * 0.7;
    await page.mouse.move(x + 40 + step * 6 + 14 * Math.sin(step), y + height / 2 - amplitude * Math.sin(step + 1.2));
  }
  await page.mouse.up();
}

/** Returns the document that the preview's printer was last given. */
export function getPrintedDocument(page) {
  return page.frameLocator('#print-frame').locator('body');
}
