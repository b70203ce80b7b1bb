import {Platform} from 'react-native';

/** Names the kind of device in the account's list of sessions. */
export function getDeviceName() {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
}
