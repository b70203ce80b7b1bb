import {listMeasurementSides} from '../../catalog/bodyRegions';
import {isValidMeasurement, toMillimeters} from '../../catalog/measurementUnits';

export function findMeasurement(measurements, key, side) {
  return measurements.find((measurement) => measurement.key === key && measurement.side === side);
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

/** Returns the device's recorded measurements in the snapshot's form, [{key, label, kind, side, valueMm, source}]. */
export function describeMeasurements(catalogItem, orderSide, measurements) {
  const definitions = [...catalogItem.measurementTemplate, ...catalogItem.optionalMeasurements];
  return listDefinitionSides(definitions, catalogItem.bodyRegion, orderSide).flatMap(
    ({definition: {key, label, kind}, side}) => {
      const measurement = findMeasurement(measurements, key, side);
      if (!measurement) {
        return [];
      }
      const valueMm = toMillimeters(measurement.value, measurement.unit);
      return [{key, label, kind, side, valueMm, source: measurement.source}];
    },
  );
}
