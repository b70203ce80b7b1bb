import sortBy from 'lodash/sortBy';
import {useSqlQuery} from '../../storage/queryHooks';
import {normalizeSearchText} from '../../utilities/text';

function sortByLabName(labLinks) {
  return sortBy(labLinks, (labLink) => normalizeSearchText(labLink.labName));
}

export function useActiveLabLinks() {
  return useSqlQuery({
    types: ['labLink'],
    sql: 'SELECT data FROM lab_links WHERE unlinked_at IS NULL',
    select: sortByLabName,
  });
}
