import {useMemo, useReducer} from 'react';
import {pickSurfacePoint} from '../geometry/pickSurfacePoint';
import {createEditorState, reduceEditorState} from './editorState';
import {measurePlacements} from './placements';

const TILT_STEP_RADIANS = (3 * Math.PI) / 180;

/** Turns taps and drags on a mesh into placements, and guides the user through the `definitions` of the first render. */
export function useLandmarkEditor({model, bodySegment, definitions, initialPlacements}) {
  const [{scan, placements, activeKey, focusedKey, history}, dispatch] = useReducer(
    reduceEditorState,
    {scan: {model, bodySegment, definitions}, placements: initialPlacements},
    createEditorState,
  );
  const measurements = useMemo(() => measurePlacements(model.mesh, placements), [model, placements]);

  function dispatchAtPosition(action, position, projection) {
    const point = pickSurfacePoint(model.mesh, projection.createRay(position));
    if (point) {
      dispatch({...action, point, up: projection.limbUp});
    }
  }

  return {
    definitions: scan.definitions,
    placements,
    measurements,
    activeKey,
    focusedKey,
    canUndo: history.length > 0,
    selectMeasurement: (key) => dispatch({type: 'select', key}),
    placeLandmark: (position, projection) => dispatchAtPosition({type: 'tap'}, position, projection),
    startDrag: (key) => dispatch({type: 'startDrag', key}),
    dragLandmark: (key, pointIndex, position, projection) =>
      dispatchAtPosition({type: 'drag', key, pointIndex}, position, projection),
    /** Turns the focused plane about the line of sight: counterclockwise for `direction` 1, clockwise for -1. */
    tiltFocused: (direction, projection) =>
      dispatch({type: 'tilt', towardViewer: projection.towardViewer, angle: direction * TILT_STEP_RADIANS}),
    removeFocused: () => dispatch({type: 'remove'}),
    undo: () => dispatch({type: 'undo'}),
  };
}
