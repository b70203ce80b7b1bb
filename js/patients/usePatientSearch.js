import {useState} from 'react';
import {useSqlQuery} from '../storage/queryHooks';
import {useSyncStatus} from '../sync/syncHooks';
import {usePatientList} from './patientQueries';

export function usePatientSearch() {
  const [searchText, setSearchText] = useState('');
  const list = usePatientList(searchText);
  const {isFirstSync} = useSyncStatus();
  const {data: isEmpty} = useSqlQuery({
    types: ['patient'],
    sql: 'SELECT id FROM patients WHERE deleted_at IS NULL LIMIT 1',
    select: (rows) => rows.length === 0,
  });
  return {
    searchText,
    setSearchText,
    list,
    isLoading: list.isLoading || isEmpty === undefined || (isEmpty && isFirstSync),
    hasNoPatients: isEmpty === true && !isFirstSync,
  };
}
