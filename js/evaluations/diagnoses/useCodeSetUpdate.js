import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useSession} from '../../account/session/sessionHooks';
import {useApi} from '../../api/useApi';
import {useDatabase} from '../../storage/queryHooks';
import {useSyncStatus} from '../../sync/syncHooks';
import {getCodeSetVersion, replaceCodeSet} from './codeSetRepository';

export const DIAGNOSIS_SEARCH_KEY = 'diagnosisSearch';

const CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;
const DOWNLOAD_TIMEOUT_MS = 120 * 1000;

/** Downloads and stores the server's code set unless the phone has that version. Returns whether it was replaced. */
export async function updateCodeSet(api, database) {
  const storedVersion = await getCodeSetVersion(database);
  const response = await api.get('/diagnosis-codes', {
    headers: storedVersion === null ? {} : {'If-None-Match': `"${storedVersion}"`},
    timeout: DOWNLOAD_TIMEOUT_MS,
    validateStatus: (status) => [200, 204, 304].includes(status),
  });
  if (response.status !== 200) {
    return false;
  }
  await replaceCodeSet(database, response.data);
  return true;
}

/** Keeps a practice's full code set current. After a failure, search continues on the codes already stored. */
export function useCodeSetUpdate() {
  const api = useApi();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const {isActive, isLab} = useSession();
  const {isOnline, isFirstSync} = useSyncStatus();

  useQuery({
    queryKey: ['diagnosisCodeSet'],
    queryFn: async () => {
      const isReplaced = await updateCodeSet(api, database);
      await queryClient.invalidateQueries({queryKey: [DIAGNOSIS_SEARCH_KEY]});
      return isReplaced;
    },
    enabled: isActive && !isLab && isOnline && !isFirstSync,
    staleTime: CHECK_INTERVAL_MS,
    refetchInterval: CHECK_INTERVAL_MS,
  });
}
