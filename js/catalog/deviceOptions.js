import isPlainObject from 'lodash/isPlainObject';

const UNSPACED_UNITS = ['', '°', '%'];

/** Returns whether an option's value is {left, right} on an order with this side. */
export function isSplitBySide(option, orderSide) {
  return option.isPerSide && orderSide === 'bilateral';
}

/** Returns whether value fits the option's type, choices and bounds. A number option accepts null. */
export function isValidOptionValue(option, value) {
  switch (option.type) {
    case 'choice':
    case 'color':
      return option.choices.some((choice) => choice.value === value);
    case 'number':
      return (
        value === null || (Number.isFinite(value) && value >= (option.min ?? value) && value <= (option.max ?? value))
      );
    case 'toggle':
      return typeof value === 'boolean';
    default:
      return typeof value === 'string';
  }
}

function resolveSideValue(option, storedValue, side) {
  const value = isPlainObject(storedValue) ? storedValue[side] : storedValue;
  return isValidOptionValue(option, value) ? value : option.defaultValue;
}

/**
 * Returns a value for every option of the catalog item, in the shape that orderSide requires. A stored value is kept
 * if it is still valid; a missing or invalid one becomes the default, and unknown keys are dropped.
 */
export function resolveOptionValues(catalogItem, orderSide, storedValues = {}) {
  return Object.fromEntries(
    catalogItem.options.map((option) => {
      const resolveValue = (side) => resolveSideValue(option, storedValues[option.key], side);
      const value = isSplitBySide(option, orderSide)
        ? {left: resolveValue('left'), right: resolveValue('right')}
        : resolveValue(orderSide === 'bilateral' ? 'left' : orderSide);
      return [option.key, value];
    }),
  );
}

/** Returns the options whose stored value a catalog edit made invalid, so that resolveOptionValues replaces it. */
export function findReplacedOptions(catalogItem, storedValues) {
  return catalogItem.options.filter((option) => {
    const storedValue = storedValues[option.key];
    const sideValues = isPlainObject(storedValue) ? Object.values(storedValue) : [storedValue];
    return sideValues.some((value) => value !== undefined && !isValidOptionValue(option, value));
  });
}

/** Returns the text of one value, as the server writes it in an order's snapshot; "" when the value is unset. */
export function formatOptionValue(option, value) {
  if (value === null) {
    return '';
  }
  switch (option.type) {
    case 'choice':
    case 'color':
      return option.choices.find((choice) => choice.value === value).label;
    case 'number':
      return UNSPACED_UNITS.includes(option.unit) ? `${value}${option.unit}` : `${value} ${option.unit}`;
    case 'toggle':
      return value ? 'Yes' : 'No';
    default:
      return value.trim();
  }
}

/** Returns the options in the snapshot's form, [{key, label, side, text}], without the unset ones. */
export function describeOptions(catalogItem, orderSide, storedValues) {
  const values = resolveOptionValues(catalogItem, orderSide, storedValues);
  return catalogItem.options
    .flatMap((option) => {
      const {key, label} = option;
      return isSplitBySide(option, orderSide)
        ? ['left', 'right'].map((side) => ({key, label, side, text: formatOptionValue(option, values[key][side])}))
        : [{key, label, side: null, text: formatOptionValue(option, values[key])}];
    })
    .filter(({text}) => text !== '');
}
