import {StyleSheet, View} from 'react-native';
import {useSession} from '../account/session/sessionHooks';
import {UiProvider} from '../components';
import {AppLockOverlay} from './AppLockOverlay';
import {AppSwitcherCover} from './AppSwitcherCover';
import {useAppLock} from './useAppLock';

/**
 * Hides children behind the lock, and behind a cover in the app switcher. They stay mounted, so no input is lost.
 * Render it outside the app's UiProvider: a sheet that opens while the app is locked must stay under the lock.
 */
export function AppLockGate({children}) {
  const isSignedIn = useSession().status === 'signedIn';
  const {isLocked, isInForeground, unlock} = useAppLock();
  const isLockShown = isSignedIn && isLocked;
  const isCoverShown = isSignedIn && !isInForeground;

  return (
    <View style={styles.fill}>
      {/* A collapsable view would be created on each lock, which re-attaches the whole native tree. */}
      <View collapsable={false} aria-hidden={isLockShown} style={styles.fill}>
        {children}
      </View>
      {(isLockShown || isCoverShown) && (
        <View style={StyleSheet.absoluteFill}>
          <UiProvider>{isLockShown ? <AppLockOverlay onUnlock={unlock} /> : <AppSwitcherCover />}</UiProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
