import {appleAuth} from '@invertase/react-native-apple-authentication';
import {appleSignIn} from '../appleSignIn';

const tokens = {identityToken: 'identity-token', authorizationCode: 'authorization-code'};

function mockRequest() {
  return jest.spyOn(appleAuth, 'performRequest');
}

test('passes the raw nonce to the library', async () => {
  mockRequest().mockResolvedValue({...tokens, fullName: null});

  await appleSignIn.requestCredential('raw-nonce');

  expect(appleAuth.performRequest).toHaveBeenLastCalledWith(expect.objectContaining({nonce: 'raw-nonce'}));
});

test.each([
  [{givenName: 'Dana', familyName: 'Whitfield'}, 'Dana Whitfield'],
  [{givenName: null, familyName: null}, undefined],
])('derives displayName from %j', async (fullName, displayName) => {
  mockRequest().mockResolvedValue({...tokens, fullName});

  expect(await appleSignIn.requestCredential('raw-nonce')).toEqual({...tokens, displayName});
});

test('returns null when cancelled', async () => {
  mockRequest().mockRejectedValue({code: appleAuth.Error.CANCELED});

  expect(await appleSignIn.requestCredential('raw-nonce')).toBeNull();
});

test('rejects for any other error', async () => {
  mockRequest().mockRejectedValue({code: appleAuth.Error.FAILED});

  await expect(appleSignIn.requestCredential('raw-nonce')).rejects.toEqual({code: appleAuth.Error.FAILED});
});
