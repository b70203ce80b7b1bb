import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useSqlQuery} from '../storage/queryHooks';
import {useRuntime} from '../storage/RuntimeContext';

/** Returns `storeFile({type, id, extension, sourcePath | content})`. Creating the record then queues the upload. */
export function useStoreFile() {
  return useRuntime().fileCache.storeFile;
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

/** @returns {{state: 'waiting' | 'uploading' | 'failed' | 'done', progress: number, retry: () => Promise<void>}} */
export function useUpload(record) {
  const {uploadQueue} = useRuntime();
  const progress = useSelector(({sync: {upload}}) => (upload?.recordId === record.id ? upload.progress : null));
  const {data: files} = useSqlQuery({
    types: ['localFile'],
    sql: 'SELECT upload_state FROM local_files WHERE record_id = ?',
    params: [record.id],
  });
  const localState = files?.[0]?.uploadState;
  const state = getUploadState(record, localState, progress !== null);
  return {
    state,
    progress: state === 'done' || localState === 'done' ? 1 : (progress ?? 0),
    retry: () => uploadQueue.retryUpload(record.id),
  };
}
