import {useRecord, useSqlQuery} from '../storage/queryHooks';

/** Reads every device of the clinic, archived ones included, in catalog order. */
export function useCatalogItems() {
  return useSqlQuery({
    types: ['catalogItem'],
    sql: 'SELECT data, is_pending FROM catalog_items ORDER BY sort_index, id',
  });
}

export function useCatalogItem(catalogItemId) {
  return useRecord('catalogItem', catalogItemId);
}
