import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {usePreference} from '../storage/usePreference';
import {useServices} from '../utilities/ServicesContext';
import {hasLockTimeoutElapsed} from './lockRules';

/** Returns [isEnabled, setIsEnabled] for this device. Sign-out turns the lock off. */
export function useAppLockPreference() {
  return usePreference('isAppLockEnabled', false);
}

/** With the lock enabled, the app starts locked and locks again after the timeout in the background. */
export function useAppLock() {
  const {clock} = useServices();
  const [isEnabled] = useAppLockPreference();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInForeground, setIsInForeground] = useState(true);
  const backgroundedAtRef = useRef(null);

  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInForeground(appState === 'active');
      if (appState === 'background') {
        backgroundedAtRef.current ??= clock.now();
      } else if (appState === 'active' && backgroundedAtRef.current) {
        if (hasLockTimeoutElapsed(backgroundedAtRef.current, clock.now())) {
          setIsLocked(true);
        }
        backgroundedAtRef.current = null;
      }
    });
    return () => subscription.remove();
  }, [clock]);

  return {isLocked, isInForeground, unlock: () => setIsLocked(false)};
}
