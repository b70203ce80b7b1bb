import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {MINIMUM_TOUCH_SIZE, radii} from '../../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICONS_BY_TONE = {warning: 'alert-outline', error: 'alert-circle-outline', success: 'check-circle-outline'};

export function Banner({message, title, tone = 'info', icon, actionLabel, onAction, style}) {
  const {foreground, background} = useTheme().tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: background}, style]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-outline'} color={foreground} />
      <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.texts}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={title ? 'regular' : 'medium'} color={foreground}>
          {message}
        </Text>
      </View>
      {actionLabel ? (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" color={foreground}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12, borderRadius: radii.field},
  texts: {flex: 1, paddingVertical: 10},
  action: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
