import uniqueId from 'lodash/uniqueId';
import {createContext, useContext, useMemo, useState} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {createStyles} from '../../theme/theme';
import {CONTENT_MAX_WIDTH} from '../../theme/tokens';
import {getErrorMessage} from '../errorMessages';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears a screen's footer or the tab bar. */
const BOTTOM_OFFSET = 76;

const SnackbarContext = createContext(null);

/** Returns showSnackbar(message, {actionLabel, onAction}) and showError(error). */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({children}) {
  const styles = useStyles();
  const [notice, setNotice] = useState(null);

  const snackbar = useMemo(() => {
    function showSnackbar(message, action) {
      setNotice({id: uniqueId(), message, ...action});
    }
    return {showSnackbar, showError: (error) => showSnackbar(getErrorMessage(error))};
  }, []);

  return (
    <SnackbarContext.Provider value={snackbar}>
      {children}
      {notice && (
        <KeyboardStickyView style={styles.layer}>
          <Snackbar
            key={notice.id}
            visible
            duration={notice.actionLabel ? DURATION_WITH_ACTION_MS : DURATION_MS}
            action={notice.actionLabel ? {label: notice.actionLabel, onPress: notice.onAction} : undefined}
            onDismiss={() => setNotice(null)}
            pointerEvents={notice.actionLabel ? 'box-none' : 'none'}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}>
            {notice.message}
          </Snackbar>
        </KeyboardStickyView>
      )}
    </SnackbarContext.Provider>
  );
}

const useStyles = createStyles(({radii}) => ({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  wrapper: {bottom: BOTTOM_OFFSET, maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: 8},
  snackbar: {borderRadius: radii.field},
}));
