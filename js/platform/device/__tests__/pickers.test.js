import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {createPickers} from '../pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'com.adobe.pdf', csv: 'public.comma-separated-values-text', allFiles: 'public.item'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({VisionCamera: {requestCameraPermission: jest.fn()}}));

function createTestPickers() {
  const files = {
    copyToTemporaryFile: async (sourcePath, name) => `/temporary/${name}`,
    getByteCount: async () => 2048,
    removeFile: jest.fn(),
  };
  return {files, pickers: createPickers(files)};
}

describe('pickImage', () => {
  const response = {assets: [{uri: 'file:///tmp/left%20foot.jpg', fileName: 'left foot.jpg', type: 'image/jpg'}]};

  test('returns the photo with a standard MIME type', async () => {
    launchImageLibrary.mockResolvedValue(response);

    const photo = await createTestPickers().pickers.pickImage({source: 'library'});

    expect(photo).toEqual({
      path: '/temporary/left foot.jpg',
      name: 'left foot.jpg',
      mime: 'image/jpeg',
      byteCount: 2048,
    });
  });

  test("removes the library's own copy", async () => {
    launchImageLibrary.mockResolvedValue(response);
    const {files, pickers} = createTestPickers();

    await pickers.pickImage({source: 'library'});

    expect(files.removeFile).toHaveBeenCalledWith('/tmp/left foot.jpg');
  });

  test('returns null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await createTestPickers().pickers.pickImage({source: 'library'})).toBeNull();
  });

  test('rejects with permission_denied when the camera is refused', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    await expect(createTestPickers().pickers.pickImage({source: 'camera'})).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test("rejects with the library's error code", async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(createTestPickers().pickers.pickImage({source: 'camera'})).rejects.toMatchObject({
      code: 'camera_unavailable',
    });
  });
});

describe('pickDocument', () => {
  test('returns a local copy that keeps the file extension', async () => {
    pick.mockResolvedValue([{uri: 'content://downloads/7', name: 'limb.stl', type: null}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/1/limb.stl'}]);

    const document = await createTestPickers().pickers.pickDocument({kind: 'mesh'});

    expect(document).toEqual({
      path: '/temporary/limb.stl',
      name: 'limb.stl',
      mime: 'application/octet-stream',
      byteCount: 2048,
    });
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await createTestPickers().pickers.pickDocument({kind: 'pdf'})).toBeNull();
  });

  test('rejects when the copy fails', async () => {
    pick.mockResolvedValue([{uri: 'content://drive/7', name: 'prescription.pdf', type: 'application/pdf'}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);

    await expect(createTestPickers().pickers.pickDocument({kind: 'pdf'})).rejects.toThrow('No space left');
  });
});
