import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import {database} from '../database';

jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/Library',
  isSQLCipher: jest.fn(),
  open: jest.fn(() => ({execute: async () => ({rows: []})})),
}));
jest.mock('react-native-fs', () => ({mkdir: jest.fn()}));

test('refuses to open without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(database.open('key')).rejects.toThrow('SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

test('opens with the key in a directory that is excluded from backups', async () => {
  isSQLCipher.mockReturnValue(true);

  await database.open('key');

  const location = '/Library/trimline-database';
  expect(RNFS.mkdir).toHaveBeenCalledWith(location, {NSURLIsExcludedFromBackupKey: true});
  expect(open).toHaveBeenCalledWith({name: 'trimline.db', location, encryptionKey: 'key'});
});
