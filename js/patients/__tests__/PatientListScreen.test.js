import {screen} from '@testing-library/react-native';
import {createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {enterText} from '../../../dev/testing/userActions';
import {PatientListScreen} from '../PatientListScreen';

const NAME_PATTERN = /^(Ana|Liam|Maria|Sam) /;

function createPatients() {
  return [
    createTestPatient({firstName: 'Ana', lastName: 'Muñoz', mrn: '004817'}),
    createTestPatient({firstName: 'Liam', lastName: 'O’Connor'}),
    createTestPatient({firstName: 'Maria', lastName: 'De La Cruz'}),
    createTestPatient({firstName: 'Sam', lastName: 'Reed', mrn: '50%_A'}),
  ];
}

function listVisibleNames() {
  return screen.queryAllByText(NAME_PATTERN).map((element) => element.props.children);
}

test('prompts for the first patient when there are none', async () => {
  await renderScreen(PatientListScreen);

  expect(screen.getByText('No patients yet')).toBeOnTheScreen();
});

test('sorts patients by last name', async () => {
  await renderScreen(PatientListScreen, {records: createPatients()});

  expect(listVisibleNames()).toEqual(['Maria De La Cruz', 'Ana Muñoz', 'Liam O’Connor', 'Sam Reed']);
});

test('omits a deleted patient', async () => {
  const deletedPatient = createTestPatient({firstName: 'Ana', lastName: 'Gone', deletedAt: '2027-01-10T10:00:00.000Z'});
  await renderScreen(PatientListScreen, {records: [...createPatients(), deletedPatient]});

  expect(screen.queryByText('Ana Gone')).toBeNull();
});

test.each([
  ['munoz', 'Ana Muñoz'],
  ['004817', 'Ana Muñoz'],
  ['O’Connor', 'Liam O’Connor'],
  ["O'Connor", 'Liam O’Connor'],
  ['oconnor', 'Liam O’Connor'],
  ['cruz maria', 'Maria De La Cruz'],
  ['de la cruz', 'Maria De La Cruz'],
  ['%', 'Sam Reed'],
  ['_', 'Sam Reed'],
])('a search for %p finds only %p', async (searchText, expectedName) => {
  const view = await renderScreen(PatientListScreen, {records: createPatients()});

  await enterText(view, 'Search by name or MRN', searchText);

  expect(listVisibleNames()).toEqual([expectedName]);
});
