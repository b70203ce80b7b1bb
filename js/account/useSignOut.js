import {useTranslation} from 'react-i18next';
import {useDialogs, useSnackbar} from '../components';
import {useSyncStatus} from '../sync/syncHooks';
import {useSessionActions} from './session/sessionHooks';

/** Returns a function that asks before signing out, and says how many unsent or rejected changes would be erased. */
export function useSignOut() {
  const {t} = useTranslation('account');
  const {pendingCount, rejectedCount} = useSyncStatus();
  const {signOut} = useSessionActions();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const unsentCount = pendingCount + rejectedCount;

  return async function confirmSignOut() {
    const options =
      unsentCount > 0
        ? {
            icon: 'cloud-alert',
            title: t('signOut.unsentTitle', {count: unsentCount}),
            message: t(rejectedCount > 0 ? 'signOut.rejectedMessage' : 'signOut.unsentMessage', {count: unsentCount}),
            confirmLabel: t('signOut.unsentSubmit'),
            cancelLabel: t('signOut.staySignedIn'),
            isDestructive: true,
          }
        : {title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.submit')};
    if (await confirm(options)) {
      await signOut().catch(showError);
    }
  };
}
