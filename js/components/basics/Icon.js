import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';
import {resolveColor, useTheme} from '../../theme/theme';

/** A decorative Material Community icon, hidden from screen readers. */
export function Icon({name, size = 20, color = 'text', style}) {
  const theme = useTheme();
  if (__DEV__ && !MaterialCommunityIcons.hasIcon(name)) {
    console.error(`Icon name "${name}" is not in the Material Community font`);
  }
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={resolveColor(theme, color)} style={style} />
  );
}
