import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {Button, EmptyState, Screen} from '../../components';
import {useEndMembership} from '../useEndMembership';
import {OnboardingMenu} from './OnboardingMenu';

export function MembershipEndedScreen() {
  const {t} = useTranslation('clinic');
  const {clinic} = useSession();
  const endMembership = useEndMembership();
  return (
    <Screen
      leading="none"
      actions={<OnboardingMenu />}
      footer={
        <Button label={t('ended.submit')} isLoading={endMembership.isPending} onPress={() => endMembership.mutate()} />
      }>
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t('ended.title', {clinicName: clinic?.name})}
        message={t('ended.message')}
      />
    </Screen>
  );
}
