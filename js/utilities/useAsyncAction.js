import {useRef} from 'react';

/** Returns a function that runs an action, ignores calls while one is running, and passes a failure to onError. */
export function useAsyncAction(onError) {
  const isRunningRef = useRef(false);

  return async function runAction(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
    }
  };
}
