import {useTheme} from '../../theme/theme';

/** Returns the colors of a body drawing and of its markers, by marker state, for the current theme. */
export function useDiagramPalette() {
  const {colors} = useTheme();
  return {
    skin: colors.tint,
    outline: colors.primary,
    guide: colors.secondaryText,
    markers: {
      idle: {stroke: colors.primary, background: colors.tint, foreground: colors.primary},
      focused: {stroke: colors.primary, background: colors.primary, foreground: colors.onPrimary},
      error: {stroke: colors.error, background: colors.error, foreground: colors.surface},
    },
  };
}
