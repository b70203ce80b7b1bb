import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useSession, useSessionActions} from '../../account/session/sessionHooks';
import {getApiError} from '../../api/apiErrors';
import {Banner, Button, EmptyState, getErrorMessage, Inset, Screen, useDialogs, useSnackbar} from '../../components';
import {useEndMembership} from '../useEndMembership';
import {OnboardingMenu} from './OnboardingMenu';

const POLL_INTERVAL_MS = 5000;

export function AwaitingApprovalScreen() {
  const {t} = useTranslation('clinic');
  const {clinic} = useSession();
  const {refreshAccount} = useSessionActions();
  const {confirm} = useDialogs();
  const endMembership = useEndMembership();
  const {showSnackbar} = useSnackbar();

  async function fetchMembership() {
    const {membership} = await refreshAccount();
    if (!membership) {
      showSnackbar(t('approval.declined', {clinicName: clinic.name}));
    }
    return membership;
  }

  const {error} = useQuery({
    queryKey: ['membershipApproval'],
    queryFn: fetchMembership,
    enabled: endMembership.isIdle || endMembership.isError,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  async function handleWithdraw() {
    const options = {
      title: t('approval.withdrawTitle'),
      message: t('approval.withdrawMessage'),
      confirmLabel: t('approval.withdraw'),
      cancelLabel: t('approval.keepWaiting'),
    };
    if (await confirm({...options, isDestructive: true})) {
      endMembership.mutate();
    }
  }

  return (
    <Screen
      leading="none"
      actions={<OnboardingMenu />}
      footer={
        <Button
          variant="secondary"
          label={t('approval.withdraw')}
          isLoading={endMembership.isPending}
          onPress={handleWithdraw}
        />
      }>
      {error && (
        <Inset>
          <Banner tone="neutral" icon="cloud-off-outline" message={getErrorMessage(getApiError(error))} />
        </Inset>
      )}
      <EmptyState
        icon="account-clock-outline"
        title={t('approval.title')}
        message={t('approval.message', {clinicName: clinic?.name})}
      />
    </Screen>
  );
}
