import minBy from 'lodash/minBy';
import {getApiError} from '../api/apiErrors';
import {computeBackoffMs} from '../api/backoff';
import {uploadRecordFile} from '../api/fileTransfers';
import {coalesceCalls} from './coalesceCalls';
import {findUploadableFiles, setUploadState} from './localFiles';
import {updateSyncState} from './syncSlice';

const MAX_RETRY_COUNT = 5;
// The server has refused the file itself, so the same request cannot succeed.
const PERMANENT_FAILURE_STATUSES = [403, 413, 422];

/** Uploads queued files, one at a time, between start and stop. The queue is the local_files table. */
export function createUploadQueue({services: {files, random}, database, api, dispatch, onUploaded}) {
  const failureCountsById = new Map();
  let abortController = null;
  let retryTimer = null;

  async function recordFailure(recordId, error) {
    const failureCount = (failureCountsById.get(recordId) ?? 0) + 1;
    if (failureCount > MAX_RETRY_COUNT || PERMANENT_FAILURE_STATUSES.includes(getApiError(error).status)) {
      failureCountsById.delete(recordId);
      await setUploadState(database, recordId, 'failed');
    } else {
      failureCountsById.set(recordId, failureCount);
      deferUploads(failureCount);
    }
  }

  function deferUploads(failureCount) {
    retryTimer = setTimeout(resumeUploads, computeBackoffMs(failureCount, random));
  }

  async function uploadFile({recordId, recordType, fileName}, signal) {
    const onProgress = (progress) => dispatch(updateSyncState({upload: {recordId, progress}}));
    try {
      onProgress(0);
      const path = await files.getStoredPath(fileName);
      await uploadRecordFile({api, files, type: recordType, id: recordId, path, signal, onProgress});
      failureCountsById.delete(recordId);
      await setUploadState(database, recordId, 'done');
      onUploaded();
    } catch (error) {
      // Going offline aborts the upload, and does not count as a retry.
      if (!signal.aborted) {
        await recordFailure(recordId, error);
      }
    } finally {
      dispatch(updateSyncState({upload: null}));
    }
  }

  async function uploadFiles() {
    while (abortController && retryTimer === null) {
      const {signal} = abortController;
      const file = minBy(await findUploadableFiles(database), ({recordId}) => failureCountsById.get(recordId) ?? 0);
      if (!file) {
        return;
      }
      await uploadFile(file, signal);
    }
  }

  // uploadFiles rejects only when the database fails, as on a full disk.
  const requestUploads = coalesceCalls(() => uploadFiles().catch(() => deferUploads(MAX_RETRY_COUNT)));

  function resumeUploads() {
    clearTimeout(retryTimer);
    retryTimer = null;
    return requestUploads();
  }

  return {
    requestUploads,
    async retryUpload(recordId) {
      await setUploadState(database, recordId, 'pending');
      resumeUploads();
    },
    start() {
      abortController ??= new AbortController();
      return resumeUploads();
    },
    stop() {
      abortController?.abort();
      abortController = null;
      return resumeUploads();
    },
  };
}
