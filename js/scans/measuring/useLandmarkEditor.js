import {useReducer} from 'react';
import {estimateLimbAxis} from '../geometry/estimateLimbAxis';
import {pickSurfacePoint} from '../geometry/pickSurfacePoint';
import {computeDistance, rotateVector} from '../geometry/vector';
import {createEditorState, findNextKey, reduceEditorState} from './editorState';
import {useMeasurements} from './useMeasurements';

const TILT_STEP_RADIANS = (3 * Math.PI) / 180;
/** These have no limb axis: a tape goes round them level. */
const LEVEL_SEGMENTS = ['head', 'torso'];

/** Turns taps and drags on a mesh into placements, and guides the user through `definitions`. */
export function useLandmarkEditor({model, bodySegment, definitions, initialPlacements}) {
  const [state, dispatch] = useReducer(
    reduceEditorState,
    {definitions, placements: initialPlacements},
    createEditorState,
  );
  const {placements, activeKey, focusedKey} = state;
  const {measurements, measure} = useMeasurements(model.mesh, placements);
  const getKind = (key) => definitions.find((definition) => definition.key === key).kind;

  function movePoint(key, pointIndex, point, projection) {
    const placement = placements[key] ?? {points: [], normal: null};
    const points = [...placement.points];
    points[pointIndex] = point;
    if (getKind(key) !== 'circumference' || placement.isTilted) {
      return {...placement, points};
    }
    const limbAxis = LEVEL_SEGMENTS.includes(bodySegment) ? null : estimateLimbAxis(model.mesh, model.normals, point);
    return {points, normal: limbAxis ?? projection.limbUp};
  }

  /** A tap adds the next point. When the measurement has all its points, it moves the nearest one. */
  function choosePointIndex(key, point) {
    const points = placements[key]?.points ?? [];
    if (getKind(key) === 'circumference') {
      return 0;
    }
    if (points.length < 2) {
      return points.length;
    }
    return computeDistance(points[0], point) <= computeDistance(points[1], point) ? 0 : 1;
  }

  function commitPlacement(key, placement) {
    const isFinished = key === activeKey && measure(placement).valueMm !== null;
    const nextKey = isFinished ? findNextKey(definitions, {...placements, [key]: placement}, getKind(key)) : activeKey;
    dispatch({type: 'place', key, placement, nextKey});
  }

  return {
    placements,
    measurements,
    activeKey,
    focusedKey,
    canUndo: state.history.length > 0,
    selectMeasurement: (key) => dispatch({type: 'select', key}),
    startDrag: (key) => dispatch({type: 'startDrag', key}),
    removeFocused: () => dispatch({type: 'remove', key: focusedKey}),
    undo: () => dispatch({type: 'undo'}),
    placeLandmark(position, projection) {
      const point = activeKey && pickSurfacePoint(model.mesh, projection.createRay(position));
      if (point) {
        commitPlacement(activeKey, movePoint(activeKey, choosePointIndex(activeKey, point), point, projection));
      }
    },
    dragLandmark(key, pointIndex, position, projection) {
      const point = pickSurfacePoint(model.mesh, projection.createRay(position));
      if (point) {
        dispatch({type: 'drag', key, placement: movePoint(key, pointIndex, point, projection)});
      }
    },
    /** Turns the focused plane about the line of sight: counterclockwise for `direction` 1, clockwise for -1. */
    tiltFocused(direction, projection) {
      const {points, normal} = placements[focusedKey];
      const tiltedNormal = rotateVector(normal, projection.towardViewer, direction * TILT_STEP_RADIANS);
      commitPlacement(focusedKey, {points, normal: tiltedNormal, isTilted: true});
    },
  };
}
