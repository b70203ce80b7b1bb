import {QueryClientProvider} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AppLockGate} from './appLock/AppLockGate';
import {UiProvider} from './components';
import './locales/i18n';
import {RuntimeContext} from './storage/RuntimeContext';
import {ServicesContext} from './utilities/ServicesContext';

function RuntimeProvider({runtime, children}) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <AppLockGate>{children}</AppLockGate>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

/** Provides everything that screens read from context. Without a runtime, only shared components can render. */
export function AppProviders({services, runtime, children}) {
  const content = <UiProvider>{children}</UiProvider>;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {runtime ? <RuntimeProvider runtime={runtime}>{content}</RuntimeProvider> : content}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
