import {useSqlQuery} from '../../storage/queryHooks';

export function usePresets(catalogItemId) {
  const {data: presets = []} = useSqlQuery({
    types: ['preset'],
    sql: "SELECT data FROM presets WHERE catalog_item_id = ? ORDER BY json_extract(data, '$.name') COLLATE NOCASE",
    params: [catalogItemId],
  });
  return presets;
}
