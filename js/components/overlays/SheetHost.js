import {createContext, useCallback, useContext, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {layoutStyles} from '../layout/Containers';

const RegisterSheetContext = createContext(null);

/** Hosts the sheets, and hides the content behind them from screen readers while one is open. */
export function SheetHost({children}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <RegisterSheetContext.Provider value={registerSheet}>
      <Portal.Host>
        {/* Without collapsable={false}, a change of aria-hidden reparents the native children. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={layoutStyles.fill}>
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext.Provider>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const registerSheet = useContext(RegisterSheetContext);
  useLayoutEffect(() => registerSheet(), [registerSheet]);
}
