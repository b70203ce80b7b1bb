import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {i18n} from '../locales/i18n';
import {createPaperTheme} from '../theme/libraryThemes';
import {darkTheme, lightTheme, ThemeContext} from '../theme/theme';
import {DialogProvider} from './overlays/DialogProvider';
import {SheetHost} from './overlays/SheetHost';
import {SnackbarProvider} from './overlays/SnackbarProvider';

/** Provides translations, the system's light or dark theme, sheets, dialogs and the snackbar. */
export function UiProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext.Provider value={theme}>
        <PaperProvider theme={paperTheme}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          <SnackbarProvider>
            <SheetHost>
              <DialogProvider>{children}</DialogProvider>
            </SheetHost>
          </SnackbarProvider>
        </PaperProvider>
      </ThemeContext.Provider>
    </I18nextProvider>
  );
}
