import {Text as NativeText} from 'react-native';
import {resolveColor, useTheme} from '../../theme/theme';

const MAX_FONT_SCALE = 2;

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
        style,
      ]}
      {...textProps}
    />
  );
}
