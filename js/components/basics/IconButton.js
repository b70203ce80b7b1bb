import {View} from 'react-native';
import {createStyles} from '../../theme/theme';
import {MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  iconSize = 24,
  hasBadge = false,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'outline' && styles.outline, isDisabled && styles.disabled, style]}>
      <Icon name={icon} size={iconSize} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: MINIMUM_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border},
  disabled: {opacity: 0.4},
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.error,
  },
}));
