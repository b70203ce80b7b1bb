import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import {isValidMeasurement} from '../../catalog/measurementUnits';
import {findNearestVertex} from '../geometry/mesh';
import {sliceMesh} from '../geometry/sliceMesh';
import {computeDistance} from '../geometry/vector';

/**
 * Where one measurement sits on a mesh: one point and a plane normal for a circumference, two points for a distance.
 *
 * @typedef {object} Placement
 * @property {import('../geometry/vector').Vector[]} points
 * @property {import('../geometry/vector').Vector | null} normal
 * @property {boolean} [isTilted] the user chose the normal, so moving the point keeps it
 */

/** Heights start at the floor and sound-side values belong to the other limb; a scan shows neither. */
const MANUAL_ONLY_KEY = /Height$|^sound/;

/** A placement is immutable and belongs to one mesh, so a drag slices again only the one that moved. */
const measurementCache = new WeakMap();

/** Returns the definitions of `catalogItems` that can be measured on a scan of `bodySegment`, required ones first. */
export function listScanDefinitions(catalogItems, bodySegment) {
  const items = catalogItems.filter((item) => item.bodyRegion === bodySegment);
  const toDefinitions = (field, isRequired) =>
    items
      .flatMap((item) => item[field])
      .map(({key, label, hint, kind}) => ({
        key,
        label,
        hint,
        isRequired,
        kind: kind === 'circumference' ? 'circumference' : 'length',
      }));
  return uniqBy(
    [...toDefinitions('measurementTemplate', true), ...toDefinitions('optionalMeasurements', false)],
    'key',
  ).filter((definition) => !MANUAL_ONLY_KEY.test(definition.key));
}

/** Returns the placement with its contour, and with either `valueMm` in whole millimeters or a `problem`. */
export function measurePlacement(mesh, placement) {
  if (!measurementCache.has(placement)) {
    measurementCache.set(placement, computeMeasurement(mesh, placement));
  }
  return measurementCache.get(placement);
}

/** Returns a list of measurements, each with its `key`. */
export function measurePlacements(mesh, placementsByKey) {
  return Object.entries(placementsByKey).map(([key, placement]) => ({key, ...measurePlacement(mesh, placement)}));
}

function computeMeasurement(mesh, {points, normal}) {
  const contour = normal ? sliceMesh(mesh, points[0], normal) : null;
  const measurement = {
    kind: normal ? 'circumference' : 'length',
    points,
    normal,
    contour,
    nearestVertices: points.map((point) => findNearestVertex(mesh, point)),
    valueMm: null,
    problem: null,
  };
  if (contour && !contour.isClosed) {
    return {...measurement, problem: 'openContour'};
  }
  if (!contour && points.length < 2) {
    return measurement;
  }
  const valueMm = Math.round(contour ? contour.perimeter : computeDistance(points[0], points[1]));
  return isValidMeasurement(valueMm) ? {...measurement, valueMm} : {...measurement, problem: 'outOfRange'};
}

export function toLandmarks(measurements) {
  return measurements.flatMap(({key, points, normal}) => points.map(([x, y, z]) => ({name: key, x, y, z, normal})));
}

/** @returns {Object<string, Placement>} by measurement key */
export function toPlacements(landmarks) {
  return Object.fromEntries(
    Object.entries(groupBy(landmarks, 'name')).map(([key, group]) => [
      key,
      {points: group.map(({x, y, z}) => [x, y, z]), normal: group[0].normal},
    ]),
  );
}
