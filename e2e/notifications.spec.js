import {openTab, restartApp, setOffline} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const WITH_BANNERS = {query: {banners: 'on'}};

function getBanner(page) {
  return page.locator('.notification-banner');
}

test('acceptance 7: advancing an order pushes its number and no patient name to the clinician', async ({
  practice,
  lab,
  openDevice,
}) => {
  const patient = await practice.createPatient({firstName: 'Rosa', lastName: 'Kowalski'});
  const order = await practice.createOrder({status: 'submitted', lab, patient});
  const clinicianPage = await openDevice(practice.clinician, WITH_BANNERS);
  const technicianPage = await openDevice(lab.technician);

  await technicianPage.getByText(order.number).first().click();
  await technicianPage.getByRole('button', {name: 'Start fabrication'}).click();
  await technicianPage.getByRole('dialog').getByRole('button', {name: 'Start fabrication'}).click();

  await expect(getBanner(clinicianPage)).toHaveText(`Order ${order.number}In fabrication`);
  await expect(getBanner(clinicianPage)).not.toContainText(/Rosa|Kowalski/);
});

test('pressing a notification opens its order', async ({practice, lab, openDevice}) => {
  const page = await openDevice(lab.technician, WITH_BANNERS);
  const order = await practice.createOrder({status: 'submitted', lab});

  await getBanner(page).click();

  await expect(page.getByRole('heading', {name: order.number})).toBeVisible();
});

test('a message sent while the phone was offline arrives when it reconnects', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'submitted', lab});
  const page = await openDevice(practice.clinician, WITH_BANNERS);
  await page.getByText(order.number).waitFor();
  await setOffline(page, true);
  await restartApp(page);
  await lab.technician.pushOrderCommand('advanceOrder', order.id);

  await setOffline(page, false);

  await expect(getBanner(page)).toContainText(order.number);
});

test('the status still updates when the phone refuses notifications', async ({practice, lab, openDevice}) => {
  const order = await practice.createOrder({status: 'in_fabrication', lab});
  const page = await openDevice(practice.clinician, {query: {banners: 'on', notifications: 'denied'}});

  await lab.technician.pushOrderCommand('advanceOrder', order.id);

  await expect(page.getByRole('button', {name: new RegExp(order.number)})).toContainText('Ready');
  await expect(getBanner(page)).toHaveCount(0);
});

test('turning notifications off is stored on the server', async ({practice, openDevice}) => {
  const page = await openDevice(practice.clinician);
  await openTab(page, 'Settings');

  await page.getByRole('switch', {name: 'Order notifications'}).click();

  await expect.poll(async () => (await practice.clinician.http.get('/me')).data.membership.pushOptIn).toBe(false);
});
