import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keyStore} from '../keyStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns null for a missing item', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keyStore.getItem('databaseKey')).toBeNull();
});

// openDatabase deletes the database file when its key is null.
test('rejects, and does not return null, when the keychain fails', async () => {
  getGenericPassword.mockRejectedValue(new Error('keychain is locked'));

  await expect(keyStore.getItem('databaseKey')).rejects.toThrow('locked');
});

test('stores an item for this device only', async () => {
  setGenericPassword.mockResolvedValue({service: 'trimline.tokens'});

  await keyStore.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'trimline.tokens',
    accessible: 'thisDeviceOnly',
  });
});

test('rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keyStore.setItem('tokens', 'secret')).rejects.toThrow('tokens');
});
