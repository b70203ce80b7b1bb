import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';
import {resolveColor, useTheme} from '../../theme/theme';

/** A decorative Material Community icon, hidden from screen readers. */
export function Icon({name, size = 20, color = 'text', style}) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={resolveColor(theme, color)} style={style} />
  );
}
