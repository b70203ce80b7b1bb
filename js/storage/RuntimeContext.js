import {createContext, useContext} from 'react';

/** Holds the long-lived objects that createRuntime builds: database, API client, sync engine and session. */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}
