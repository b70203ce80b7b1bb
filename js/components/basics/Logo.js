import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {darkColors, lightColors} from '../../theme/tokens';

const TRIM_LINE_DOTS = [
  [37, 13.8],
  [36.6, 20.4],
  [36, 27],
  [36, 33.6],
  [39.8, 38.6],
  [46, 40.6],
];

/** The app's mark: a brace's shell and its dotted trim line. It has the same colors in both themes. */
export function Logo({size = 64}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={lightColors.primary} />
      <Path
        d="M24 12.5C22 22 25.8 32 25.4 40C25.2 43 24.8 44 25 46C25.3 49.5 28 50.8 31 50.8H48"
        fill="none"
        stroke={lightColors.onPrimary}
        strokeWidth={6}
        strokeLinecap="round"
      />
      {TRIM_LINE_DOTS.map(([x, y]) => (
        <Circle key={y} cx={x} cy={y} r={1.9} fill={darkColors.primary} />
      ))}
    </Svg>
  );
}
