import {DefaultTheme as NavigationDefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from './theme';

export function createPaperTheme({isDark, colors, fonts}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = (isDark ? lightTheme : darkTheme).colors;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      outline: colors.border,
      error: colors.error,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
    },
  };
}

export function createNavigationTheme({isDark, colors}) {
  return {
    ...NavigationDefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
