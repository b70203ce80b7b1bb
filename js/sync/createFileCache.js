import {downloadRecordFile} from '../api/fileTransfers';
import {deleteLocalFile, findOrphanedFiles, findAbandonedFiles, insertLocalFile, readLocalFile} from './localFiles';
import {readFeedPosition} from './pullChanges';

// The system's document viewer picks its renderer by the file's extension.
const EXTENSIONS_BY_MIME = {
  'application/pdf': 'pdf',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

function getExtension(type, record) {
  return type === 'scan' ? record.format : (EXTENSIONS_BY_MIME[record.mime] ?? 'bin');
}

/** Keeps the files of scans and attachments in protected storage, under their record's id. */
export function createFileCache({services: {files}, database, api}) {
  const downloadsById = new Map();

  async function downloadFile(type, record, signal) {
    const fileName = `${record.id}.${getExtension(type, record)}`;
    const path = await files.getStoredPath(fileName);
    try {
      await downloadRecordFile({api, files, type, id: record.id, path, signal});
      const sha256 = await files.hashFile(path);
      if (sha256 !== record.sha256) {
        throw new Error(`download ${type} ${record.id}: SHA-256 is ${sha256}, expected ${record.sha256}`);
      }
    } catch (error) {
      await files.removeFile(path);
      throw error;
    }
    await insertLocalFile(database, {recordId: record.id, recordType: type, fileName, uploadState: 'done'});
    return path;
  }

  async function resolvePath(type, record, signal) {
    const file = await readLocalFile(database, record.id);
    return file ? files.getStoredPath(file.fileName) : downloadFile(type, record, signal);
  }

  async function removeFiles(localFiles) {
    for (const {recordId, fileName} of localFiles) {
      await files.removeFile(await files.getStoredPath(fileName));
      await deleteLocalFile(database, recordId);
    }
  }

  return {
    /** Stores the file of a record that is about to be created. Pass either sourcePath or content. */
    async storeFile({type, id, extension, sourcePath, content}) {
      const fileName = `${id}.${extension}`;
      const path = await files.getStoredPath(fileName);
      await insertLocalFile(database, {recordId: id, recordType: type, fileName, uploadState: 'staged'});
      await (sourcePath ? files.copyFile(sourcePath, path) : files.writeFile(path, content));
      return {sha256: await files.hashFile(path), byteCount: await files.getByteCount(path)};
    },

    /** Returns the {path, uri} of a record's file, and downloads it first if the device does not hold it. */
    async loadFile(type, record) {
      if (!downloadsById.has(record.id)) {
        const abortController = new AbortController();
        const promise = resolvePath(type, record, abortController.signal).finally(() =>
          downloadsById.delete(record.id),
        );
        downloadsById.set(record.id, {promise, abortController});
      }
      const path = await downloadsById.get(record.id).promise;
      return {path, uri: await files.getUri(path)};
    },

    async cancelDownloads() {
      const downloads = [...downloadsById.values()];
      downloads.forEach(({abortController}) => abortController.abort());
      await Promise.allSettled(downloads.map(({promise}) => promise));
    },

    /** Removes a stored file for which no record was created. */
    async removeStoredFile(id) {
      const file = await readLocalFile(database, id);
      await removeFiles(file?.uploadState === 'staged' ? [file] : []);
    },

    /** Safe at launch only: later, a file may be stored just before its record is written. */
    async removeAbandonedFiles() {
      await removeFiles(await findAbandonedFiles(database));
    },

    async removeOrphanedFiles() {
      // While the feed is incomplete, a missing record may still arrive.
      const orphanedFiles = await database.transaction(async (transaction) =>
        (await readFeedPosition(transaction)).isComplete ? findOrphanedFiles(transaction) : [],
      );
      await removeFiles(orphanedFiles);
    },
  };
}
