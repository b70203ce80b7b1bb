import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {SwitchRow, useSnackbar} from '../components';
import {useRuntime} from '../storage/RuntimeContext';
import {useServices} from '../utilities/ServicesContext';
import {useSystemSetting} from '../utilities/useSystemSetting';
import {LOCK_TIMEOUT_MINUTES} from './lockRules';
import {useAppLockPreference} from './useAppLock';

/** Either change needs device authentication: nobody enables a lock they cannot open, or disables someone else's. */
export function AppLockSettingRow() {
  const {t} = useTranslation('appLock');
  const {deviceAuthentication} = useServices();
  const {flushState} = useRuntime();
  const {showError} = useSnackbar();
  const [isEnabled, setIsEnabled] = useAppLockPreference();
  const [isAvailable = true] = useSystemSetting(deviceAuthentication.isAvailable);

  async function changeSetting(shouldEnable) {
    const promptMessage = t(shouldEnable ? 'prompts.enable' : 'prompts.disable');
    if (await deviceAuthentication.authenticate({promptMessage})) {
      setIsEnabled(shouldEnable);
      // Preferences are normally written after a delay. This one must hold even if the app ends right now.
      await flushState();
    }
  }
  const change = useMutation({mutationFn: changeSetting, onError: showError});

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('setting.title')}
      subtitle={isAvailable ? t('setting.description', {minuteCount: LOCK_TIMEOUT_MINUTES}) : t('setting.unavailable')}
      value={isEnabled}
      isDisabled={!isAvailable || change.isPending}
      onChange={change.mutate}
    />
  );
}
