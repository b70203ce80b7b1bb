import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {accountLimits} from '../account/accountSchemas';
import {useSession, useSessionActions} from '../account/session/sessionHooks';
import {useApiRequest} from '../account/useApiRequest';
import {useEndMembership} from '../clinic/useEndMembership';
import {Avatar, CardList, ListRow, Screen, ScrollBody, Section, Stack, Text, useDialogs} from '../components';
import {useSyncNow, useSyncStatus} from '../sync/syncHooks';
import {getDisplayNameInitials} from '../utilities/text';

export function ProfileScreen({navigation}) {
  const {t} = useTranslation('settings');
  const {user, member, clinic, isActive} = useSession();
  const {setAccount} = useSessionActions();
  const request = useApiRequest();
  const syncNow = useSyncNow();
  const {pendingCount} = useSyncStatus();
  const {confirm, promptText} = useDialogs();
  const endMembership = useEndMembership();

  function editName() {
    return promptText({
      title: t('profile.changeName'),
      label: t('account:fields.name'),
      confirmLabel: t('profile.saveName'),
      initialValue: member.displayName,
      maxLength: accountLimits.displayName.maxLength,
      inputProps: {autoComplete: 'name', autoCapitalize: 'words', hint: t('account:fields.nameHint')},
      async onSubmit(displayName) {
        await setAccount(await request('patch', '/me', {displayName}));
        await syncNow();
      },
    });
  }

  async function leaveClinic() {
    const unsentWarning = pendingCount > 0 ? ` ${t('account:unsentChangesLost', {count: pendingCount})}` : '';
    const title = t('profile.leaveTitle', {clinicName: clinic.name});
    if (
      await confirm({
        title,
        message: t('profile.leaveMessage') + unsentWarning,
        confirmLabel: t('profile.leave'),
        isDestructive: true,
      })
    ) {
      endMembership.mutate();
    }
  }

  if (!isActive) {
    return null;
  }
  return (
    <Screen title={t('profile.title')}>
      <ScrollBody>
        <Stack gap={2} style={styles.identity}>
          <Avatar size={72} initials={getDisplayNameInitials(member.displayName)} />
          <Text variant="heading" align="center" style={styles.name}>
            {member.displayName}
          </Text>
          <Text color="secondaryText" align="center">
            {user.email}
          </Text>
        </Stack>
        <CardList>
          <ListRow icon="account-edit-outline" title={t('profile.changeName')} onPress={editName} />
          {user.hasPassword && (
            <ListRow
              icon="form-textbox-password"
              title={t('account:changePassword.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <ListRow
            icon="cellphone-key"
            title={t('account:devices.title')}
            onPress={() => navigation.navigate('DeviceSessions')}
          />
        </CardList>
        <Section title={t('profile.leaveSection')}>
          <CardList>
            <ListRow isDestructive icon="exit-run" title={t('profile.leave')} onPress={leaveClinic} />
            <ListRow
              isDestructive
              icon="trash-can-outline"
              title={t('account:deleteAccount.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </CardList>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingTop: 4, paddingBottom: 12},
  name: {marginTop: 10},
});
