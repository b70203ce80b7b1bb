import {createContext, useContext} from 'react';

/** Holds the device services that the entry point passes to Root. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
