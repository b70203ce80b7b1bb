import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSession} from '../account/session/sessionHooks';
import {useDialogs} from '../components';
import {PushNotifications} from '../notifications/PushNotifications';
import {SyncNotices} from '../sync/SyncNotices';
import {createNavigationTheme} from '../theme/libraryThemes';
import {useTheme} from '../theme/theme';
import {HomeScreen} from './HomeScreen';
import {navigationRef} from './navigationRef';
import {routesByAccessState} from './routes/accountRoutes';
import {captureRoutes} from './routes/captureRoutes';
import {catalogRoutes} from './routes/catalogRoutes';
import {deliveryRoutes} from './routes/deliveryRoutes';
import {evaluationRoutes} from './routes/evaluationRoutes';
import {notificationRoutes} from './routes/notificationRoutes';
import {orderRoutes} from './routes/orderRoutes';
import {patientRoutes} from './routes/patientRoutes';
import {scanRoutes} from './routes/scanRoutes';
import {adminRoutes, settingsRoutes} from './routes/settingsRoutes';
import {syncRoutes} from './routes/syncRoutes';

const Stack = createStackNavigator();

const memberRoutes = {
  Home: HomeScreen,
  ...patientRoutes,
  ...evaluationRoutes,
  ...captureRoutes,
  ...scanRoutes,
  ...orderRoutes,
  ...deliveryRoutes,
  ...catalogRoutes,
  ...notificationRoutes,
  ...syncRoutes,
  ...settingsRoutes,
};

/** Returns signedOut, noMembership, or the membership's state. */
function getAccessState({status, member}) {
  if (status !== 'signedIn') {
    return 'signedOut';
  }
  return member?.state ?? 'noMembership';
}

/** A route is a screen component, or {component, options}. */
function renderStackScreen([name, route]) {
  const {component, options} = route.component ? route : {component: route};
  return <Stack.Screen key={name} name={name} component={component} options={options} />;
}

export function RootNavigator() {
  const session = useSession();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const accessState = getAccessState(session);
  const routes = routesByAccessState[accessState] ?? {...memberRoutes, ...(session.isAdmin && adminRoutes)};

  // A dialog can name a patient, so it must not outlive the screens that opened it.
  const {cancelDialog} = useDialogs();
  useEffect(() => cancelDialog, [accessState, cancelDialog]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: {flex: 1}, ...(isMotionReduced && {animation: 'none'})}}>
        <Stack.Group navigationKey={accessState}>{Object.entries(routes).map(renderStackScreen)}</Stack.Group>
      </Stack.Navigator>
      <SyncNotices />
      {session.isActive && <PushNotifications />}
    </NavigationContainer>
  );
}
