import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {FieldFrame} from './FieldFrame';
import {useFieldStyles} from './fieldStyles';

/** Returns the TextInput props that make the keyboard's Next key call focusNext. */
export function createNextKeyProps(focusNext) {
  return {returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext};
}

/** A labeled text input. isInvalid marks the box when the error message is shown elsewhere. */
export function TextField({
  label,
  labelAction,
  hint,
  error,
  isInvalid = false,
  isOptional,
  isPassword = false,
  suffix,
  nextRef,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = isInvalid || Boolean(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} labelAction={labelAction} hint={hint} error={error} isOptional={isOptional} style={style}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, hasError && fieldStyles.invalidBox]}>
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...(isPassword && {secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false})}
          {...(nextRef && createNextKeyProps(() => nextRef.current?.focus()))}
          {...inputProps}
        />
        {suffix ? (
          <Text color="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 112, paddingTop: 14, paddingBottom: 14, lineHeight: 22, textAlignVertical: 'top'},
  suffix: {paddingRight: 14},
  revealButton: {marginRight: 4},
});
