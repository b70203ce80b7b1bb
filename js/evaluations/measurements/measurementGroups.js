import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import {listMeasurementSides} from '../../catalog/bodyRegions';

/**
 * Returns the union of the devices' measurements, grouped by body region, required ones first. A key that several
 * devices share appears once, and is required if any of them requires it.
 * @returns {{bodyRegion: string, sides: string[], definitions: object[]}[]} Each definition has `isRequired`.
 */
export function createMeasurementGroups(devices, side) {
  const measurableDevices = devices.filter((device) => listMeasurementSides(device.bodyRegion, side).length > 0);
  const listDefinitions = (listName, isRequired) =>
    measurableDevices.flatMap((device) =>
      device[listName].map((definition) => ({...definition, isRequired, bodyRegion: device.bodyRegion})),
    );
  const definitions = uniqBy(
    [...listDefinitions('measurementTemplate', true), ...listDefinitions('optionalMeasurements', false)],
    ({key, bodyRegion}) => `${key}:${listMeasurementSides(bodyRegion, side)}`,
  );
  return Object.entries(groupBy(definitions, 'bodyRegion')).map(([bodyRegion, regionDefinitions]) => ({
    bodyRegion,
    sides: listMeasurementSides(bodyRegion, side),
    definitions: regionDefinitions,
  }));
}

/** Returns a string that identifies the input for one measurement key on one side. */
export function getFieldId({key, side}) {
  return `${key}:${side}`;
}

/** Returns {key, side, definition} for every input of the groups, in display order. */
export function listMeasurementFields(groups) {
  return groups.flatMap(({definitions, sides}) =>
    definitions.flatMap((definition) => sides.map((side) => ({key: definition.key, side, definition}))),
  );
}
