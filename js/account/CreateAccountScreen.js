import {useTranslation} from 'react-i18next';
import {Button, FormTextField, Screen, ScrollBody} from '../components';
import {accountLimits, registrationSchema} from './accountSchemas';
import {EmailField, NewPasswordField} from './CredentialFields';
import {PageIntro} from './PageIntro';
import {useApiForm} from './useApiForm';
import {useAuthentication} from './useAuthentication';

export function CreateAccountScreen() {
  const {t} = useTranslation('account');
  const {register} = useAuthentication();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: registrationSchema,
    defaultValues: {displayName: '', email: '', password: ''},
    fieldErrorsByCode: {email_taken: ['email', 'common:errors.email_taken']},
    onSubmit: register,
  });

  return (
    <Screen
      error={submitError}
      footer={<Button label={t('createAccount.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('createAccount.title')} message={t('createAccount.message')} />
        <FormTextField
          control={control}
          name="displayName"
          label={t('fields.name')}
          hint={t('fields.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={accountLimits.displayName.maxLength}
          next="email"
        />
        <EmailField control={control} next="password" />
        <NewPasswordField control={control} onSubmitEditing={submit} />
      </ScrollBody>
    </Screen>
  );
}
