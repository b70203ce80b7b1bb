import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useApiRequest} from '../../account/useApiRequest';
import {useDatabase} from '../../storage/queryHooks';
import {listCategoryActions} from './auditActions';
import {queryRecordLabel, queryRecordScope} from './auditRecords';

/** Pages through the server's audit log. data is {events, scopeLabel}; each event has a recordLabel. */
export function useAuditEvents({recordId, memberId, category}) {
  const {t} = useTranslation('settings');
  const request = useApiRequest();
  const database = useDatabase();

  async function fetchPage({pageParam}) {
    const scope = recordId ? await queryRecordScope(database, recordId, t) : null;
    const {events, nextCursor} = await request('get', '/audit-events', {
      recordId: scope?.recordIds.join(','),
      memberId,
      action: listCategoryActions(category).join(','),
      before: pageParam,
    });
    const labeledEvents = await Promise.all(
      events.map(async (event) => ({...event, recordLabel: await queryRecordLabel(database, event, t)})),
    );
    return {events: labeledEvents, nextCursor, scopeLabel: scope?.label};
  }

  return useInfiniteQuery({
    queryKey: ['auditEvents', recordId, memberId, category],
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({pages}) => ({events: pages.flatMap((page) => page.events), scopeLabel: pages[0].scopeLabel}),
    gcTime: 0,
  });
}
