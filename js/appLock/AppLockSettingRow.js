import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../components';
import {useServices} from '../utilities/ServicesContext';
import {useSystemSetting} from '../utilities/useSystemSetting';
import {LOCK_TIMEOUT_MINUTES} from './lockRules';
import {useAppLockPreference} from './useAppLock';

/** Either change needs device authentication: nobody enables a lock they cannot open, or disables someone else's. */
export function AppLockSettingRow() {
  const {t} = useTranslation('appLock');
  const {deviceAuthentication} = useServices();
  const [isEnabled, setIsEnabled] = useAppLockPreference();
  const [isAvailable = true] = useSystemSetting(deviceAuthentication.isAvailable);

  async function changeSetting(shouldEnable) {
    const promptMessage = t(shouldEnable ? 'prompts.enable' : 'prompts.disable');
    if (await deviceAuthentication.authenticate({promptMessage})) {
      setIsEnabled(shouldEnable);
    }
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('setting.title')}
      subtitle={isAvailable ? t('setting.description', {minuteCount: LOCK_TIMEOUT_MINUTES}) : t('setting.unavailable')}
      value={isEnabled}
      isDisabled={!isAvailable}
      onChange={changeSetting}
    />
  );
}
