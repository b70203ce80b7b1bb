import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {EmptyState, ErrorBoundary, IconButton} from '../../components';
import {Backdrop} from './Backdrop';
import {MeshCanvas} from './MeshCanvas';
import {computeFraming, createProjection} from './projection';
import {useOrbitView} from './useOrbitView';

const TAP_SLOP = 10;
/** Placing a landmark with care takes longer than an ordinary tap. */
const MAX_TAP_DURATION_MS = 5000;
const DEFAULT_PADDING = {top: 24, bottom: 32, side: 60};

/**
 * A mesh that the user can rotate and zoom. A failure to draw it stays inside this component.
 *
 * @param {object} props
 * @param {(projection) => import('react').ReactNode} [props.renderOverlay] drawn over the mesh; touches on it also rotate
 * @param {(projection) => import('react').ReactNode} [props.renderControls] drawn on top, outside the gestures
 * @param {(position: {x: number, y: number}, projection) => void} [props.onTap]
 * @param {import('../geometry/vector').Vector} [props.focusPoint] where the zoom button aims
 * @param {boolean} props.isUpUnknown offers the button that stands an imported mesh upright
 */
export function MeshViewport(props) {
  return (
    <View style={styles.container}>
      <Backdrop />
      <ErrorBoundary fallback={renderFailure}>
        <InteractiveMesh {...props} />
      </ErrorBoundary>
    </View>
  );
}

function renderFailure({reset}) {
  return <DrawingFailure onRetry={reset} />;
}

function DrawingFailure({onRetry}) {
  const {t} = useTranslation('scans');
  return (
    <EmptyState
      icon="cube-off-outline"
      tone="warning"
      title={t('viewport.failedTitle')}
      message={t('viewport.failedMessage')}
      actionLabel={t('common:actions.retry')}
      actionVariant="secondary"
      onAction={onRetry}
    />
  );
}

function InteractiveMesh({model, topPadding, focusPoint, isUpUnknown, onTap, renderOverlay, renderControls}) {
  const {t} = useTranslation('scans');
  const [viewport, setViewport] = useState(null);
  const [upIndex, setUpIndex] = useState(0);
  const {view, gesture, turnQuarter, zoomIn, fitToScreen} = useOrbitView();
  const framing = useMemo(() => computeFraming(model, model.upDirections[upIndex]), [model, upIndex]);
  const padding = {...DEFAULT_PADDING, top: topPadding ?? DEFAULT_PADDING.top};
  const projection = viewport && createProjection({model, framing, view, viewport, padding});

  const tap = Gesture.Tap()
    .withTestId('mesh-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(({x, y}, isSuccessful) => isSuccessful && projection && onTap?.({x, y}, projection));

  function zoomToFocusPoint() {
    const center = projection.projectPoint(model.center);
    const focus = focusPoint && projection.projectPoint(focusPoint);
    zoomIn(focus && {x: focus.x - center.x, y: focus.y - center.y});
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View
          accessible
          role="img"
          aria-label={t('viewport.label')}
          collapsable={false}
          style={styles.container}
          onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setViewport(layout)}>
          {projection && <MeshCanvas model={model} projection={projection} />}
          {projection && renderOverlay?.(projection)}
        </View>
      </GestureDetector>
      {projection && renderControls?.(projection)}
      <View style={styles.tools}>
        {isUpUnknown && (
          <IconButton
            variant="outline"
            icon="axis-z-arrow"
            label={t('viewport.changeUp')}
            onPress={() => setUpIndex((upIndex + 1) % model.upDirections.length)}
          />
        )}
        <IconButton variant="outline" icon="rotate-360" label={t('viewport.turn')} onPress={turnQuarter} />
        {view.zoom > 1 ? (
          <IconButton variant="outline" icon="fit-to-screen-outline" label={t('viewport.fit')} onPress={fitToScreen} />
        ) : (
          <IconButton
            variant="outline"
            icon="magnify-plus-outline"
            label={t('viewport.zoomIn')}
            onPress={zoomToFocusPoint}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  tools: {position: 'absolute', right: 12, bottom: 12, gap: 8},
});
