import {NavigationContainer, createNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, configure, render} from '@testing-library/react-native';
import {AppProviders} from '../../js/AppProviders';
import {createRuntime} from '../../js/createRuntime';
import {applyFeedPage} from '../../js/sync/pullChanges';
import {updateSyncState} from '../../js/sync/syncSlice';
import {createStubAdapter} from './createStubAdapter';
import {createTestServices} from './createTestServices';
import {TEST_NOW, createTestAccount, createTestClinic, createTestMember, toFeedChange} from './fixtures';

// The default of one second is too short for findBy and waitFor while other checks share the CPU.
configure({asyncUtilTimeout: 20_000});

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, animation: 'none'};

async function failTransfer({url}) {
  throw new Error(`no server for ${url} in a screen test`);
}

function storeRecords(runtime, records) {
  const page = {changes: records.map(toFeedChange), cursor: 'test', hasMore: false, isReset: false};
  return runtime.database.transaction((transaction) => applyFeedPage(transaction, page));
}

function createAccountRecords({user, membership}) {
  if (membership?.state !== 'active') {
    return [];
  }
  const {id, role, clinic} = membership;
  return [
    createTestClinic({...clinic, labCode: clinic.kind === 'lab' ? 'HRB7K2QD' : null}),
    createTestMember({id, role, displayName: user.displayName}),
  ];
}

/** React Query notifies its observers from a timer, so a screen with dependent queries needs several turns. */
async function waitForQueries(queryClient) {
  const isDatabaseQuery = (query) => query.meta?.types !== undefined;
  let idleTurnCount = 0;
  // A query can start and finish within one turn, where isFetching never sees it.
  const unsubscribe = queryClient.getQueryCache().subscribe(({type, query}) => {
    if (type === 'updated' && isDatabaseQuery(query)) {
      idleTurnCount = 0;
    }
  });
  while (idleTurnCount < 3) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    idleTurnCount = queryClient.isFetching({predicate: isDatabaseQuery}) > 0 ? 0 : idleTurnCount + 1;
  }
  unsubscribe();
}

/**
 * Renders a screen in a stack, with the app's providers and real SQLite. Sync does not run, so writes stay queued.
 * @param {object[]} [options.records] Return values of the builders in fixtures.js.
 * @param {{account: object} | null} [options.session] null is signed out. The default follows role and clinicKind.
 * @param {Record<string, Function>} [options.routes] Further screens. Navigation to any other route is only recorded.
 * @param {object} [options.api] Handlers for createStubAdapter.
 */
export async function renderScreen(Screen, options = {}) {
  const {params, props, records = [], role, clinicKind, routes = {}, isOnline = true, now = TEST_NOW} = options;
  const {session = {account: createTestAccount({role, clinicKind})}} = options;
  const testServices = createTestServices({apiBaseUrl: ''});
  Object.assign(testServices.files, {uploadFile: failTransfer, downloadFile: failTransfer});
  const services = {
    ...testServices,
    clock: {now: () => new Date(now)},
    ...options.services,
  };
  const runtime = await createRuntime(services);
  const {queryClient, database} = runtime;
  runtime.api.defaults.adapter = createStubAdapter(options.api ?? {});
  if (session) {
    await runtime.session.startSession({accessToken: 'access', refreshToken: 'refresh', ...session});
    await storeRecords(runtime, createAccountRecords(session.account));
    await storeRecords(runtime, records);
  }
  runtime.store.dispatch(updateSyncState({isConnected: isOnline, isFirstSync: false}));

  const navigationRef = createNavigationContainerRef();
  let lastNavigation = null;
  function recordNavigation({type, payload}) {
    lastNavigation = {name: payload?.name ?? type, params: payload?.params};
  }

  const view = render(
    <AppProviders services={services} runtime={runtime}>
      <NavigationContainer ref={navigationRef} onUnhandledAction={recordNavigation}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="ScreenUnderTest" initialParams={params}>
            {(screenProps) => <Screen {...screenProps} {...props} />}
          </Stack.Screen>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitForQueries(queryClient);

  /** Runs an operation on the runtime, and waits until the screen shows its result. */
  async function runOperation(operation) {
    const result = await act(async () => operation());
    await waitForQueries(queryClient);
    return result;
  }

  return {
    ...view,
    runtime,
    services,
    navigationRef,
    runOperation,
    write: (buildBatch) => runOperation(() => runtime.write(buildBatch)),
    receiveRecords: (nextRecords) => runOperation(() => storeRecords(runtime, nextRecords)),
    getOutbox: () => database.query('SELECT mutation_data AS data FROM outbox ORDER BY sequence'),
    getLastNavigation: () => lastNavigation,
  };
}
