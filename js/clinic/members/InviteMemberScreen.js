import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {emailSchema} from '../../account/accountSchemas';
import {EmailField} from '../../account/CredentialFields';
import {useSession} from '../../account/session/sessionHooks';
import {useApiForm} from '../../account/useApiForm';
import {useApiRequest} from '../../account/useApiRequest';
import {Button, ListSkeleton, QueryState, Screen, ScrollBody, Section, useDialogs, useSnackbar} from '../../components';
import {CodeCard} from '../CodeCard';
import {useInviteCode, useReplaceInviteCode} from './memberQueries';

const invitationSchema = z.object({
  email: z.string().trim().min(1, 'clinic:errors.colleagueEmailRequired').pipe(emailSchema),
});

function InviteCodeSection({inviteCode}) {
  const {t} = useTranslation('clinic');
  const {clinic} = useSession();
  const {confirm} = useDialogs();
  const {showSnackbar, showError} = useSnackbar();
  const replaceInviteCode = useReplaceInviteCode();

  async function handleReplace() {
    if (
      await confirm({
        title: t('invite.replaceTitle'),
        message: t('invite.replaceMessage'),
        confirmLabel: t('invite.replace'),
      })
    ) {
      replaceInviteCode.mutate(undefined, {onSuccess: () => showSnackbar(t('invite.replaced')), onError: showError});
    }
  }

  return (
    <Section title={t('fields.inviteCode')} actionLabel={t('invite.replace')} onAction={handleReplace}>
      <CodeCard
        code={inviteCode}
        message={t('invite.codeMessage')}
        shareText={t('invite.shareText', {clinicName: clinic?.name, inviteCode})}
      />
    </Section>
  );
}

export function InviteMemberScreen() {
  const {t} = useTranslation('clinic');
  const request = useApiRequest();
  const query = useInviteCode();
  const {showSnackbar} = useSnackbar();
  const {form, control, submit, submitError, isSubmitting} = useApiForm({
    schema: invitationSchema,
    defaultValues: {email: ''},
    async onSubmit({email}) {
      await request('post', '/clinic/invitations', {email});
      showSnackbar(t('invite.sent', {email}));
      form.resetField('email');
    },
  });

  return (
    <Screen
      title={t('invite.title')}
      error={submitError}
      footer={
        query.data && (
          <Button icon="email-outline" label={t('invite.submit')} isLoading={isSubmitting} onPress={submit} />
        )
      }>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(inviteCode) => (
          <ScrollBody gap={20}>
            <InviteCodeSection inviteCode={inviteCode} />
            <EmailField
              control={control}
              label={t('invite.email')}
              hint={t('invite.emailHint')}
              autoComplete="off"
              textContentType="emailAddress"
              returnKeyType="send"
              onSubmitEditing={submit}
            />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
