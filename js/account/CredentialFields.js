import {useTranslation} from 'react-i18next';
import {FormTextField} from '../components';
import {accountLimits} from './accountSchemas';

const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: accountLimits.email.maxLength,
};

export function EmailField(fieldProps) {
  const {t} = useTranslation('account');
  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      autoComplete="email"
      textContentType="username"
      {...EMAIL_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  const {t} = useTranslation('account');
  return (
    <FormTextField
      isPassword
      name="password"
      label={t('fields.password')}
      autoComplete="current-password"
      maxLength={accountLimits.password.maxLength}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const {t} = useTranslation('account');
  return (
    <CurrentPasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${accountLimits.password.minLength};`}
      hint={t('fields.passwordHint')}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
