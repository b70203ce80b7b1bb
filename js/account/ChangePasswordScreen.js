import {useTranslation} from 'react-i18next';
import {Button, Screen, ScrollBody, Text, useSnackbar} from '../components';
import {passwordChangeSchema} from './accountSchemas';
import {CurrentPasswordField, NewPasswordField} from './CredentialFields';
import {useApiForm} from './useApiForm';
import {useApiRequest} from './useApiRequest';

export function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation('account');
  const request = useApiRequest();
  const {showSnackbar} = useSnackbar();
  const {control, submit, submitError, isSubmitting} = useApiForm({
    schema: passwordChangeSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    fieldErrorsByCode: {invalid_credentials: ['currentPassword', 'account:errors.passwordIncorrect']},
    async onSubmit(passwords) {
      await request('post', '/me/password', passwords);
      showSnackbar(t('passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('changePassword.title')}
      error={submitError}
      footer={<Button label={t('changePassword.submit')} isLoading={isSubmitting} onPress={submit} />}>
      <ScrollBody gap={16}>
        <Text color="secondaryText">{t('changePassword.message')}</Text>
        <CurrentPasswordField
          control={control}
          name="currentPassword"
          label={t('fields.currentPassword')}
          next="newPassword"
        />
        <NewPasswordField
          control={control}
          name="newPassword"
          label={t('fields.newPassword')}
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
