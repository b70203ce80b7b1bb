import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSignOut} from '../account/useSignOut';
import {Banner, Button, Logo, Stack, Text, useHardwareBackPress} from '../components';
import {createStyles} from '../theme/theme';
import {CONTENT_MAX_WIDTH, SCREEN_MARGIN} from '../theme/tokens';
import {useServices} from '../utilities/ServicesContext';

/** Asks for device authentication when it appears, and again on each press of Unlock. */
export function AppLockOverlay({onUnlock}) {
  const {t} = useTranslation('appLock');
  const styles = useStyles();
  const {deviceAuthentication} = useServices();
  const signOut = useSignOut();
  const [isPrompting, setIsPrompting] = useState(true);

  async function requestUnlock() {
    setIsPrompting(true);
    if (await deviceAuthentication.authenticate({promptMessage: t('prompts.unlock')})) {
      onUnlock();
    } else {
      setIsPrompting(false);
    }
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    requestFirstUnlock();
  }, []);

  // Android's back button leaves the app, instead of navigating the screens under the lock.
  useHardwareBackPress(() => BackHandler.exitApp(), true);

  return (
    <SafeAreaView style={styles.overlay}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={80} />
          <Stack gap={8} style={styles.texts}>
            <Text role="heading" variant="heading" align="center">
              {t('lock.title')}
            </Text>
            <Text color="secondaryText" align="center">
              {t('lock.message')}
            </Text>
          </Stack>
        </View>
        <Stack gap={8}>
          {!isPrompting && <Banner tone="warning" message={t('lock.failed')} style={styles.banner} />}
          <Button label={t('lock.unlock')} icon="lock-open-outline" isDisabled={isPrompting} onPress={requestUnlock} />
          <Button label={t('lock.signOut')} variant="text" onPress={signOut} />
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({colors}) => ({
  overlay: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: 24,
    padding: SCREEN_MARGIN,
  },
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24},
  texts: {maxWidth: 320},
  banner: {marginBottom: 4},
}));
