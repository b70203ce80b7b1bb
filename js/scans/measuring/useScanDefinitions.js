import {useMemo} from 'react';
import {useCatalogItems} from '../../catalog/catalogQueries';
import {useRecord} from '../../storage/queryHooks';
import {listScanDefinitions} from './placements';

/** Returns what an evaluation's devices measure on `bodySegment`: undefined while loading, null if it was deleted. */
export function useScanDefinitions(evaluationId, bodySegment) {
  const {data: evaluation} = useRecord('evaluation', evaluationId);
  const {data: catalogItems} = useCatalogItems();
  return useMemo(() => {
    if (!evaluation || !catalogItems) {
      return evaluation === null ? null : undefined;
    }
    const devices = catalogItems.filter((item) => evaluation.catalogItemIds.includes(item.id));
    return listScanDefinitions(devices, bodySegment);
  }, [evaluation, catalogItems, bodySegment]);
}
