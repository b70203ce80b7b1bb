import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {createTestCatalogItem} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressElement} from '../../../dev/testing/userActions';
import {CatalogScreen} from '../CatalogScreen';
import {CatalogItemFormScreen} from '../editor/CatalogItemFormScreen';

const ANKLE_WIDTH = {key: 'ankleWidth', label: 'Ankle width', hint: '', kind: 'width', minMm: 30, maxMm: 115};
const device = createTestCatalogItem();
const archivedDevice = createTestCatalogItem({
  name: 'Night splint',
  optionalMeasurements: [ANKLE_WIDTH],
  archivedAt: '2026-12-01T00:00:00.000Z',
});

function renderForm(params = {catalogItemId: device.id}) {
  return renderScreen(CatalogItemFormScreen, {params, role: 'admin', records: [device, archivedDevice]});
}

async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

function fillFields(textsByLabel) {
  Object.entries(textsByLabel).forEach(([label, text]) => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function findMutation({getOutbox}) {
  await waitFor(async () => expect(await getOutbox()).toHaveLength(1));
  return (await getOutbox())[0];
}

async function saveDevice(view) {
  await pressElement(view, 'button', 'Save device');
  return (await findMutation(view)).payload;
}

describe('list', () => {
  test('filters devices by name', async () => {
    await renderScreen(CatalogScreen, {role: 'admin', records: [device, archivedDevice]});

    fillFields({'Search devices': 'splint'});

    expect(screen.getByText('Night splint')).toBeOnTheScreen();
    expect(screen.queryByText('Solid AFO')).toBeNull();
  });

  test('is closed to a clinician', async () => {
    await renderScreen(CatalogScreen, {role: 'clinician', records: [device]});

    expect(screen.getByText('Only admins can change the catalog')).toBeOnTheScreen();
  });
});

describe('device', () => {
  test('requires a name and a body region', async () => {
    const view = await renderForm({});

    await pressElement(view, 'button', 'Save device');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a body part.')).toBeOnTheScreen();
  });

  test('is duplicated as a new record', async () => {
    const view = await renderForm({sourceItemId: device.id});

    await pressElement(view, 'button', 'Save device');

    const {recordId, payload} = await findMutation(view);
    expect(recordId).not.toBe(device.id);
    expect(payload).toMatchObject({name: 'Solid AFO copy', measurementTemplate: device.measurementTemplate});
  });

  test('is archived after confirmation', async () => {
    const view = await renderForm();

    await pressElement(view, 'button', 'More actions');
    await pressElement(view, 'menuitem', 'Archive');
    await pressElement(view, 'button', 'Archive');

    expect((await findMutation(view)).payload.isArchived).toBe(true);
  });

  test('is restored from the archive', async () => {
    const view = await renderForm({catalogItemId: archivedDevice.id});

    await pressText('Restore');

    expect((await findMutation(view)).payload.isArchived).toBe(false);
  });
});

describe('measurements', () => {
  test('reuses the key of another device of the body region', async () => {
    const view = await renderForm();

    await pressElement(view, 'button', 'Add required measurement');
    await pressText('Ankle width');

    expect((await saveDevice(view)).measurementTemplate).toEqual([...device.measurementTemplate, ANKLE_WIDTH]);
  });

  test('creates a custom measurement', async () => {
    const view = await renderForm();

    await pressElement(view, 'button', 'Add optional measurement');
    await pressElement(view, 'button', 'Create your own');
    fillFields({Name: 'Shin girth', 'Usually from': '100', 'Usually up to': '450,5'});
    await pressElement(view, 'button', 'Add');

    expect((await saveDevice(view)).optionalMeasurements).toEqual([
      {key: expect.any(String), label: 'Shin girth', hint: '', kind: 'circumference', minMm: 100, maxMm: 450.5},
    ]);
  });

  test('rejects an inverted range', async () => {
    const view = await renderForm();

    await pressText('Foot length');
    fillFields({'Usually up to': '50'});
    await pressElement(view, 'button', 'Done');

    expect(await screen.findByText('Enter more than the lower value.')).toBeOnTheScreen();
  });

  test('removes a measurement', async () => {
    const view = await renderForm();

    await pressText('Foot length');
    await pressElement(view, 'button', 'Remove');

    expect((await saveDevice(view)).measurementTemplate).toMatchObject([{key: 'calfCircumference'}]);
  });
});

describe('options', () => {
  test('adds a choice option with the selected default', async () => {
    const view = await renderForm();

    await pressElement(view, 'button', 'Add option');
    fillFields({Name: 'Closure', 'Choice 1': 'Hook and loop', 'Choice 2': 'Buckle'});
    await pressElement(view, 'radio', 'Buckle');
    await pressElement(view, 'button', 'Add');

    const {choices, defaultValue} = (await saveDevice(view)).options[1];
    expect(choices).toMatchObject([{label: 'Hook and loop'}, {label: 'Buckle', value: defaultValue}]);
  });

  test('moves the default when its choice is removed', async () => {
    const view = await renderForm();

    await pressText('Material');
    await pressElement(view, 'button', 'Remove choice 1');
    await pressElement(view, 'button', 'Done');

    expect((await saveDevice(view)).options[0].defaultValue).toBe('copolymer');
  });

  test('rejects a default outside the range of a number option', async () => {
    const view = await renderForm();

    await pressElement(view, 'button', 'Add option');
    await pressElement(view, 'radio', 'A number');
    fillFields({Name: 'Angle', Lowest: '-10', Highest: '10', Default: '15'});
    await pressElement(view, 'button', 'Add');

    expect(await screen.findByText('Enter a value within the range.')).toBeOnTheScreen();
  });
});

test('stores a billing code in upper case', async () => {
  const view = await renderForm();

  await pressElement(view, 'button', 'Add billing code');
  fillFields({'HCPCS code': ' l2820 ', Description: 'Soft interface'});
  await pressElement(view, 'button', 'Add');

  expect((await saveDevice(view)).billingCodes[1]).toEqual({
    code: 'L2820',
    description: 'Soft interface',
    isDefault: false,
  });
});
