import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {formatMeasurement} from '../../catalog/measurementUnits';
import {Text} from '../../components';
import {darkColors} from '../../theme/tokens';
import {LandmarkHandle} from './LandmarkHandle';
import {getMeasurementColor} from './measurementColors';
import {LABEL_HEIGHT, LABEL_WIDTH, layOutLabels, layOutMeasurement} from './overlayLayout';

const FAR_SIDE_OPACITY = 0.35;
const OUTLINE_OPACITY = 0.6;
const UNFOCUSED_OPACITY = 0.45;

/**
 * Draws contours, length lines, landmarks and values over the mesh.
 *
 * @param {object} props
 * @param {string} [props.focusedKey] drawn with larger landmarks
 * @param {boolean} [props.isDimmingOthers] fades every measurement but the focused one
 * @param {object} [props.dragging] `{onStart(key), onMove(key, pointIndex, position)}`; makes landmarks draggable
 */
export function MeasurementOverlay({measurements, model, projection, focusedKey, isDimmingOthers, dragging}) {
  const layouts = measurements.map((measurement) => layOutMeasurement(measurement, model, projection));
  const getOpacity = ({key}) => (isDimmingOthers && key !== focusedKey ? UNFOCUSED_OPACITY : 1);
  return (
    <>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%">
          {layouts.map((layout) => (
            <MeasurementShape
              key={layout.measurement.key}
              layout={layout}
              opacity={getOpacity(layout.measurement)}
              isFocused={layout.measurement.key === focusedKey}
            />
          ))}
        </Svg>
        {layOutLabels(layouts, projection.viewport).map(({measurement, left, top}) => (
          <View
            key={measurement.key}
            style={[
              styles.label,
              {left, top, opacity: getOpacity(measurement), backgroundColor: getMeasurementColor(measurement)},
            ]}>
            <Text variant="label" weight="bold" color={darkColors.onPrimary} allowFontScaling={false}>
              {formatMeasurement(measurement.valueMm)}
            </Text>
          </View>
        ))}
      </View>
      {dragging &&
        layouts.flatMap(({measurement: {key}, handles}) =>
          handles.map((handle, pointIndex) => (
            <LandmarkHandle
              key={`${key}:${pointIndex}`}
              {...handle}
              onDragStart={() => dragging.onStart(key)}
              onDrag={(position) => dragging.onMove(key, pointIndex, position)}
            />
          )),
        )}
    </>
  );
}

function MeasurementShape({layout: {measurement, handles, nearPath, farPath}, opacity, isFocused}) {
  const color = getMeasurementColor(measurement);
  const line = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeDasharray: measurement.contour ? undefined : '4 6',
    opacity,
  };
  return (
    <>
      <Path {...line} d={farPath} stroke={darkColors.onPrimary} strokeWidth={1} opacity={opacity * FAR_SIDE_OPACITY} />
      <Path
        {...line}
        d={nearPath}
        stroke={darkColors.onPrimary}
        strokeWidth={4.5}
        opacity={opacity * OUTLINE_OPACITY}
      />
      <Path {...line} d={nearPath} stroke={color} strokeWidth={3} />
      {handles.map(({x, y, isFacing}, index) => (
        <Fragment key={index}>
          {isFocused && <Circle cx={x} cy={y} r={16} fill={color} opacity={FAR_SIDE_OPACITY} />}
          <Circle
            cx={x}
            cy={y}
            r={isFacing ? 7.5 : 5}
            fill={isFacing ? color : 'none'}
            stroke={darkColors.onPrimary}
            strokeWidth={2}
            opacity={opacity}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    borderRadius: LABEL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
