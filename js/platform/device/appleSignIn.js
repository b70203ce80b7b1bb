import {appleAuth} from '@invertase/react-native-apple-authentication';

export const appleSignIn = {
  isSupported: appleAuth.isSupported,

  /** Resolves to null when the user cancels. The library sends Apple the SHA-256 of nonce. */
  async requestCredential(nonce) {
    try {
      const {identityToken, authorizationCode, fullName} = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
        nonce,
      });
      // Apple gives the name on the first sign-in only.
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;
      return {identityToken, authorizationCode, displayName};
    } catch (error) {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
