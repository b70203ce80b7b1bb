import omit from 'lodash/omit';
import {estimateLimbAxis} from '../geometry/estimateLimbAxis';
import {
  computeDistance,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  normalizeVector,
  rotateVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vector';
import {measurePlacement} from './placements';

/** These have no limb axis: a tape goes round them level. */
const LEVEL_SEGMENTS = ['head', 'torso'];
const MIN_AXIS_LENGTH = 1e-6;

/**
 * @typedef {object} EditorState
 * @property {{model: import('../viewer/scanModel').ScanModel, bodySegment: string, definitions: object[]}} scan
 * @property {Object<string, import('./placements').Placement>} placements by measurement key
 * @property {string|null} activeKey the measurement that the next tap belongs to
 * @property {string|null} focusedKey the one last placed, dragged or selected, which Tilt and Remove act on
 * @property {object[]} history earlier states, for undo
 */

/** @returns {EditorState} */
export function createEditorState({scan, placements}) {
  const unfinishedKey = Object.keys(placements).find(
    (key) => !placements[key].normal && placements[key].points.length < 2,
  );
  const activeKey = unfinishedKey ?? findNextKey({scan, placements}, 'circumference');
  return {scan, placements, activeKey, focusedKey: null, history: []};
}

/** A `point` is on the surface of the mesh, and `up` is the direction that the view shows as up. */
export function reduceEditorState(state, action) {
  switch (action.type) {
    case 'select':
      return {...state, activeKey: action.key, focusedKey: action.key};
    case 'tap':
      return state.activeKey ? advanceWhenMeasured(placePoint(addUndoStep(state), action)) : state;
    case 'startDrag':
      return {...addUndoStep(state), focusedKey: action.key};
    case 'drag':
      return movePoint(state, action);
    case 'tilt':
      return tiltPlane(addUndoStep(state), action);
    case 'remove':
      return {
        ...addUndoStep(state),
        placements: omit(state.placements, [state.focusedKey]),
        activeKey: state.focusedKey,
      };
    case 'undo':
      return {...state, ...state.history[state.history.length - 1], history: state.history.slice(0, -1)};
    default:
      throw new Error(`unknown editor action type "${action.type}"`);
  }
}

function getKind({scan}, key) {
  return scan.definitions.find((definition) => definition.key === key).kind;
}

/** Returns the next required measurement to place, preferring `kind` so that the list changes tabs only once. */
function findNextKey({scan, placements}, kind) {
  const remaining = scan.definitions.filter(({key, isRequired}) => isRequired && !placements[key]);
  return (remaining.find((definition) => definition.kind === kind) ?? remaining[0])?.key ?? null;
}

function addUndoStep({history, ...snapshot}) {
  return {...snapshot, history: [...history, snapshot]};
}

function setPlacement(state, key, placement) {
  return {...state, focusedKey: key, placements: {...state.placements, [key]: placement}};
}

function advanceWhenMeasured(state) {
  const {valueMm, kind} = measurePlacement(state.scan.model.mesh, state.placements[state.activeKey]);
  return valueMm === null ? state : {...state, activeKey: findNextKey(state, kind)};
}

/** Adds the active measurement's next point. When it has all its points, moves the nearest one. */
function placePoint(state, {point, up}) {
  const key = state.activeKey;
  const points = state.placements[key]?.points ?? [];
  const distances = points.map((placedPoint) => computeDistance(placedPoint, point));
  const isComplete = points.length === (getKind(state, key) === 'circumference' ? 1 : 2);
  const pointIndex = isComplete ? distances.indexOf(Math.min(...distances)) : points.length;
  return movePoint(state, {key, pointIndex, point, up});
}

function movePoint(state, {key, pointIndex, point, up}) {
  const {model, bodySegment} = state.scan;
  const placement = state.placements[key] ?? {points: [], normal: null};
  const points = [...placement.points];
  points[pointIndex] = point;
  if (getKind(state, key) !== 'circumference' || placement.isTilted) {
    return setPlacement(state, key, {...placement, points});
  }
  const limbAxis = LEVEL_SEGMENTS.includes(bodySegment) ? null : estimateLimbAxis(model.mesh, model.normals, point);
  return setPlacement(state, key, {points, normal: limbAxis ?? up});
}

/** Turns the focused plane about the line in it that is nearest to `towardViewer`, so the tilt shows on screen. */
function tiltPlane(state, {towardViewer, angle}) {
  const {points, normal} = state.placements[state.focusedKey];
  const inPlane = subtractVectors(towardViewer, scaleVector(normal, computeDotProduct(towardViewer, normal)));
  const axis = computeLength(inPlane) > MIN_AXIS_LENGTH ? normalizeVector(inPlane) : findPerpendicular(normal);
  return setPlacement(state, state.focusedKey, {points, normal: rotateVector(normal, axis, angle), isTilted: true});
}
