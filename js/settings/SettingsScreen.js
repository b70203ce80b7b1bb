import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {useSignOut} from '../account/useSignOut';
import {AppLockSettingRow} from '../appLock/AppLockSettingRow';
import {LabCodeSection} from '../clinic/labs/LabCodeSection';
import {useActiveLabLinks} from '../clinic/labs/labQueries';
import {usePendingMemberCount} from '../clinic/members/memberQueries';
import {Avatar, CardList, Chip, ListRow, ScrollBody, Section, TabScreen} from '../components';
import {NotificationSettingRow} from '../notifications/NotificationSettingRow';
import {useSyncNow, useSyncStatus} from '../sync/syncHooks';
import {getDisplayNameInitials} from '../utilities/text';
import {SyncStatusRow} from './SyncStatusRow';

function RouteRow({routeName, ...rowProps}) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}

function MembersRow() {
  const {t} = useTranslation('settings');
  const pendingCount = usePendingMemberCount();
  return (
    <RouteRow
      routeName="Members"
      icon="account-group-outline"
      title={t('clinic:members.title')}
      trailing={pendingCount > 0 && <Chip tone="warning" label={t('pendingMembers', {count: pendingCount})} />}
    />
  );
}

function LabsRow() {
  const {t} = useTranslation('settings');
  const {data: labLinks} = useActiveLabLinks();
  return (
    <RouteRow
      routeName="Labs"
      icon="factory"
      title={t('clinic:labs.title')}
      value={labLinks && t('linkedLabs', {count: labLinks.length})}
    />
  );
}

export function SettingsScreen() {
  const {t} = useTranslation('settings');
  const {user, member, clinic, isAdmin, isLab, isActive} = useSession();
  const {rejectedCount} = useSyncStatus();
  const syncNow = useSyncNow();
  const confirmSignOut = useSignOut();

  if (!isActive) {
    return null;
  }
  return (
    <TabScreen title={t('common:tabs.settings')} eyebrow={clinic.name}>
      <ScrollBody onRefresh={syncNow}>
        <CardList>
          <RouteRow
            routeName="Profile"
            leading={<Avatar size={52} initials={getDisplayNameInitials(member.displayName)} />}
            title={member.displayName}
            subtitle={`${t(`common:role.${member.role}`)} · ${user.email}`}
            subtitleLineCount={1}
          />
        </CardList>
        {isLab && <LabCodeSection clinicId={clinic.id} />}
        <Section title={t('sections.clinic')}>
          <CardList>
            <RouteRow routeName="ClinicDetails" icon="hospital-building" title={t('clinic:details.title')} />
            {isAdmin && <MembersRow />}
            {!isLab && <LabsRow />}
            {!isLab && <RouteRow routeName="Fabricators" icon="hammer-wrench" title={t('fabricators:title')} />}
            {!isLab && isAdmin && <RouteRow routeName="Catalog" icon="book-open-outline" title={t('catalog')} />}
          </CardList>
        </Section>
        {(isAdmin || !isLab) && (
          <Section title={t('sections.records')}>
            <CardList>
              {!isLab && <RouteRow routeName="RecentlyDeleted" icon="delete-restore" title={t('recentlyDeleted')} />}
              {!isLab && isAdmin && (
                <RouteRow routeName="PatientImport" icon="tray-arrow-down" title={t('dataTransfer:import.title')} />
              )}
              {!isLab && isAdmin && (
                <RouteRow routeName="DataExport" icon="tray-arrow-up" title={t('dataTransfer:export.title')} />
              )}
              {isAdmin && <RouteRow routeName="AuditLog" icon="history" title={t('audit.title')} />}
            </CardList>
          </Section>
        )}
        <Section title={t('sections.device')}>
          <CardList>
            <NotificationSettingRow />
            <AppLockSettingRow />
            <SyncStatusRow />
            {rejectedCount > 0 && (
              <RouteRow
                routeName="RejectedChanges"
                icon="sync-alert"
                tone="warning"
                title={t('rejectedChanges')}
                value={String(rejectedCount)}
              />
            )}
          </CardList>
        </Section>
        <CardList>
          <ListRow isDestructive icon="logout" title={t('account:signOut.submit')} onPress={confirmSignOut} />
        </CardList>
      </ScrollBody>
    </TabScreen>
  );
}
