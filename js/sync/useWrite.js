import {useRuntime} from '../storage/RuntimeContext';

/** Returns `write(buildBatch)`. MutationBatch lists what a batch can hold. */
export function useWrite() {
  return useRuntime().write;
}

export function useCreateId() {
  return useRuntime().createId;
}
