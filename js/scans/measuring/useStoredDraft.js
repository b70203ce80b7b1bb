import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useRemoveStoredFile, useStoreFile} from '../../sync/fileHooks';
import {useCreateId} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {useScanDraft} from '../scanDrafts';

/**
 * Returns the limb's draft. With `filePath`, it first moves that temporary file into protected storage and makes it
 * the draft, so that neither a drawing failure nor a restart loses the scan. An earlier draft is replaced only then.
 */
export function useStoredDraft({evaluationId, bodySegment, side, source, filePath}) {
  const {files, clock} = useServices();
  const [draft, setDraft] = useScanDraft({evaluationId, bodySegment, side});
  const storeFile = useStoreFile();
  const removeStoredFile = useRemoveStoredFile();
  const createId = useCreateId();

  const {mutate, isSuccess, error} = useMutation({
    mutationFn: async (sourcePath) => {
      const id = createId();
      const file = await storeFile({type: 'scan', id, extension: 'obj', sourcePath});
      setDraft({id, bodySegment, side, source, ...file, capturedAt: clock.now().toISOString(), placements: {}});
      // A file left behind only takes space until sign-out, which is no reason to refuse the scan.
      await Promise.allSettled([files.removeFile(sourcePath), draft && removeStoredFile(draft.id)]);
    },
  });

  useEffect(() => {
    if (filePath) {
      mutate(filePath);
    }
  }, [filePath, mutate]);

  return {draft: !filePath || isSuccess ? draft : null, setDraft, error, retry: () => mutate(filePath)};
}
