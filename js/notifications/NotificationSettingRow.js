import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSession, useSessionActions} from '../account/session/sessionHooks';
import {useApi} from '../api/useApi';
import {Banner, SwitchRow, useSnackbar} from '../components';
import {useServices} from '../utilities/ServicesContext';
import {useSystemSetting} from '../utilities/useSystemSetting';

/** The member's opt-in, which the server stores, and a notice while the phone refuses notifications. */
export function NotificationSettingRow() {
  const {t} = useTranslation('notifications');
  const {links, notifier} = useServices();
  const api = useApi();
  const {member} = useSession();
  const {setAccount} = useSessionActions();
  const {showError} = useSnackbar();
  const [permissionStatus, reloadPermissionStatus] = useSystemSetting(
    useCallback(() => notifier.getPermissionStatus(), [notifier]),
  );

  const optIn = useMutation({
    async mutationFn(pushOptIn) {
      const {data: account} = await api.patch('/me', {pushOptIn});
      await setAccount(account);
      if (pushOptIn) {
        await notifier.requestPermission();
        await reloadPermissionStatus();
      }
    },
    onError: showError,
  });
  const isOptedIn = optIn.isPending ? optIn.variables : Boolean(member?.pushOptIn);

  return (
    <View>
      <SwitchRow
        icon="bell-outline"
        title={t('setting.title')}
        subtitle={t('setting.description')}
        value={isOptedIn}
        isDisabled={optIn.isPending}
        onChange={optIn.mutate}
      />
      {isOptedIn && permissionStatus === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('setting.refused')}
          actionLabel={t('setting.openSettings')}
          onAction={() => links.openSettings()}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({banner: {marginHorizontal: 14, marginBottom: 14}});
