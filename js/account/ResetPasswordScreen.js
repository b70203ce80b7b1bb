import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import fieldLimits from '../api/generated/fieldLimits.json';
import {Button, FormTextField, Screen, ScrollBody, TextLink, useSnackbar} from '../components';
import {passwordResetSchema} from './accountSchemas';
import {NewPasswordField} from './CredentialFields';
import {PageIntro} from './PageIntro';
import {useApiForm} from './useApiForm';
import {useApiRequest} from './useApiRequest';
import {useAuthentication} from './useAuthentication';

export function ResetPasswordScreen({navigation, route}) {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const {signIn} = useAuthentication();
  const {showSnackbar, showError} = useSnackbar();

  const resendCode = useMutation({
    mutationFn: () => request('post', '/auth/password-reset', {email}),
    onSuccess: () => showSnackbar(t('resetPassword.codeResent')),
    onError: showError,
  });

  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: passwordResetSchema,
    defaultValues: {code: '', password: ''},
    fieldErrorsByCode: {invalid_code: ['code', 'account:errors.resetCodeInvalid']},
    async onSubmit({code, password}) {
      await request('post', '/auth/password-reset/confirm', {email, code, password});
      showSnackbar(t('passwordChanged'));
      // The code is spent, so a failed sign-in is retried from the sign-in screen.
      await signIn({email, password}).catch(() => navigation.popTo('SignIn'));
    },
  });

  return (
    <Screen
      error={submitError}
      footer={<Button label={t('resetPassword.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('resetPassword.title')} message={t('resetPassword.message', {email})} />
        <FormTextField
          control={control}
          name="code"
          label={t('fields.resetCode')}
          labelAction={
            <TextLink
              label={t('resetPassword.resendCode')}
              disabled={resendCode.isPending}
              onPress={() => resendCode.mutate()}
            />
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={fieldLimits.PasswordResetRequest.code.maxLength}
          next="password"
        />
        <NewPasswordField control={control} label={t('fields.newPassword')} onSubmitEditing={submit} />
      </ScrollBody>
    </Screen>
  );
}
