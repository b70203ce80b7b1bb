import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'primary', size = 44, style}) {
  const {foreground, background} = useTheme().tones[tone];
  return (
    <View
      style={[styles.tile, {width: size, height: size, borderRadius: size * 0.28, backgroundColor: background}, style]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
