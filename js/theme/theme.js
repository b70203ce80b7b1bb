import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, darkTones, fonts, lightColors, lightTones, radii, typography} from './tokens';

export const lightTheme = {isDark: false, colors: lightColors, tones: lightTones, radii, fonts, typography};
export const darkTheme = {isDark: true, colors: darkColors, tones: darkTones, radii, fonts, typography};

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet of the current theme. defineStyles runs once per theme. */
export function createStyles(defineStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}

/** Resolves a key of theme.colors or theme.tones. Any other value is returned as a literal color. */
export function resolveColor(theme, color) {
  return theme.colors[color] ?? theme.tones[color]?.foreground ?? color;
}
