import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {darkColors} from '../../theme/tokens';

/** The dark ground with a glow behind every mesh, in both themes. */
export function Backdrop() {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" rx="70%" ry="50%">
          <Stop offset="0" stopColor={darkColors.tint} />
          <Stop offset="1" stopColor={darkColors.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
