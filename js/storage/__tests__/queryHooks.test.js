import {screen, userEvent} from '@testing-library/react-native';
import {createTestOrder, createTestPatient} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {Button, Text} from '../../components';
import {usePagedQuery} from '../queryHooks';

function PatientNames() {
  const {items, loadNextPage} = usePagedQuery({
    types: ['patient'],
    sql: 'SELECT data FROM patients ORDER BY sort_key',
    pageSize: 2,
  });
  return (
    <>
      <Text>{items.map(({lastName}) => lastName).join(' ')}</Text>
      <Button label="More" onPress={loadNextPage} />
    </>
  );
}

const records = ['Cruz', 'Álvarez', 'Brown'].map((lastName) => createTestPatient({lastName}));

test('loads one page at a time', async () => {
  await renderScreen(PatientNames, {records});
  expect(screen.getByText('Álvarez Brown')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', {name: 'More'}));

  expect(await screen.findByText('Álvarez Brown Cruz')).toBeOnTheScreen();
});

test('shows a pulled record', async () => {
  const {receiveRecords} = await renderScreen(PatientNames, {records});

  await receiveRecords([createTestPatient({lastName: 'Adams'})]);

  expect(screen.getByText('Adams Álvarez')).toBeOnTheScreen();
});

test('does not run a query again when records of another type change', async () => {
  const {runtime, receiveRecords} = await renderScreen(PatientNames, {records});
  const query = jest.spyOn(runtime.database, 'query');

  await receiveRecords([createTestOrder()]);

  expect(query).not.toHaveBeenCalled();
});
