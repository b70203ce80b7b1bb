import {pressButton} from '../evaluationSteps';
import {chooseMenuItem, pressDialogButton} from '../orderSteps';
import {openTab} from '../support/deviceActions';
import {test} from '../support/screenshotFixtures';

test('patient list and detail', async ({demo, openDevice, captureScreen}) => {
  const page = await openDevice(demo.practice.clinician);
  await openTab(page, 'Patients');
  await page.getByRole('button', {name: 'María Álvarez'}).waitFor();
  await captureScreen(page, 'patients-list', {isMainScreen: true});
  await page.getByLabel('Search by name or MRN').fill('zzz');
  await captureScreen(page, 'patients-no-results');
  await page.getByLabel('Search by name or MRN').fill('alvarez');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await captureScreen(page, 'patients-detail', {isMainScreen: true});
  await pressButton(page, 'Edit');
  await captureScreen(page, 'patients-form', {isMainScreen: true});
});

test('patient form states and deletion', async ({practice, openDevice, captureScreen}) => {
  const page = await openDevice(practice.clinician);
  await openTab(page, 'Patients');
  await page.getByText('No patients yet').waitFor();
  await captureScreen(page, 'patients-empty');
  await pressButton(page, 'Add patient');
  await page.getByLabel('Date of birth').fill('3/4/64');
  await pressButton(page, 'Save patient');
  await captureScreen(page, 'patients-form-errors');

  await practice.createPatient({mrn: '004817'});
  await page.getByLabel('First name').fill('Maximiliana Concepción');
  await page.getByLabel('Last name').fill('Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad');
  await page.getByLabel('Date of birth').fill('3/4/1964');
  await page.getByLabel('MRN', {exact: true}).fill('004817');
  await pressButton(page, 'Save patient');
  await captureScreen(page, 'patients-duplicate');
  await pressDialogButton(page, 'Save as a different patient');
  await captureScreen(page, 'patients-detail-long-name');

  await chooseMenuItem(page, 'Delete patient');
  await captureScreen(page, 'patients-delete');
  await pressDialogButton(page, 'Delete patient');
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'Recently deleted'}).click();
  await captureScreen(page, 'patients-recently-deleted');
});

test('patient deleted during an edit', async ({practice, openDevice, captureScreen}) => {
  const {id: recordId, version, lastMutationId} = await practice.createPatient();
  const page = await openDevice(practice.clinician);
  await openTab(page, 'Patients');
  await page.getByRole('button', {name: 'María Álvarez'}).click();
  await pressButton(page, 'Edit');
  await page.getByLabel('Notes').fill('Prefers morning visits, and brings her daughter.');
  await practice.admin.pushMutation({type: 'deletePatient', recordId, version, baseMutationId: lastMutationId});
  await page.getByRole('button', {name: 'Copy my changes'}).waitFor();
  await captureScreen(page, 'patients-form-removed');
});
