import castArray from 'lodash/castArray';
import {StyleSheet, Text as NativeText} from 'react-native';
import {resolveColor, useTheme} from '../../theme/theme';

const MAX_FONT_SCALE = 2;
/** Inter's tabular figures also widen the hyphen, which would split a word such as "sign-in". */
const HYPHENATED_WORD = /-[^\d\s]/;

function hasHyphenatedWord(children) {
  return castArray(children).some((child) => typeof child === 'string' && HYPHENATED_WORD.test(child));
}

/** Text in a typography variant. color is a key of theme.colors or theme.tones; weight is a key of theme.fonts. */
export function Text({variant = 'body', color = 'text', weight, align, style, ...textProps}) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        theme.typography[variant],
        {color: resolveColor(theme, color), textAlign: align},
        weight && {fontFamily: theme.fonts[weight]},
        hasHyphenatedWord(textProps.children) && styles.proportional,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({proportional: {fontVariant: ['proportional-nums']}});
