import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

/**
 * Returns [value, reload] for something that the user can change in the system's settings. It is read again whenever
 * the app returns to the foreground, and is undefined until the first read. readValue must be a stable function.
 */
export function useSystemSetting(readValue) {
  const [value, setValue] = useState();
  const reload = useCallback(async () => setValue(await readValue()), [readValue]);

  useEffect(() => {
    reload();
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && reload());
    return () => subscription.remove();
  }, [reload]);

  return [value, reload];
}
