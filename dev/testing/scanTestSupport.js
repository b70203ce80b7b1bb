import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

/** The preview shows a 400 mm tube at one point per millimeter of its length, with its middle at `VIEWPORT_CENTER`. */
const VIEWPORT = {width: 400, height: 510};
const VIEWPORT_CENTER = {x: 200, y: 269};

/** Stands in for the canvas, since Jest has no WebGL. */
export const EmptyCanvas = () => null;

/** Writes `content` to a temporary file and opens a route with its `filePath`. `view` is renderScreen's result. */
export function navigateWithFile(view, routeName, {content, ...params}) {
  return view.runOperation(async () => {
    const filePath = await view.services.files.writeTemporaryFile('mesh', content);
    view.navigationRef.navigate(routeName, {...params, filePath});
  });
}

/** Gesture Handler takes over the callbacks of a render only after it, from a queued task. */
function waitForGestureUpdate() {
  return act(() => new Promise((resolve) => setImmediate(resolve)));
}

export async function layOutViewport() {
  const viewport = await screen.findByLabelText('3D view of the scan');
  fireEvent(viewport, 'layout', {nativeEvent: {layout: VIEWPORT}});
}

/** Taps `right` and `up` points away from the middle of the mesh. */
export async function tapMesh({right = 0, up = 0}) {
  const position = {x: VIEWPORT_CENTER.x + right, y: VIEWPORT_CENTER.y - up};
  await waitForGestureUpdate();
  await act(async () => {
    const states = [State.BEGAN, State.ACTIVE, State.END];
    fireGestureHandler(
      getByGestureTestId('mesh-tap'),
      states.map((state) => ({state, ...position})),
    );
  });
}
