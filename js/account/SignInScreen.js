import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, ErrorBanner, Logo, Screen, ScrollBody, Stack, Text, TextLink, Touchable} from '../components';
import {useSyncStatus} from '../sync/syncHooks';
import {useServices} from '../utilities/ServicesContext';
import {signInSchema} from './accountSchemas';
import {AppleSignInButton} from './AppleSignInButton';
import {CurrentPasswordField, EmailField} from './CredentialFields';
import {PageIntro} from './PageIntro';
import {useSession} from './session/sessionHooks';
import {useApiForm} from './useApiForm';
import {useAuthentication} from './useAuthentication';

function ExpiredSessionBanner({email}) {
  const {t} = useTranslation('account');
  const {pendingCount} = useSyncStatus();
  return pendingCount > 0 ? (
    <Banner
      tone="warning"
      title={t('signIn.expired')}
      message={t('signIn.unsentChanges', {count: pendingCount, email})}
    />
  ) : (
    <Banner message={t('signIn.expired')} />
  );
}

export function SignInScreen({navigation}) {
  const {t} = useTranslation('account');
  const {appleSignIn} = useServices();
  const {status, account} = useSession();
  const {signIn} = useAuthentication();
  const {form, control, submit, submitError, isSubmitting} = useApiForm({
    schema: signInSchema,
    defaultValues: {email: account?.user.email ?? '', password: ''},
    onSubmit: signIn,
  });

  return (
    <Screen leading="none">
      <ScrollBody gap={14} contentContainerStyle={styles.body}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <PageIntro title={t('signIn.title')} message={t('signIn.message')} />
        {status === 'expired' && <ExpiredSessionBanner email={account.user.email} />}
        <EmailField control={control} next="password" />
        <CurrentPasswordField
          control={control}
          isInvalid={submitError?.code === 'invalid_credentials'}
          returnKeyType="go"
          onSubmitEditing={submit}
          labelAction={
            <TextLink
              label={t('signIn.forgotPassword')}
              onPress={() => navigation.navigate('ForgotPassword', {email: form.getValues('email')})}
            />
          }
        />
        <ErrorBanner error={submitError} />
        <Stack style={styles.buttons}>
          <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submit} />
          {appleSignIn.isSupported && <AppleSignInButton />}
        </Stack>
        <Touchable
          aria-label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('CreateAccount')}
          style={styles.createAccount}>
          <Text color="secondaryText" align="center">
            {t('signIn.newHere')}{' '}
            <Text color="primary" weight="semiBold">
              {t('signIn.createAccount')}
            </Text>
          </Text>
        </Touchable>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {maxWidth: 440, paddingHorizontal: 24},
  logo: {marginBottom: 12},
  buttons: {marginTop: 4},
  createAccount: {marginTop: 'auto', minHeight: 44, justifyContent: 'center'},
});
