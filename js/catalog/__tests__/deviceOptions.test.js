import starterCatalog from '../../../server/internal/catalog/starter_catalog.json';
import {listOrderSides} from '../bodyRegions';
import {describeOptions, findReplacedOptions, isValidOptionValue, resolveOptionValues} from '../deviceOptions';
import {toCatalogItemPayload, toDeviceValues, toOptionDefinition, toOptionValues} from '../editor/catalogFormValues';
import {createDeviceSchema, createOptionSchema} from '../editor/catalogSchemas';

const solidAfo = starterCatalog.find(({name}) => name === 'Solid AFO');

describe('resolveOptionValues', () => {
  test('splits only per-side options on a bilateral order', () => {
    expect(resolveOptionValues(solidAfo, 'bilateral')).toMatchObject({
      material: 'polypropylene',
      ankleAlignment: {left: 0, right: 0},
    });
  });

  test('keeps the value of the chosen side when the order becomes one-sided', () => {
    expect(resolveOptionValues(solidAfo, 'right', {ankleAlignment: {left: 3, right: -5}}).ankleAlignment).toBe(-5);
  });

  test('replaces a removed choice with the default', () => {
    expect(resolveOptionValues(solidAfo, 'right', {material: 'leather'}).material).toBe('polypropylene');
  });

  test('drops a removed option', () => {
    expect(resolveOptionValues(solidAfo, 'right', {buckle: true})).not.toHaveProperty('buckle');
  });
});

describe('findReplacedOptions', () => {
  test('returns an option whose choice was removed', () => {
    expect(findReplacedOptions(solidAfo, {material: 'leather'})).toMatchObject([{key: 'material'}]);
  });

  test('returns a per-side option with one value out of bounds', () => {
    const storedValues = {ankleAlignment: {left: 0, right: 900}};

    expect(findReplacedOptions(solidAfo, storedValues)).toMatchObject([{key: 'ankleAlignment'}]);
  });

  test('ignores valid and missing values', () => {
    expect(findReplacedOptions(solidAfo, {material: 'polypropylene'})).toEqual([]);
  });
});

test.each([
  ['color', 'Natural'],
  ['thickness', '4 mm'],
  ['ankleAlignment', '0°'],
  ['nonSkidSole', 'No'],
  ['transferPattern', undefined],
])('describes the default of %s as %s', (key, expectedText) => {
  expect(describeOptions(solidAfo, 'right', {}).find((option) => option.key === key)?.text).toBe(expectedText);
});

test.each([
  ['lowerLeg', 'bilateral', ['bilateral', 'left', 'right']],
  ['lowerLeg', 'left', ['left']],
  ['torso', 'bilateral', ['na']],
])('offers the order sides of %s in a %s evaluation', (bodyRegion, side, expectedSides) => {
  expect(listOrderSides(bodyRegion, side)).toEqual(expectedSides);
});

describe.each(starterCatalog.map((device) => [device.name, device]))('starter device %s', (_, device) => {
  test('has a valid default for every option', () => {
    expect(device.options.filter((option) => !isValidOptionValue(option, option.defaultValue))).toEqual([]);
  });

  test('passes through the editor unchanged', () => {
    const values = toDeviceValues(device);
    const options = values.options.map((option) =>
      toOptionDefinition(createOptionSchema([]).parse(toOptionValues(option))),
    );

    expect(toCatalogItemPayload(createDeviceSchema([]).parse({...values, options}), false)).toEqual(device);
  });
});
