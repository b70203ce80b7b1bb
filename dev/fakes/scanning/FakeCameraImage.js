import clamp from 'lodash/clamp';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {getLiveViewMesh, PROGRESS_STEPS} from './legReplay';

const WALL_COLOR = '#2A3133';
const CAMERA_PITCH = 0.14;
/** The simulated orbit starts in front of the leg, on the +x side. */
const START_AZIMUTH = Math.PI / 2;
const SHADE_COUNT = 24;
const SKIN_RGB = [186, 146, 124];
const SCANNED_RGB = [76, 184, 176];

/** Orthographic projection: x right, y down, z toward the camera. */
function projectVertices(vertices, azimuth) {
  return vertices.map(([x, y, z]) => {
    const depth = x * Math.sin(azimuth) + z * Math.cos(azimuth);
    return [
      x * Math.cos(azimuth) - z * Math.sin(azimuth),
      depth * Math.sin(CAMERA_PITCH) - y * Math.cos(CAMERA_PITCH),
      depth * Math.cos(CAMERA_PITCH) + y * Math.sin(CAMERA_PITCH),
    ];
  });
}

/** Returns a shade from 0 to SHADE_COUNT for a light at the camera's upper left, or null for a back face. */
function computeShade([a, b, c]) {
  const [ux, uy, uz] = c.map((value, axis) => value - a[axis]);
  const [vx, vy, vz] = b.map((value, axis) => value - a[axis]);
  const [x, y, z] = [uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx];
  const brightness = (-0.35 * x - 0.3 * y + 0.89 * z) / Math.hypot(x, y, z);
  return z > 0 ? Math.round(clamp(brightness, 0, 1) * SHADE_COUNT) : null;
}

/** Returns one SVG path for each color, which is far fewer elements than one for each triangle. */
function buildPaths(stepIndex) {
  const {vertices, triangles, triangleCounts} = getLiveViewMesh();
  const points = projectVertices(vertices, START_AZIMUTH + (2 * Math.PI * (stepIndex ?? 0)) / PROGRESS_STEPS.length);
  const scannedTriangleCount = stepIndex === null ? 0 : triangleCounts[stepIndex];
  const pathsByColor = {};
  triangles.forEach((triangle, triangleIndex) => {
    const corners = triangle.map((index) => points[index]);
    const shade = computeShade(corners);
    if (shade === null) {
      return;
    }
    const isScanned = triangleIndex < scannedTriangleCount;
    const brightness = 0.5 + (0.5 * shade) / SHADE_COUNT;
    const color = `rgb(${(isScanned ? SCANNED_RGB : SKIN_RGB).map((channel) => Math.round(channel * brightness))})`;
    pathsByColor[color] ??= {color, isScanned, data: ''};
    pathsByColor[color].data += `M${corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
  });
  return Object.values(pathsByColor);
}

/** Draws the replayed leg in a room as the camera sees it at `stepIndex`; null is before the scan. */
export const FakeCameraImage = memo(function CameraImage({stepIndex, style}) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="-200 -640 400 740">
        <Defs>
          <LinearGradient id="floor" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#4B443D" />
            <Stop offset="0.3" stopColor="#332F2A" />
          </LinearGradient>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={WALL_COLOR} />
            <Stop offset="1" stopColor={WALL_COLOR} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect x={-2000} y={-2000} width={4000} height={2000} fill={WALL_COLOR} />
        <Rect x={-2000} y={-110} width={4000} height={800} fill="url(#floor)" />
        <Ellipse cx={0} cy={-8} rx={130} ry={24} fill="#000000" fillOpacity={0.18} />
        {buildPaths(stepIndex).map(({color, isScanned, data}) => (
          <Path
            key={color}
            d={data}
            fill={color}
            stroke={isScanned ? '#8FE0D8' : color}
            strokeWidth={isScanned ? 0.3 : 0.8}
            strokeLinejoin="round"
          />
        ))}
        <Rect x={-200} y={-535} width={400} height={105} fill="url(#fade)" />
      </Svg>
    </View>
  );
});
