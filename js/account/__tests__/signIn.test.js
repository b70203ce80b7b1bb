import {fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {createTestAccount} from '../../../dev/testing/fixtures';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {CreateAccountScreen} from '../CreateAccountScreen';
import {ForgotPasswordScreen} from '../ForgotPasswordScreen';
import {ResetPasswordScreen} from '../ResetPasswordScreen';
import {SignInScreen} from '../SignInScreen';

const PASSWORD = 'plaster-caliper-42';
const SESSION = {accessToken: 'access', refreshToken: 'refresh', account: createTestAccount()};

async function renderSignedOut(Screen, api, options) {
  const view = await renderScreen(Screen, {session: null, api, ...options});
  return {
    ...view,
    getSessionStatus: () => view.runtime.store.getState().session.status,
    submitForm(valuesByLabel, buttonName) {
      Object.entries(valuesByLabel).forEach(([label, text]) =>
        fireEvent.changeText(screen.getByLabelText(label), text),
      );
      return view.runOperation(() => fireEvent.press(screen.getByRole('button', {name: buttonName})));
    },
  };
}

describe('SignInScreen', () => {
  const credentials = {Email: 'dana@example.com', Password: PASSWORD};

  test('starts a session with a trimmed, lower-case email', async () => {
    const login = jest.fn(() => [200, SESSION]);
    const {submitForm, getSessionStatus} = await renderSignedOut(SignInScreen, {'POST /auth/login': login});

    await submitForm({...credentials, Email: ' Dana@Example.com '}, 'Sign in');

    expect(login.mock.calls[0][0]).toEqual({email: 'dana@example.com', password: PASSWORD, deviceName: 'Test phone'});
    expect(getSessionStatus()).toBe('signedIn');
  });

  test('shows an inline error for status 401', async () => {
    const {submitForm} = await renderSignedOut(SignInScreen, {
      'POST /auth/login': () => [401, {code: 'invalid_credentials'}],
    });

    await submitForm(credentials, 'Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('That email and password don’t match.');
  });

  test('shows a retry message after the 15-second timeout', async () => {
    const login = jest.fn(() => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)));
    const {submitForm} = await renderSignedOut(SignInScreen, {'POST /auth/login': login});

    await submitForm(credentials, 'Sign in');

    expect(login.mock.calls[0][1].timeout).toBe(15000);
    expect(screen.getByRole('alert')).toHaveTextContent('Trimline is taking too long to answer. Try again.');
  });

  test('shows an error under each empty field', async () => {
    const {submitForm} = await renderSignedOut(SignInScreen, {});

    await submitForm({}, 'Sign in');

    expect(screen.getByText('Enter your email address.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
  });

  test('sends the Apple credential with the nonce that the server issued', async () => {
    const loginWithApple = jest.fn(() => [200, SESSION]);
    const api = {'POST /auth/apple/nonce': () => [200, {nonce: 'nonce-1'}], 'POST /auth/apple': loginWithApple};
    const {submitForm, services, getSessionStatus} = await renderSignedOut(SignInScreen, api);
    const credential = {identityToken: 'token', authorizationCode: 'code', displayName: 'Casey Lindqvist'};
    const requestCredential = jest.spyOn(services.appleSignIn, 'requestCredential').mockResolvedValue(credential);

    await submitForm({}, 'Sign in with Apple');

    expect(requestCredential).toHaveBeenCalledWith('nonce-1');
    expect(loginWithApple.mock.calls[0][0]).toMatchObject({...credential, nonce: 'nonce-1'});
    expect(getSessionStatus()).toBe('signedIn');
  });

  test('shows no error when the Apple sheet is cancelled', async () => {
    const {submitForm, services} = await renderSignedOut(SignInScreen, {
      'POST /auth/apple/nonce': () => [200, {nonce: 'nonce-1'}],
    });
    jest.spyOn(services.appleSignIn, 'requestCredential').mockResolvedValue(null);

    await submitForm({}, 'Sign in with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('hides Apple sign-in where it is unsupported', async () => {
    await renderSignedOut(SignInScreen, {}, {services: {appleSignIn: {isSupported: false}}});

    expect(screen.queryByRole('button', {name: 'Sign in with Apple'})).toBeNull();
  });
});

describe('CreateAccountScreen', () => {
  const registration = {'Your name': 'Dana Whitfield', Email: 'dana@example.com', Password: PASSWORD};

  test('rejects a password under 10 characters', async () => {
    const {submitForm} = await renderSignedOut(CreateAccountScreen, {});

    await submitForm({...registration, Password: 'too-short'}, 'Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use at least 10 characters/);
  });

  test.each([
    [409, {code: 'email_taken'}, /already exists/],
    [422, {code: 'invalid_request', fields: {password: 'too_common'}}, /too easy to guess/],
  ])('explains a rejection with status %i', async (status, body, expectedMessage) => {
    const {submitForm} = await renderSignedOut(CreateAccountScreen, {'POST /auth/register': () => [status, body]});

    await submitForm(registration, 'Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('password reset', () => {
  const params = {email: 'dana@example.com'};

  test('opens the code screen after requesting a code', async () => {
    const {submitForm, getLastNavigation} = await renderSignedOut(
      ForgotPasswordScreen,
      {'POST /auth/password-reset': () => [204]},
      {params},
    );

    await submitForm({}, 'Email me a code');

    expect(getLastNavigation()).toEqual({name: 'ResetPassword', params});
  });

  test('sets the password with a code that contains a space, and signs in', async () => {
    const confirmReset = jest.fn(() => [204]);
    const api = {'POST /auth/password-reset/confirm': confirmReset, 'POST /auth/login': () => [200, SESSION]};
    const {submitForm, getSessionStatus} = await renderSignedOut(ResetPasswordScreen, api, {params});

    await submitForm({Code: '1234 5678', 'New password': PASSWORD}, 'Set password and sign in');

    expect(confirmReset.mock.calls[0][0]).toEqual({...params, code: '12345678', password: PASSWORD});
    expect(getSessionStatus()).toBe('signedIn');
  });

  test('explains an expired code', async () => {
    const api = {'POST /auth/password-reset/confirm': () => [422, {code: 'invalid_code'}]};
    const {submitForm} = await renderSignedOut(ResetPasswordScreen, api, {params});

    await submitForm({Code: '12345678', 'New password': PASSWORD}, 'Set password and sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });
});
