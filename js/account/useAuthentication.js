import {useServices} from '../utilities/ServicesContext';
import {accountLimits} from './accountSchemas';
import {useSessionActions} from './session/sessionHooks';
import {useApiRequest} from './useApiRequest';

/** Returns the three ways to start a session. Each resolves when it has started, and throws an API error otherwise. */
export function useAuthentication() {
  const request = useApiRequest();
  const {startSession} = useSessionActions();
  const {appleSignIn, deviceName} = useServices();

  async function authenticate(url, body) {
    await startSession(
      await request('post', url, {...body, deviceName: deviceName.slice(0, accountLimits.deviceName.maxLength)}),
    );
  }

  /** Resolves without a session when the user cancels Apple's sheet. */
  async function signInWithApple() {
    const {nonce} = await request('post', '/auth/apple/nonce');
    const credential = await appleSignIn.requestCredential(nonce);
    if (credential) {
      const {identityToken, authorizationCode, displayName} = credential;
      await authenticate('/auth/apple', {
        identityToken,
        authorizationCode,
        nonce,
        displayName: displayName || undefined,
      });
    }
  }

  return {
    signIn: (credentials) => authenticate('/auth/login', credentials),
    register: (registration) => authenticate('/auth/register', registration),
    signInWithApple,
  };
}
