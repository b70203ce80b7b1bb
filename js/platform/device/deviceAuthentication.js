import ReactNativeBiometrics from 'react-native-biometrics';

const biometrics = new ReactNativeBiometrics({allowDeviceCredentials: true});

export const deviceAuthentication = {
  async isAvailable() {
    const {available} = await biometrics.isSensorAvailable();
    return available;
  },

  /** Resolves to whether the user passed Face ID, a fingerprint or the passcode. */
  async authenticate({promptMessage}) {
    try {
      const {success} = await biometrics.simplePrompt({promptMessage});
      return success;
    } catch {
      // The library rejects after a lockout, and when the system dismisses the prompt.
      return false;
    }
  },
};
