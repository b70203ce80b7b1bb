import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const getService = (name) => `trimline.${name}`;

/** Secrets in the iOS keychain or the Android keystore. They never move to another device. */
export const keyStore = {
  async getItem(name) {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials ? credentials.password : null;
  },

  async setItem(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`the key store did not store the item "${name}"`);
    }
  },

  removeItem: (name) => resetGenericPassword({service: getService(name)}),
};
