import {listMeasurementSides} from '../../catalog/bodyRegions';
import {isValidMeasurement, toMillimeters} from '../../catalog/measurementUnits';

export function findMeasurement(measurements, key, side) {
  return measurements.find((measurement) => measurement.key === key && measurement.side === side);
}

export function isUsualValue({minMm, maxMm}, valueMm) {
  return valueMm >= minMm && valueMm <= maxMm;
}

function listDefinitionSides(definitions, bodyRegion, side) {
  const sides = listMeasurementSides(bodyRegion, side);
  return definitions.flatMap((definition) => sides.map((measuredSide) => ({definition, side: measuredSide})));
}

/** Returns how many values the device's template requires for the side: twice its length for a bilateral limb. */
export function countRequiredMeasurements(catalogItem, side) {
  return listDefinitionSides(catalogItem.measurementTemplate, catalogItem.bodyRegion, side).length;
}

/**
 * Returns the template measurements that block a submission, in template order.
 * @returns {{key: string, label: string, side: string, code: 'required' | 'out_of_range'}[]}
 */
export function findMeasurementProblems(catalogItem, orderSide, measurements) {
  return listDefinitionSides(catalogItem.measurementTemplate, catalogItem.bodyRegion, orderSide).flatMap(
    ({definition: {key, label}, side}) => {
      const measurement = findMeasurement(measurements, key, side);
      if (!measurement) {
        return [{key, label, side, code: 'required'}];
      }
      const valueMm = toMillimeters(measurement.value, measurement.unit);
      return isValidMeasurement(valueMm) ? [] : [{key, label, side, code: 'out_of_range'}];
    },
  );
}

function listRecordedValues(catalogItem, orderSide, measurements) {
  const definitions = [...catalogItem.measurementTemplate, ...catalogItem.optionalMeasurements];
  return listDefinitionSides(definitions, catalogItem.bodyRegion, orderSide).flatMap(({definition, side}) => {
    const measurement = findMeasurement(measurements, definition.key, side);
    if (!measurement) {
      return [];
    }
    return [
      {definition, side, valueMm: toMillimeters(measurement.value, measurement.unit), source: measurement.source},
    ];
  });
}

/** Returns the device's recorded measurements in the snapshot's form, [{key, label, kind, side, valueMm, source}]. */
export function describeMeasurements(catalogItem, orderSide, measurements) {
  return listRecordedValues(catalogItem, orderSide, measurements).map(({definition: {key, label, kind}, ...value}) => ({
    key,
    label,
    kind,
    ...value,
  }));
}

/** Returns the recorded values outside their definition's usual range, as [{definition, side, valueMm, source}]. */
export function findUnusualMeasurements(catalogItem, orderSide, measurements) {
  return listRecordedValues(catalogItem, orderSide, measurements).filter(
    ({definition, valueMm}) => !isUsualValue(definition, valueMm),
  );
}
