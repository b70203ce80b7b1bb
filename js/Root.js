import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './components';
import {createRuntime} from './createRuntime';
import {RootNavigator} from './navigation/RootNavigator';
import {LaunchScreen} from './storage/LaunchScreen';

function useRuntimeLifecycle(runtime) {
  useEffect(() => {
    if (!runtime) {
      return undefined;
    }
    const stop = runtime.start();
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? runtime.resume() : runtime.flushState(),
    );
    return () => {
      subscription.remove();
      stop();
    };
  }, [runtime]);
}

/** @param {object} props.services The device services. The entry point chooses their implementations. */
export function Root({services}) {
  const [launch, setLaunch] = useState({runtime: null, error: null});
  const isLaunching = launch.runtime === null && launch.error === null;

  useEffect(() => {
    if (isLaunching) {
      createRuntime(services).then(
        (runtime) => setLaunch({runtime, error: null}),
        (error) => setLaunch({runtime: null, error}),
      );
    }
  }, [isLaunching, services]);
  useRuntimeLifecycle(launch.runtime);

  return (
    <AppProviders services={services} runtime={launch.runtime}>
      <ErrorBoundary>
        {launch.runtime ? (
          <RootNavigator />
        ) : (
          <LaunchScreen hasFailed={launch.error !== null} onRetry={() => setLaunch({runtime: null, error: null})} />
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}
