import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useSqlQuery} from '../storage/queryHooks';
import {useRuntime} from '../storage/RuntimeContext';
import {IN_JSON_ARRAY} from '../storage/statements';

/** Returns `storeFile({type, id, extension, sourcePath | content})`. Creating the record then queues the upload. */
export function useStoreFile() {
  return useRuntime().fileCache.storeFile;
}

/** Returns `removeStoredFile(id)`, for a stored file whose record will not be created. */
export function useRemoveStoredFile() {
  return useRuntime().fileCache.removeStoredFile;
}

/** Returns `loadFile(type, record)`, which resolves to {path, uri}. */
export function useLoadRecordFile() {
  return useRuntime().fileCache.loadFile;
}

/** Reads the {path, uri} of a scan's or attachment's file: the device's copy, or else a download. */
export function useRecordFile(type, record, {enabled = true} = {}) {
  const loadFile = useLoadRecordFile();
  return useQuery({
    // A download that failed because the file was not uploaded yet runs again when uploadState changes.
    queryKey: ['file', type, record?.id, record?.uploadState],
    queryFn: () => loadFile(type, record),
    placeholderData: (previousFile, previousQuery) =>
      previousQuery?.queryKey[2] === record?.id ? previousFile : undefined,
    enabled: enabled && Boolean(record),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function getUploadState(record, localState, isUploading) {
  if (record.uploadState === 'done') {
    return 'done';
  }
  // An uploaded file counts as done once the server's record says so, because submitting depends on the record.
  if (isUploading || localState === 'done') {
    return 'uploading';
  }
  return localState === 'failed' ? 'failed' : 'waiting';
}

/** @returns {{state: 'waiting' | 'uploading' | 'failed' | 'done', progress: number, retry: () => Promise<void>}[]} */
export function useUploads(records) {
  const {uploadQueue} = useRuntime();
  const ids = records.map(({id}) => id);
  const currentUpload = useSelector(({sync: {upload}}) => (ids.includes(upload?.recordId) ? upload : null));
  const {data: files = []} = useSqlQuery({
    types: ['localFile'],
    sql: `SELECT record_id, upload_state FROM local_files WHERE record_id ${IN_JSON_ARRAY}`,
    params: [JSON.stringify(ids)],
  });

  return records.map((record) => {
    const localState = files.find(({recordId}) => recordId === record.id)?.uploadState;
    const isUploading = currentUpload?.recordId === record.id;
    const state = getUploadState(record, localState, isUploading);
    const sentFraction = isUploading ? currentUpload.progress : 0;
    return {
      state,
      progress: state === 'done' || localState === 'done' ? 1 : sentFraction,
      retry: () => uploadQueue.retryUpload(record.id),
    };
  });
}

export function useUpload(record) {
  return useUploads([record])[0];
}
