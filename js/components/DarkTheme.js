import {StatusBar} from 'react-native';
import {darkTheme, ThemeContext} from '../theme/theme';

/** Applies the dark theme to a whole screen, whatever the system's setting. */
export function DarkTheme({children}) {
  return (
    <ThemeContext.Provider value={darkTheme}>
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext.Provider>
  );
}
