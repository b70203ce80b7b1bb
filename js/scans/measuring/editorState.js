import omit from 'lodash/omit';

/**
 * @typedef {object} EditorState
 * @property {Object<string, import('./placements').Placement>} placements by measurement key
 * @property {string|null} activeKey the measurement that the next tap belongs to
 * @property {string|null} focusedKey the one last placed, dragged or selected, which Tilt and Remove act on
 * @property {object[]} history earlier states, for undo
 */

/** Returns the next required measurement to place, preferring `kind` so that the list changes tabs only once. */
export function findNextKey(definitions, placements, kind = 'circumference') {
  const remaining = definitions.filter(({key, isRequired}) => isRequired && !placements[key]);
  return (remaining.find((definition) => definition.kind === kind) ?? remaining[0])?.key ?? null;
}

export function createEditorState({definitions, placements}) {
  const unfinishedKey = Object.keys(placements).find(
    (key) => !placements[key].normal && placements[key].points.length < 2,
  );
  return {placements, activeKey: unfinishedKey ?? findNextKey(definitions, placements), focusedKey: null, history: []};
}

function addUndoStep({history, ...snapshot}) {
  return {...snapshot, history: [...history, snapshot]};
}

function setPlacement(state, key, placement) {
  return {...state, focusedKey: key, placements: {...state.placements, [key]: placement}};
}

export function reduceEditorState(state, action) {
  switch (action.type) {
    case 'select':
      return {...state, activeKey: action.key, focusedKey: action.key};
    case 'place':
      return {...setPlacement(addUndoStep(state), action.key, action.placement), activeKey: action.nextKey};
    case 'startDrag':
      return {...addUndoStep(state), focusedKey: action.key};
    case 'drag':
      return setPlacement(state, action.key, action.placement);
    case 'remove':
      return {...addUndoStep(state), placements: omit(state.placements, [action.key]), activeKey: action.key};
    case 'undo':
      return {...state, ...state.history[state.history.length - 1], history: state.history.slice(0, -1)};
    default:
      throw new Error(`unknown editor action type "${action.type}"`);
  }
}
