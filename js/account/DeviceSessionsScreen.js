import {useMutation, useQuery} from '@tanstack/react-query';
import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CardList,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScrollBody,
  Section,
  useDialogs,
  useSnackbar,
} from '../components';
import {formatDate, formatShortDate, formatTime} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {useApiRequest} from './useApiRequest';

function OtherSessionRow({session, onRevoked}) {
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const now = useServices().clock.now();
  const {confirm} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();
  const deviceName = session.deviceName || t('devices.unnamed');
  const revokeSession = useMutation({
    mutationFn: () => request('delete', `/me/sessions/${session.id}`),
    onSuccess: () => showSnackbar(t('devices.signedOut', {deviceName})),
    onError: showError,
    onSettled: onRevoked,
  });

  async function handleSignOut() {
    const title = t('devices.confirmTitle', {deviceName});
    if (
      await confirm({
        title,
        message: t('devices.confirmMessage'),
        confirmLabel: t('devices.confirmSubmit'),
        isDestructive: true,
      })
    ) {
      revokeSession.mutate();
    }
  }

  return (
    <ListRow
      icon="cellphone"
      tone="neutral"
      title={deviceName}
      subtitle={t('devices.lastUsed', {
        date: formatShortDate(session.lastUsedAt, now),
        time: formatTime(session.lastUsedAt),
      })}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('signOut.submit')}
          aria-label={t('devices.signOutDevice', {deviceName})}
          isLoading={revokeSession.isPending}
          onPress={handleSignOut}
        />
      }
    />
  );
}

function SessionSections({sessions, onChanged}) {
  const {t} = useTranslation('account');
  const [[currentSession], otherSessions] = partition(sessions, 'isCurrent');
  return (
    <ScrollBody onRefresh={onChanged}>
      {currentSession && (
        <Section title={t('devices.current')}>
          <CardList>
            <ListRow
              icon="cellphone-check"
              title={currentSession.deviceName || t('devices.unnamed')}
              subtitle={t('devices.signedIn', {date: formatDate(currentSession.createdAt)})}
            />
          </CardList>
        </Section>
      )}
      <Section title={t('devices.others')} footnote={otherSessions.length > 0 && t('devices.footnote')}>
        <CardList>
          {otherSessions.map((session) => (
            <OtherSessionRow key={session.id} session={session} onRevoked={onChanged} />
          ))}
          {otherSessions.length === 0 && (
            <ListRow
              icon="shield-check-outline"
              tone="success"
              title={t('devices.noOthersTitle')}
              subtitle={t('devices.noOthersMessage')}
            />
          )}
        </CardList>
      </Section>
    </ScrollBody>
  );
}

export function DeviceSessionsScreen() {
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const query = useQuery({queryKey: ['deviceSessions'], queryFn: () => request('get', '/me/sessions'), staleTime: 0});
  return (
    <Screen title={t('devices.title')}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({sessions}) => <SessionSections sessions={sessions} onChanged={() => query.refetch()} />}
      </QueryState>
    </Screen>
  );
}
