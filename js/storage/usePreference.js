import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {setPreference} from './preferencesSlice';

/** Like useState for a JSON value that survives a restart and is erased at sign-out. null restores the default. */
export function usePreference(key, defaultValue) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.preferences[key]);
  const setValue = useCallback((nextValue) => dispatch(setPreference({key, value: nextValue})), [dispatch, key]);
  return [value ?? defaultValue, setValue];
}
