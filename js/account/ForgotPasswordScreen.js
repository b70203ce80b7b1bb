import {useTranslation} from 'react-i18next';
import {Button, Screen, ScrollBody} from '../components';
import {resetRequestSchema} from './accountSchemas';
import {EmailField} from './CredentialFields';
import {PageIntro} from './PageIntro';
import {useApiForm} from './useApiForm';
import {useApiRequest} from './useApiRequest';

export function ForgotPasswordScreen({navigation, route}) {
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: resetRequestSchema,
    defaultValues: {email: route.params?.email ?? ''},
    async onSubmit({email}) {
      await request('post', '/auth/password-reset', {email});
      navigation.navigate('ResetPassword', {email});
    },
  });

  return (
    <Screen
      error={submitError}
      footer={<Button label={t('forgotPassword.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('forgotPassword.title')} message={t('forgotPassword.message')} />
        <EmailField control={control} returnKeyType="send" onSubmitEditing={submit} />
      </ScrollBody>
    </Screen>
  );
}
