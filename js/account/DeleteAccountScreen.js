import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  CardList,
  ErrorBanner,
  ListRow,
  Screen,
  ScrollBody,
  useDialogs,
  useSnackbar,
} from '../components';
import {useSyncStatus} from '../sync/syncHooks';
import {createDeletionSchema} from './accountSchemas';
import {CurrentPasswordField} from './CredentialFields';
import {useSession, useSessionActions} from './session/sessionHooks';
import {useApiForm} from './useApiForm';
import {useApiRequest} from './useApiRequest';

/** Returns deleteAccount(password), which asks first, and asks again when the clinic has to close with the account. */
function useDeleteAccount() {
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const {clinic} = useSession();
  const {signOut} = useSessionActions();
  const {confirm} = useDialogs();
  const {showSnackbar} = useSnackbar();

  function confirmStep(step) {
    return confirm({
      title: t(`deleteAccount.${step}.title`, {clinicName: clinic?.name}),
      message: t(`deleteAccount.${step}.message`),
      confirmLabel: t(`deleteAccount.${step}.submit`),
      icon: 'alert-outline',
      isDestructive: true,
    });
  }

  async function sendDeletion(password, closeClinic) {
    await request('post', '/me/deletion', {password: password || undefined, closeClinic});
    showSnackbar(t('deleteAccount.done'));
    await signOut();
  }

  return async function deleteAccount(password) {
    if (!(await confirmStep('confirmation'))) {
      return;
    }
    try {
      await sendDeletion(password, false);
    } catch (error) {
      if (error.code !== 'clinic_closure_required') {
        throw error;
      }
      if (await confirmStep('clinicClosure')) {
        await sendDeletion(password, true);
      }
    }
  };
}

export function DeleteAccountScreen({navigation}) {
  const {t} = useTranslation('account');
  const {user, clinic, isActive} = useSession();
  const {pendingCount} = useSyncStatus();
  const deleteAccount = useDeleteAccount();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: createDeletionSchema(user?.hasPassword),
    defaultValues: {password: ''},
    fieldErrorsByCode: {invalid_credentials: ['password', 'account:errors.passwordIncorrect']},
    onSubmit: ({password}) => deleteAccount(password),
  });

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={<Button label={t('deleteAccount.submit')} variant="danger" isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <ErrorBanner
          error={submitError}
          actionLabel={submitError?.code === 'last_admin' && t('deleteAccount.openMembers')}
          onAction={() => navigation.navigate('Members')}
        />
        {pendingCount > 0 && <Banner tone="warning" message={t('unsentChangesLost', {count: pendingCount})} />}
        <CardList>
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t('deleteAccount.signInTitle')}
            subtitle={t('deleteAccount.signInMessage', {email: user?.email})}
          />
          {isActive && (
            <ListRow
              icon="folder-account-outline"
              title={t('deleteAccount.recordsTitle')}
              subtitle={t('deleteAccount.recordsMessage', {clinicName: clinic.name})}
            />
          )}
        </CardList>
        {user?.hasPassword && <CurrentPasswordField control={control} hint={t('deleteAccount.passwordHint')} />}
      </ScrollBody>
    </Screen>
  );
}
