import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {sanitizeFileName, toFilePath} from './fileUris';

const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
  // iOS converts HEIC to JPEG, which the lab's devices can all show.
  assetRepresentationMode: 'compatible',
};

/** Neither system has dependable types for STL, OBJ and PLY, so the mesh loader checks the chosen file. */
const DOCUMENT_TYPES = {pdf: types.pdf, csv: types.csv, mesh: types.allFiles};

function createPickerError(code, message) {
  return Object.assign(new Error(message), {code});
}

async function takePhoto() {
  // react-native-image-picker does not ask for the permission itself.
  if (!(await VisionCamera.requestCameraPermission())) {
    throw createPickerError('permission_denied', 'The camera permission is denied.');
  }
  return launchCamera(IMAGE_OPTIONS);
}

async function chooseDocument(kind) {
  try {
    const [document] = await pick({type: DOCUMENT_TYPES[kind]});
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Both pickers resolve to `{path, name, mime, byteCount}`, or to null when the user cancels. */
export function createPickers(files) {
  /** Moves a picked file into the temporary directory that sign-out erases. */
  async function importFile({uri, name, mime}) {
    const pickedPath = toFilePath(uri);
    const path = await files.copyToTemporaryFile(pickedPath, name);
    await files.removeFile(pickedPath);
    return {path, name, mime, byteCount: await files.getByteCount(path)};
  }

  async function pickImage({source}) {
    const response = source === 'camera' ? await takePhoto() : await launchImageLibrary(IMAGE_OPTIONS);
    if (response.didCancel) {
      return null;
    }
    if (response.errorCode) {
      throw createPickerError(response.errorCode, `pickImage failed for source ${source}: ${response.errorMessage}`);
    }
    const [{uri, fileName, type}] = response.assets;
    // The library reports JPEG files as image/jpg on iOS.
    return importFile({uri, name: sanitizeFileName(fileName), mime: type === 'image/jpg' ? 'image/jpeg' : type});
  }

  async function pickDocument({kind}) {
    const document = await chooseDocument(kind);
    if (!document) {
      return null;
    }
    const name = sanitizeFileName(document.name ?? kind);
    const [copy] = await keepLocalCopy({files: [{uri: document.uri, fileName: name}], destination: 'cachesDirectory'});
    if (copy.status === 'error') {
      throw createPickerError('copy_failed', `pickDocument could not copy the ${kind} file: ${copy.copyError}`);
    }
    return importFile({uri: copy.localUri, name, mime: document.type ?? 'application/octet-stream'});
  }

  return {pickImage, pickDocument};
}
