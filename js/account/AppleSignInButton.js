import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner, Button, getErrorMessage} from '../components';
import {useTheme} from '../theme/theme';
import {useAuthentication} from './useAuthentication';

/** Apple's guidelines allow a black or a white button only. */
const LIGHT_THEME_COLORS = {foreground: '#FFFFFF', background: '#000000'};
const DARK_THEME_COLORS = {foreground: '#000000', background: '#FFFFFF'};

const CONNECTION_ERROR_CODES = ['network', 'timeout', 'rate_limited'];

export function AppleSignInButton() {
  const {t} = useTranslation('account');
  const {isDark} = useTheme();
  const {signInWithApple} = useAuthentication();
  const {mutate, isPending, error} = useMutation({mutationFn: signInWithApple});

  function getFailureMessage() {
    if (CONNECTION_ERROR_CODES.includes(error.code)) {
      return getErrorMessage(error);
    }
    return t(error.code === 'email_taken' ? 'errors.appleEmailTaken' : 'errors.appleFailed');
  }

  return (
    <>
      <Button
        icon="apple"
        label={t('signIn.withApple')}
        colors={isDark ? DARK_THEME_COLORS : LIGHT_THEME_COLORS}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {error && <Banner tone="error" message={getFailureMessage()} />}
    </>
  );
}
