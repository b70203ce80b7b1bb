import {useRuntime} from '../storage/RuntimeContext';

/** Returns the axios instance, for screens that work online only. */
export function useApi() {
  return useRuntime().api;
}
