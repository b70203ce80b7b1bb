import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/theme';

const SIZE = 168;

function BraceDrawing({colors}) {
  return (
    <>
      <Path
        d="M64 30H92C91 44 89 56 88 72C87 88 85 102 85 112C86 122 102 127 113 131C118 133 117 138 112 138H71C66 138 65 133 66 128C68 122 69 116 68 108C67 92 58 76 60 58C61 48 63 40 64 30Z"
        fill={colors.surface}
      />
      <Path
        d="M60.5 55H76C75 76 78 100 78 116C79 128 94 132 116 134C116 137 114 138 112 138H71C66 138 65 133 66 128C68 122 69 116 68 108C67 92 58 76 60.5 55Z"
        fill={colors.accent}
        stroke="none"
      />
      <Path d="M60 61H90M69 116L85 114" strokeWidth={5.5} />
    </>
  );
}

function ChartDrawing({colors}) {
  return (
    <>
      <Rect x={46} y={38} width={76} height={96} rx={10} fill={colors.surface} />
      <Rect x={68} y={31} width={32} height={14} rx={5} fill={colors.primary} />
      <Circle cx={84} cy={68} r={10} fill={colors.accent} stroke="none" />
      <Path d="M65 98C65 77 103 77 103 98Z" fill={colors.accent} stroke="none" />
      <Path d="M62 110H106M62 120H90" strokeWidth={3} />
    </>
  );
}

function CalendarDrawing({colors}) {
  return (
    <>
      <Rect x={40} y={44} width={88} height={84} rx={10} fill={colors.surface} />
      <Path d="M40 66V54A10 10 0 0 1 50 44H118A10 10 0 0 1 128 54V66Z" fill={colors.accent} />
      <Path d="M62 37V51M106 37V51" strokeWidth={5} />
      <Path d="M68 97L79 108L101 85" strokeWidth={6} />
    </>
  );
}

const DRAWINGS = {orders: BraceDrawing, patients: ChartDrawing, deliveries: CalendarDrawing};

export function Drawing({name}) {
  const {colors} = useTheme();
  const Subject = DRAWINGS[name];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.tint} />
      <G fill="none" stroke={colors.primary} strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round">
        <Subject colors={colors} />
      </G>
    </Svg>
  );
}
