import ReactNativeBiometrics from 'react-native-biometrics';
import {deviceAuthentication} from '../deviceAuthentication';

test.each([true, false])('returns %s when the prompt reports that result', async (success) => {
  jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt').mockResolvedValue({success});

  expect(await deviceAuthentication.authenticate({promptMessage: 'Unlock'})).toBe(success);
});

test('returns false when the prompt rejects', async () => {
  jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt').mockRejectedValue(new Error('Too many attempts'));

  expect(await deviceAuthentication.authenticate({promptMessage: 'Unlock'})).toBe(false);
});
