import {randomUUID} from 'crypto';
import {openTab, signIn} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const NEW_PASSWORD = 'velcro-rivet-goniometer';

function clickButton(page, name) {
  return page.getByRole('button', {name}).click();
}

async function openAccountScreen(page, account) {
  await openTab(page, 'Settings');
  await clickButton(page, account.email);
}

test('acceptance 1: a new user creates a clinic, sees no orders and is its admin', async ({openDevice}) => {
  const page = await openDevice();
  await clickButton(page, 'Create an account');
  await page.getByRole('textbox', {name: 'Your name'}).fill('Robin Achebe');
  await page.getByRole('textbox', {name: 'Email'}).fill(`robin.${randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill(NEW_PASSWORD);
  await clickButton(page, 'Create account');

  await clickButton(page, 'Create a clinic');
  await page.getByLabel('Clinic name').fill('Lakeside O&P');
  await clickButton(page, 'Create clinic');

  await expect(page.getByText('No orders yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', {name: 'Robin Achebe'})).toContainText('Admin');
});

test('an email with other case and spaces signs in to the same account', async ({practice, openDevice}) => {
  const {email, password, displayName} = practice.clinician;

  const page = await openDevice({email: ` ${email.toUpperCase()} `, password});

  await openTab(page, 'Settings');
  await expect(page.getByRole('button', {name: displayName})).toContainText(email);
});

test('Apple sign-in leads a new user to clinic setup', async ({openDevice}) => {
  const page = await openDevice();

  await clickButton(page, 'Sign in with Apple');

  await expect(page.getByRole('heading', {name: 'Set up your clinic'})).toBeVisible();
});

test('a user who joins by code waits until an admin approves', async ({api, practice, openDevice}) => {
  const applicant = await api.registerUser({displayName: 'Priya Raman'});
  const applicantPage = await openDevice(applicant, {waitForHome: false});
  await clickButton(applicantPage, 'Join a clinic');
  await applicantPage.getByLabel('Invite code').fill(practice.clinic.inviteCode.toLowerCase());
  await clickButton(applicantPage, 'Ask to join');
  await expect(applicantPage.getByRole('heading', {name: 'Waiting for approval'})).toBeVisible();

  const adminPage = await openDevice(practice.admin);
  await openTab(adminPage, 'Settings');
  await clickButton(adminPage, 'Members');
  await clickButton(adminPage, 'Priya Raman');
  await clickButton(adminPage, 'Approve');

  await expect(applicantPage.getByRole('tab', {name: 'Orders'})).toBeVisible({timeout: 15000});
});

test('a removed member’s device signs out', async ({practice, openDevice}) => {
  const memberPage = await openDevice(practice.clinician);
  const adminPage = await openDevice(practice.admin);

  await openTab(adminPage, 'Settings');
  await clickButton(adminPage, 'Members');
  await clickButton(adminPage, practice.clinician.displayName);
  await clickButton(adminPage, 'Remove from clinic');
  await clickButton(adminPage, 'Remove member');

  await expect(memberPage.getByText('Welcome to Trimline')).toBeAttached({timeout: 35000});
});

test('an admin links a lab by its code and unlinks it', async ({api, practice, openDevice}) => {
  const {clinic: lab} = await api.createLab({name: 'Cascade Plastics'});
  const page = await openDevice(practice.admin);
  await openTab(page, 'Settings');
  await clickButton(page, 'Labs');

  await clickButton(page, 'Link a lab');
  await page.getByLabel('Lab code').fill(lab.labCode);
  await clickButton(page, 'Link lab');
  await clickButton(page, 'Cascade Plastics');
  await page.getByRole('menuitem', {name: 'Unlink lab'}).click();
  await clickButton(page, 'Unlink lab');

  await expect(page.getByText('No labs yet')).toBeVisible();
});

test('an admin renames the clinic', async ({practice, openDevice}) => {
  const page = await openDevice(practice.admin);
  await openTab(page, 'Settings');
  await clickButton(page, 'Clinic details');

  await page.getByLabel('Clinic name').fill('Northgate Orthotics');
  await clickButton(page, 'Save details');

  await expect(page.getByText('Northgate Orthotics').filter({visible: true})).toBeVisible();
});

test('a changed password signs in', async ({practice, openDevice}) => {
  const {clinician} = practice;
  const page = await openDevice(clinician);
  await openAccountScreen(page, clinician);
  await clickButton(page, 'Change password');
  await page.getByLabel('Current password').fill(clinician.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();

  const secondPage = await openDevice({email: clinician.email, password: NEW_PASSWORD});

  await expect(secondPage.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({practice, openDevice}) => {
  const {email, http} = practice.clinician;
  const fetchResetCode = async () => {
    const {data} = await http.get('/dev/mail', {params: {to: email}});
    return data.messages.at(-1)?.text.match(/\b\d{8}\b/)?.[0];
  };
  const page = await openDevice();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Email me a code');
  await expect.poll(fetchResetCode).toBeDefined();

  await page.getByRole('textbox', {name: 'Code'}).fill(await fetchResetCode());
  await page.getByRole('textbox', {name: 'New password'}).fill(NEW_PASSWORD);
  await clickButton(page, 'Set password and sign in');

  await expect(page.getByRole('tab', {name: 'Orders'})).toBeVisible();
});

test('signing out another device ends its session', async ({practice, openDevice}) => {
  const {clinician} = practice;
  const page = await openDevice(clinician);
  await openAccountScreen(page, clinician);
  await clickButton(page, 'Signed-in devices');

  await clickButton(page, 'Sign out Unnamed device');
  await clickButton(page, 'Sign out device');

  await expect(page.getByText('No other devices')).toBeVisible();
  await expect(clinician.http.get('/me')).rejects.toThrow('401');
});

test('a member leaves the clinic', async ({practice, openDevice}) => {
  const page = await openDevice(practice.clinician);
  await openAccountScreen(page, practice.clinician);

  await clickButton(page, 'Leave clinic');
  await page.getByRole('dialog').getByRole('button', {name: 'Leave clinic'}).click();

  await expect(page.getByRole('heading', {name: 'Set up your clinic'})).toBeVisible();
});

test('a deleted account no longer signs in', async ({practice, openDevice}) => {
  const {clinician} = practice;
  const page = await openDevice(clinician);
  await openAccountScreen(page, clinician);
  await clickButton(page, 'Delete account');
  await page.getByRole('textbox', {name: 'Password'}).fill(clinician.password);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete account');
  await expect(page.getByRole('heading', {name: 'Welcome to Trimline'})).toBeVisible();

  await signIn(page, clinician);

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

test('the activity log names who saved which patient', async ({practice, openDevice}) => {
  await practice.createPatient({firstName: 'Owen', lastName: 'Fitzgerald'});
  const page = await openDevice(practice.admin);
  await openTab(page, 'Settings');
  await expect(page.getByText(/Last synced/)).toBeVisible();

  await clickButton(page, 'Activity log');

  const row = page.getByText('Patient · Owen Fitzgerald').locator('..');
  await expect(row).toContainText(`Saved a patient${practice.clinician.displayName}`);
});
