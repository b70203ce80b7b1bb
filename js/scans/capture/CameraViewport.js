import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {createStyles, useTheme} from '../../theme/theme';
import {useServices} from '../../utilities/ServicesContext';

const HEADER_SHADE_HEIGHT = 170;
const RETICLE_SIZE = 72;
const RETICLE_CORNERS =
  'M3 21V13A10 10 0 0 1 13 3H21M51 3H59A10 10 0 0 1 69 13V21M69 51V59A10 10 0 0 1 59 69H51M21 69H13A10 10 0 0 1 3 59V51';

/** The camera picture, with a shade that keeps the header readable and a reticle until the limb is selected. */
export function CameraViewport({session}) {
  const {camera, scanner} = useServices();
  const {colors} = useTheme();
  const styles = useStyles();
  const {phase, isScannerRunning, progress, framingViewProps} = session;
  const isFraming = phase === 'framing' || phase === 'starting';
  const isAiming = isFraming || (phase === 'scanning' && progress.pointCount === 0);
  return (
    <View aria-hidden style={styles.viewport}>
      {isFraming && <camera.FramingView {...framingViewProps} style={StyleSheet.absoluteFill} />}
      {isScannerRunning && <scanner.LiveView style={StyleSheet.absoluteFill} />}
      <Svg width="100%" height={HEADER_SHADE_HEIGHT} style={styles.headerShade}>
        <Defs>
          <LinearGradient id="headerShade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#headerShade)" />
      </Svg>
      {isAiming && (
        <View>
          <Svg width={RETICLE_SIZE} height={RETICLE_SIZE}>
            <Path d={RETICLE_CORNERS} fill="none" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
            <Circle cx={RETICLE_SIZE / 2} cy={RETICLE_SIZE / 2} r={4} fill={colors.text} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  // Extends under the panel's rounded corners.
  viewport: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -radii.sheet,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  headerShade: {position: 'absolute', top: 0, left: 0},
}));
