import omit from 'lodash/omit';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import {parseDecimal} from '../../utilities/numbers';
import {CHOICE_TYPES} from './catalogSchemas';

const BLANK_DEVICE = {
  name: '',
  category: 'orthosis',
  bodyRegion: '',
  leadTimeDays: 7,
  measurementTemplate: [],
  optionalMeasurements: [],
  options: [],
  billingCodes: [],
};

/** The form has one list of measurements, each with `isRequired`, in place of the record's two. */
export function toDeviceValues(item) {
  const {name, category, bodyRegion, leadTimeDays, measurementTemplate, optionalMeasurements, options, billingCodes} =
    item ?? BLANK_DEVICE;
  const measurements = [
    ...measurementTemplate.map((definition) => ({...definition, isRequired: true})),
    ...optionalMeasurements.map((definition) => ({...definition, isRequired: false})),
  ];
  return {name, category, bodyRegion, leadTimeDays: String(leadTimeDays), measurements, options, billingCodes};
}

/** @param {object} device The output of the device schema. */
export function toCatalogItemPayload({measurements, ...device}, isArchived) {
  const [measurementTemplate, optionalMeasurements] = partition(measurements, 'isRequired').map((definitions) =>
    definitions.map((definition) => omit(definition, 'isRequired')),
  );
  return {...device, measurementTemplate, optionalMeasurements, isArchived};
}

/** Returns the measurements that catalog devices define for a body region. Reusing one shares its key and marker. */
export function listKnownMeasurements(catalogItems, bodyRegion) {
  const regionItems = catalogItems.filter((item) => item.bodyRegion === bodyRegion);
  return uniqBy(
    regionItems.flatMap((item) => [...item.measurementTemplate, ...item.optionalMeasurements]),
    'key',
  );
}

export function toOptionValues({key, label, type, isPerSide, defaultValue, choices, min, max, unit}) {
  return {
    key,
    label,
    type,
    isPerSide,
    choices,
    min: String(min ?? ''),
    max: String(max ?? ''),
    unit,
    defaultChoice: CHOICE_TYPES.includes(type) ? defaultValue : null,
    defaultNumber: type === 'number' ? String(defaultValue ?? '') : '',
    isOnByDefault: defaultValue === true,
    defaultText: type === 'text' ? (defaultValue ?? '') : '',
  };
}

/** Returns the choice that is the default: the marked one or, if it was removed, the first. */
export function getDefaultChoice({choices, defaultChoice}) {
  return choices.find((choice) => choice.value === defaultChoice) ?? choices[0];
}

function getTypeFields(values) {
  switch (values.type) {
    case 'choice':
    case 'color':
      return {
        defaultValue: getDefaultChoice(values).value,
        choices: values.choices.map(({value, label, color}) => ({
          value,
          label: label.trim(),
          ...(values.type === 'color' && {color}),
        })),
      };
    case 'number':
      return {
        defaultValue: parseDecimal(values.defaultNumber).value,
        min: parseDecimal(values.min).value,
        max: parseDecimal(values.max).value,
        unit: values.unit.trim(),
      };
    case 'toggle':
      return {defaultValue: values.isOnByDefault};
    default:
      return {defaultValue: values.defaultText.trim()};
  }
}

/** @param {object} values The output of the option schema. */
export function toOptionDefinition(values) {
  const {key, label, type, isPerSide} = values;
  return {key, label, type, isPerSide, choices: [], min: null, max: null, unit: '', ...getTypeFields(values)};
}
