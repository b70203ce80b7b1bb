import {useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import {useDatabase} from '../../storage/queryHooks';
import {useServices} from '../../utilities/ServicesContext';
import {listMissingFields} from './columnMapping';
import {queryExistingPatients} from './importPatients';
import {createImportPlan} from './importPlan';

/** Computes the import plan of a table whenever mapping or fieldOrder changes. table must not change. */
export function useImportPlan({table, mapping, fieldOrder}) {
  const tableId = useId();
  const database = useDatabase();
  const {clock} = useServices();
  const [progress, setProgress] = useState(0);

  async function computePlan({signal}) {
    function reportProgress(fraction) {
      if (signal.aborted) {
        throw new Error('import plan superseded by another mapping or fieldOrder');
      }
      setProgress(fraction);
    }
    setProgress(0);
    const existingPatients = await queryExistingPatients(database);
    return createImportPlan({
      table,
      mapping,
      fieldOrder,
      existingPatients,
      now: clock.now(),
      onProgress: reportProgress,
    });
  }

  const query = useQuery({
    queryKey: ['importPlan', tableId, mapping, fieldOrder],
    queryFn: computePlan,
    enabled: listMissingFields(mapping).length === 0,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  return {plan: query.data, isChecking: query.isFetching, error: query.error, progress};
}
