import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getErrorMessage, useSnackbar} from '../../components';
import {useDatabase} from '../../storage/queryHooks';
import {RECORD_TABLES} from '../../storage/recordTables';
import {useServices} from '../../utilities/ServicesContext';
import {formatRejectionText, isConflict, loadRejection} from './loadRejection';

export function useRejection(rejectionId) {
  const {t} = useTranslation('sync');
  const database = useDatabase();
  return useQuery({
    queryKey: ['rejection', rejectionId],
    queryFn: () => loadRejection(database, rejectionId, t),
    meta: {types: ['rejectedChange', ...Object.keys(RECORD_TABLES)]},
    staleTime: Infinity,
  });
}

export function hasCopyableText({items}) {
  return items.some(({ownFields}) => ownFields.length > 0);
}

/** Returns the sentence that tells the user why the server rejected the change. */
export function describeCause(rejection, t) {
  if (isConflict(rejection)) {
    return t('rejection.causes.conflict');
  }
  return t(`rejection.causes.${rejection.code}`, {defaultValue: getErrorMessage({code: rejection.code})});
}

export function useCopyRejection() {
  const {t} = useTranslation('common');
  const {clipboard} = useServices();
  const {showSnackbar} = useSnackbar();
  return async (rejection) => {
    await clipboard.setText(formatRejectionText(rejection));
    showSnackbar(t('copied'));
  };
}
