import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Chip({label, icon, tone = 'neutral', style}) {
  const {foreground, background} = useTheme().tones[tone];
  return (
    <View style={[styles.chip, icon && styles.chipWithIcon, {backgroundColor: background}, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="chip" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: 12,
  },
  chipWithIcon: {paddingLeft: 7},
  label: {flexShrink: 1},
});
