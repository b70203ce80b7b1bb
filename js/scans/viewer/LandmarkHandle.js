import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';

/** Shorter than the distance at which the viewport starts to rotate, so that a drag on a landmark wins. */
const DRAG_SLOP = 5;

/** The invisible touch target of a landmark. One on the far side of the mesh takes no touches. */
export function LandmarkHandle({x, y, isFacing, onDragStart, onDrag}) {
  const grabOffset = useRef(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_SLOP)
    .onBegin(({absoluteX, absoluteY}) => {
      grabOffset.current = {x: x - absoluteX, y: y - absoluteY};
    })
    .onStart(onDragStart)
    .onUpdate(({absoluteX, absoluteY}) =>
      onDrag({x: absoluteX + grabOffset.current.x, y: absoluteY + grabOffset.current.y}),
    );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.handle, !isFacing && styles.farSide, {left: x, top: y}]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    margin: -MINIMUM_TOUCH_SIZE / 2,
  },
  farSide: {pointerEvents: 'none'},
});
