const FILE_SCHEME = 'file://';

export function toFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/**
 * Returns name as a single path segment. Names come from users and from other apps. react-native-fs parses a path as a
 * URI on Android, so #, ? and % are replaced too.
 */
export function sanitizeFileName(name) {
  return name.replace(/[/\\:#?%]|^\.+/g, '_');
}
