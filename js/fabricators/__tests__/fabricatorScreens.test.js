import {fireEvent, screen} from '@testing-library/react-native';
import {createTestFabricator} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {FabricatorFormScreen} from '../FabricatorFormScreen';
import {FabricatorsScreen} from '../FabricatorsScreen';

test('queues a new outside lab', async () => {
  const view = await renderScreen(FabricatorFormScreen);

  await pressElement(view, 'radio', /Outside lab/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Cascade Plastics ');
  await pressElement(view, 'button', 'Save fabricator');

  expect(await view.getOutbox()).toMatchObject([
    {
      type: 'saveFabricator',
      payload: {kind: 'external', name: 'Cascade Plastics', phone: '', email: '', isArchived: false},
    },
  ]);
});

test('requires a name', async () => {
  const view = await renderScreen(FabricatorFormScreen);

  await pressElement(view, 'button', 'Save fabricator');

  expect(screen.getByText('Enter the fabricator’s name.')).toBeVisible();
  expect(await view.getOutbox()).toEqual([]);
});

test('archives a fabricator after confirmation', async () => {
  const fabricator = createTestFabricator();
  const view = await renderScreen(FabricatorFormScreen, {records: [fabricator], params: {fabricatorId: fabricator.id}});

  await pressElement(view, 'button', 'More actions');
  await pressElement(view, 'menuitem', 'Archive');
  await pressElement(view, 'button', 'Archive');

  expect(await view.getOutbox()).toMatchObject([
    {recordId: fabricator.id, version: fabricator.version, payload: {isArchived: true}},
  ]);
});

test('lists archived fabricators in their own section', async () => {
  await renderScreen(FabricatorsScreen, {records: [createTestFabricator({archivedAt: '2027-01-08T12:00:00.000Z'})]});

  expect(screen.getByRole('heading', {name: 'Archived'})).toBeVisible();
});
