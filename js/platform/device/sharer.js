import Share from 'react-native-share';
import {sanitizeFileName, toFileUri} from './fileUris';

export function createSharer(files) {
  return {
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },

    /**
     * The receiving app sees the file's name on disk, so a named copy is shared. The copy stays in the temporary
     * directory, because on Android the receiver reads it after the share sheet has closed.
     */
    async shareFile({path, name, mime}) {
      const namedPath = await files.copyToTemporaryFile(path, sanitizeFileName(name));
      await Share.open({url: toFileUri(namedPath), type: mime, failOnCancel: false});
    },
  };
}
