import RNFS from 'react-native-fs';

/** Creates a directory that iOS leaves out of backups. On Android, the manifest's backup rules do that. */
export function createProtectedDirectory(path) {
  return RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true});
}

/** Removes a file, or a directory with its contents. A missing path is not an error. */
export async function removePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
