import {Pressable, TextInput} from 'react-native';

import {Text} from '../../components';
import {createStyles, useTheme} from '../../theme/theme';

const MAX_TEXT_LENGTH = 10;

/** A compact numeric field with its unit, and optionally its side, inside the frame. */
export function MeasurementInput({prefix, unit, tone, isFocused, onFramePress, style, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onFramePress}
      style={[
        styles.frame,
        isFocused && styles.focused,
        tone === 'warning' && styles.warning,
        tone === 'error' && styles.error,
        style,
      ]}>
      {prefix && (
        <Text variant="label" color="secondaryText" aria-hidden>
          {prefix}
        </Text>
      )}
      <TextInput
        inputMode="decimal"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        cursorColor={colors.primary}
        aria-invalid={tone === 'error'}
        style={styles.input}
        {...inputProps}
      />
      <Text variant="caption" color="secondaryText" aria-hidden>
        {unit}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, tones, radii, typography}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderWidth: 2, paddingHorizontal: 9, borderColor: colors.primary},
  warning: {borderWidth: 2, paddingHorizontal: 9, borderColor: tones.warning.foreground},
  error: {borderWidth: 2, paddingHorizontal: 9, borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginVertical: -1,
    padding: 0,
    color: colors.text,
    fontFamily: typography.rowTitle.fontFamily,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
