import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act} from 'react';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React Query updates components from a timer, which React reports unless it runs inside act.
notifyManager.setNotifyFunction((notify) => (global.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

// React Query's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
