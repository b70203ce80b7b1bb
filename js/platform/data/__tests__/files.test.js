import ReactNativeBlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import {files} from '../files';

jest.mock('react-native-blob-util', () => ({config: jest.fn(), wrap: (path) => `wrapped:${path}`}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  TemporaryDirectoryPath: '/tmp/',
  CachesDirectoryPath: '/Caches',
  exists: async () => true,
  readDir: async (directory) => [{path: require('path').join(directory, 'entry')}],
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

function startUpload(signal = new AbortController().signal) {
  const task = Promise.resolve({info: () => ({status: 204}), text: () => ''});
  task.cancel = jest.fn();
  task.uploadProgress = (options, reportProgress) => {
    reportProgress(25, 100);
    return task;
  };
  const fetch = jest.fn(() => task);
  const onProgress = jest.fn();
  ReactNativeBlobUtil.config.mockReturnValue({fetch});
  const upload = files.uploadFile({
    url: '/scans',
    headers: {},
    fields: {id: 'scan-1'},
    path: '/scan.obj',
    signal,
    onProgress,
  });
  return {upload, task, fetch, onProgress};
}

test('writes bytes as base64', async () => {
  await files.writeTemporaryFile('mesh.stl', new Uint8Array([0, 255, 16]));

  expect(RNFS.writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/Caches\/temporary\/.+\/mesh\.stl$/),
    'AP8Q',
    'base64',
  );
});

test('sends the id before the file', async () => {
  const {upload, fetch} = startUpload();

  expect(await upload).toEqual({status: 204, body: ''});
  expect(fetch.mock.calls[0][3]).toMatchObject([
    {name: 'id', data: 'scan-1'},
    {name: 'file', data: 'wrapped:/scan.obj'},
  ]);
});

test('reports progress as a fraction', () => {
  expect(startUpload().onProgress).toHaveBeenCalledWith(0.25);
});

test('cancels the upload when its signal aborts', () => {
  const abortController = new AbortController();
  const {task} = startUpload(abortController.signal);

  abortController.abort();

  expect(task.cancel).toHaveBeenCalled();
});

test('removes stored and temporary files although a system entry cannot be removed', async () => {
  RNFS.unlink.mockImplementation(async (path) => path.startsWith('/Caches') && Promise.reject(new Error('EPERM')));

  await files.removeAllFiles();

  expect(RNFS.unlink.mock.calls.flat()).toEqual(['/Documents/files', '/tmp/entry', '/Caches/entry']);
});
