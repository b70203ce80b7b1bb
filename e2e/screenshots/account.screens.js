import {openTab, setOffline, signIn} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

function clickButton(page, name) {
  return page.getByRole('button', {name}).click();
}

function goBack(page) {
  return page.getByRole('button', {name: /^(Back|Close)$/}).click();
}

test('account: sign-in', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice();
  await page.getByLabel('Email', {exact: true}).waitFor();
  await captureScreen(page, 'sign-in', {isMainScreen: true});
  await signIn(page, {email: practice.clinician.email, password: 'incorrect-password'});
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');
  await clickButton(page, 'Create an account');
  await clickButton(page, 'Create account');
  await captureScreen(page, 'create-account-errors');
  await goBack(page);
  await clickButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await clickButton(page, 'Email me a code');
  await page.getByLabel('Code', {exact: true}).waitFor();
  await captureScreen(page, 'reset-password');
});

test('account: onboarding', async ({api, practice, openDevice, captureScreen}) => {
  const page = await openDevice(await api.registerUser({displayName: 'Priya Raman'}), {waitForHome: false});
  await page.getByText('Set up your clinic').waitFor();
  await captureScreen(page, 'choose-clinic');
  await clickButton(page, 'Create a clinic');
  await captureScreen(page, 'create-clinic');
  await clickButton(page, 'Time zone');
  await captureScreen(page, 'time-zone-sheet');
  await goBack(page);
  await goBack(page);
  await clickButton(page, 'Join a clinic');
  await page.getByLabel('Invite code').fill(practice.clinic.inviteCode);
  await captureScreen(page, 'join-clinic');
  await clickButton(page, 'Ask to join');
  await page.getByText('Waiting for approval').waitFor();
  await captureScreen(page, 'awaiting-approval');
  await clickButton(page, 'More actions');
  await captureScreen(page, 'onboarding-menu');
});

test('account: members', async ({practice, openDevice, captureScreen}) => {
  await practice.addPendingMember({displayName: 'Priya Raman'});
  await practice.addMember({displayName: 'Maximiliana Featherstonehaugh-Oyelaran, CPO', role: 'clinician'});
  const page = await openDevice(practice.admin);
  await openTab(page, 'Settings');
  await page.getByText('1 waiting').waitFor();
  await captureScreen(page, 'settings-admin', {isMainScreen: true});
  await clickButton(page, 'Members');
  await page.getByText('Priya Raman').waitFor();
  await captureScreen(page, 'members', {isMainScreen: true});
  await clickButton(page, 'Priya Raman');
  await captureScreen(page, 'member-approval');
  await goBack(page);
  await clickButton(page, practice.clinician.displayName);
  await captureScreen(page, 'member-role');
  await clickButton(page, 'Remove from clinic');
  await captureScreen(page, 'member-removal');
  await goBack(page);
  await clickButton(page, 'Invite a colleague');
  await page.getByText(practice.clinic.inviteCode).waitFor();
  await captureScreen(page, 'invite-member');
  await goBack(page);
  await goBack(page);
  await setOffline(page, true);
  await clickButton(page, 'Members');
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(page, 'members-offline');
});

test('account: clinic settings', async ({practice, lab, openDevice, captureScreen}) => {
  await practice.createOrder({status: 'ready', lab});
  const page = await openDevice(practice.admin);
  await openTab(page, 'Settings');
  await page.getByText('1 linked').waitFor();
  await clickButton(page, 'Clinic details');
  await captureScreen(page, 'clinic-details');
  await goBack(page);
  await clickButton(page, 'Labs');
  await captureScreen(page, 'labs');
  await clickButton(page, 'Link a lab');
  await captureScreen(page, 'link-lab');
  await goBack(page);
  await goBack(page);
  await clickButton(page, 'Other fabricators');
  await captureScreen(page, 'fabricators-empty');
  await clickButton(page, 'Add a fabricator');
  await page.getByLabel('Name', {exact: true}).fill('Northgate workshop');
  await captureScreen(page, 'fabricator-form');
  await clickButton(page, 'Save fabricator');
  await captureScreen(page, 'fabricators');
  await goBack(page);
  await clickButton(page, 'Activity log');
  await page.getByText('Submitted an order').waitFor();
  await captureScreen(page, 'activity-log');
});

test('account: profile', async ({lab, openDevice, captureScreen}) => {
  const page = await openDevice(lab.technician);
  await openTab(page, 'Settings');
  await page.getByText(lab.clinic.labCode).waitFor();
  await captureScreen(page, 'settings-lab');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
  await goBack(page);
  await clickButton(page, lab.technician.email);
  await captureScreen(page, 'profile');
  await clickButton(page, 'Change name');
  await captureScreen(page, 'change-name');
  await goBack(page);
  for (const [buttonName, fileName] of [
    ['Change password', 'change-password'],
    ['Signed-in devices', 'signed-in-devices'],
    ['Delete account', 'delete-account'],
  ]) {
    await clickButton(page, buttonName);
    await captureScreen(page, fileName);
    await goBack(page);
  }
});
