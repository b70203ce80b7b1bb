import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Banner, Button, CardList, Icon, ListRow, SearchField} from '../../components';
import {useDatabase} from '../../storage/queryHooks';
import {searchDiagnoses} from './diagnosisSearch';
import {DIAGNOSIS_SEARCH_KEY} from './useCodeSetUpdate';

const INITIAL_RESULT_COUNT = 6;

export function DiagnosisPicker({side, selectedCodes, onSelect}) {
  const {t} = useTranslation('evaluations');
  const database = useDatabase();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const search = useQuery({
    queryKey: [DIAGNOSIS_SEARCH_KEY, query, side],
    queryFn: () => searchDiagnoses(database, query, side),
    placeholderData: keepPreviousData,
  });
  const hasQuery = query.trim() !== '';
  const results = hasQuery ? (search.data ?? []) : [];
  const visibleResults = isExpanded ? results : results.slice(0, INITIAL_RESULT_COUNT);

  function changeQuery(text) {
    setQuery(text);
    setIsExpanded(false);
  }

  function selectDiagnosis(diagnosis) {
    if (!selectedCodes.includes(diagnosis.code)) {
      onSelect(diagnosis);
    }
    changeQuery('');
    Keyboard.dismiss();
  }

  return (
    <>
      <SearchField value={query} onChangeText={changeQuery} placeholder={t('diagnoses.search')} />
      {search.isError && (
        <Banner
          tone="error"
          message={t('diagnoses.searchFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => search.refetch()}
        />
      )}
      {hasQuery && search.isSuccess && !search.isPlaceholderData && results.length === 0 && (
        <Banner tone="neutral" icon="magnify" message={t('diagnoses.noResults', {query: query.trim()})} />
      )}
      {results.length > 0 && (
        <CardList>
          {visibleResults.map((diagnosis) => (
            <ListRow
              key={diagnosis.code}
              title={diagnosis.code}
              subtitle={diagnosis.label}
              trailing={<Icon name={selectedCodes.includes(diagnosis.code) ? 'check' : 'plus'} color="primary" />}
              onPress={() => selectDiagnosis(diagnosis)}
            />
          ))}
          {visibleResults.length < results.length && (
            <Button label={t('diagnoses.showMore')} variant="text" size="small" onPress={() => setIsExpanded(true)} />
          )}
        </CardList>
      )}
    </>
  );
}
