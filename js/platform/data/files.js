import {fromByteArray, toByteArray} from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import {v4 as createUuid} from 'uuid';
import {createProtectedDirectory, removePath} from './directories';

const STORAGE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/files`;
// Under the caches directory, because Android shares files from there only.
const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/temporary`;
// The time that a transfer may go without moving a byte.
const TRANSFER_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

function writeFile(path, content) {
  return typeof content === 'string'
    ? RNFS.writeFile(path, content, 'utf8')
    : RNFS.writeFile(path, fromByteArray(content), 'base64');
}

/** Returns an unused path whose last segment is fileName, which the receiver of a shared file sees. */
async function createTemporaryPath(fileName) {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await RNFS.mkdir(directory);
  return `${directory}/${fileName}`;
}

async function awaitTransfer(task, signal) {
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const files = {
  /** iOS moves the app's container at each update, so the database keeps file names and never paths. */
  async getStoredPath(fileName) {
    await createProtectedDirectory(STORAGE_DIRECTORY);
    return `${STORAGE_DIRECTORY}/${fileName}`;
  },

  async writeTemporaryFile(fileName, content) {
    const path = await createTemporaryPath(fileName);
    await writeFile(path, content);
    return path;
  },

  async copyToTemporaryFile(sourcePath, fileName) {
    const path = await createTemporaryPath(fileName);
    await RNFS.copyFile(sourcePath, path);
    return path;
  },

  removeTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),

  async copyFile(sourcePath, path) {
    await removePath(path);
    await RNFS.copyFile(sourcePath, path);
  },

  writeFile,
  readBytes: async (path) => toByteArray(await RNFS.readFile(path, 'base64')),
  readText: (path) => RNFS.readFile(path, 'utf8'),
  getByteCount: async (path) => Number((await RNFS.stat(path)).size),
  getUri: async (path) => `file://${path}`,
  hashFile: (path) => RNFS.hash(path, 'sha256'),
  removeFile: removePath,

  /** Also empties the directories in which the scanner, the pickers and the printer leave files. */
  async removeAllFiles() {
    await removePath(STORAGE_DIRECTORY);
    for (const directory of [RNFS.TemporaryDirectoryPath, RNFS.CachesDirectoryPath]) {
      // The system keeps entries of its own there, which the app may not remove.
      await Promise.allSettled((await RNFS.readDir(directory)).map((entry) => RNFS.unlink(entry.path)));
    }
  },

  /** Sends `fields`, then the file, as multipart form data. Rejects only when no response arrives. */
  async uploadFile({url, headers, fields, path, signal, onProgress}) {
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({name, data})),
      {name: 'file', filename: 'file', type: 'application/octet-stream', data: ReactNativeBlobUtil.wrap(path)},
    ];
    const task = ReactNativeBlobUtil.config({timeout: TRANSFER_TIMEOUT_MS})
      .fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, parts)
      .uploadProgress({interval: PROGRESS_INTERVAL_MS}, (sentCount, totalCount) => onProgress(sentCount / totalCount));
    const response = await awaitTransfer(task, signal);
    return {status: response.info().status, body: await response.text()};
  },

  /** Writes the response body to path, whatever its status. */
  async downloadFile({url, headers, path, signal}) {
    const task = ReactNativeBlobUtil.config({path, timeout: TRANSFER_TIMEOUT_MS}).fetch('GET', url, headers);
    const {status} = (await awaitTransfer(task, signal)).info();
    return {status, body: status === 200 ? '' : await RNFS.readFile(path, 'utf8')};
  },
};
