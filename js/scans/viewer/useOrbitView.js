import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedReaction, useSharedValue, withDecay, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {INITIAL_VIEW} from './projection';

const RADIANS_PER_POINT = 0.01;
const SPIN_DECELERATION = 0.99;
const QUARTER_TURN = Math.PI / 2;
const MAX_ZOOM = 8;
const ZOOM_STEP = 2.2;

/** One finger rotates; two fingers zoom and pan. The actions do the same from buttons. */
export function useOrbitView() {
  const yaw = useSharedValue(INITIAL_VIEW.yaw);
  const pitch = useSharedValue(INITIAL_VIEW.pitch);
  const zoom = useSharedValue(INITIAL_VIEW.zoom);
  const panX = useSharedValue(INITIAL_VIEW.panX);
  const panY = useSharedValue(INITIAL_VIEW.panY);
  const [view, setView] = useState(INITIAL_VIEW);

  // three draws on the JavaScript thread, so the canvas and the overlay both follow one React state.
  useAnimatedReaction(
    () => ({yaw: yaw.value, pitch: pitch.value, zoom: zoom.value, panX: panX.value, panY: panY.value}),
    (currentView, previousView) => {
      if (previousView) {
        scheduleOnRN(setView, currentView);
      }
    },
  );

  const controls = useMemo(() => {
    const rotation = Gesture.Pan()
      .maxPointers(1)
      .onChange((event) => {
        yaw.value += event.changeX * RADIANS_PER_POINT;
        pitch.value = clamp(pitch.value + event.changeY * RADIANS_PER_POINT, -QUARTER_TURN, QUARTER_TURN);
      })
      .onEnd((event) => {
        yaw.value = withDecay({velocity: event.velocityX * RADIANS_PER_POINT, deceleration: SPIN_DECELERATION});
      });
    const panning = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange((event) => {
        panX.value += event.changeX;
        panY.value += event.changeY;
      });
    const pinch = Gesture.Pinch().onChange((event) => {
      const factor = clamp(zoom.value * event.scaleChange, 1, MAX_ZOOM) / zoom.value;
      zoom.value *= factor;
      panX.value *= factor;
      panY.value *= factor;
    });
    return {
      gesture: Gesture.Simultaneous(rotation, panning, pinch),
      turnQuarter() {
        yaw.value = withTiming((Math.round(yaw.value / QUARTER_TURN) + 1) * QUARTER_TURN);
        pitch.value = withTiming(INITIAL_VIEW.pitch);
      },
      /** Magnifies one step and brings the point at `offset` from the mesh's projected center to the middle. */
      zoomIn(offset) {
        const factor = Math.min(zoom.value * ZOOM_STEP, MAX_ZOOM) / zoom.value;
        zoom.value = withTiming(zoom.value * factor);
        panX.value = withTiming((offset ? -offset.x : panX.value) * factor);
        panY.value = withTiming((offset ? -offset.y : panY.value) * factor);
      },
      fitToScreen() {
        panX.value = withTiming(0);
        panY.value = withTiming(0);
        zoom.value = withTiming(1);
      },
    };
  }, [yaw, pitch, zoom, panX, panY]);

  return {view, ...controls};
}
