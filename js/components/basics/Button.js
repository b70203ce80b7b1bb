import {createContext, useContext} from 'react';
import {ActivityIndicator} from 'react-native';
import {createStyles, useTheme} from '../../theme/theme';
import {CONTROL_HEIGHT, MINIMUM_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** True inside a row whose buttons share its width equally. */
export const ButtonRowContext = createContext(false);

function getButtonColors({colors, tones}, variant, isDisabled) {
  if (isDisabled) {
    return {foreground: colors.secondaryText, background: variant === 'text' ? 'transparent' : colors.fill};
  }
  return {
    primary: {foreground: colors.onPrimary, background: colors.primary},
    secondary: tones.primary,
    outline: {foreground: colors.primary, background: colors.surface},
    text: {foreground: colors.primary, background: 'transparent'},
    dangerText: {foreground: colors.error, background: 'transparent'},
    danger: {foreground: colors.surface, background: colors.error},
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  colors,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const isInRow = useContext(ButtonRowContext);
  const theme = useTheme();
  const {foreground, background} = colors ?? getButtonColors(theme, variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        variant === 'outline' && styles.outline,
        isInRow && !isCompact && styles.stretched,
        {backgroundColor: background},
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'small' ? 'body' : 'rowTitle'}
        weight="semiBold"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: {minHeight: MINIMUM_TOUCH_SIZE, paddingHorizontal: 12, gap: 6},
  outline: {borderWidth: 1, borderColor: colors.border},
  stretched: {flex: 1, paddingHorizontal: 8},
  label: {flexShrink: 1},
}));
