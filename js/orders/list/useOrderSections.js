import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {usePagedQuery} from '../../storage/queryHooks';
import {toCalendarDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {createOpenOrderQuery, createSearchQuery, createStatusQuery} from './orderListQueries';

export const ACTIVE_FILTER = 'active';

/** Joins paged lists end to end: a list is shown once every page of the lists before it has loaded. */
function concatenateLists(lists) {
  const pagingIndex = lists.findIndex((list) => list.hasNextPage);
  return {
    itemsByList: lists.map((list, index) => (pagingIndex === -1 || index <= pagingIndex ? list.items : [])),
    isLoading: lists.some((list) => list.isLoading),
    isError: lists.some((list) => list.isError),
    refetch: () => lists.forEach((list) => list.refetch()),
    loadNextPage: () => lists[pagingIndex]?.loadNextPage(),
  };
}

/**
 * Returns the sections of the order list. A search covers every status. The active filter puts held orders first,
 * then the others that need attention, then the rest.
 */
export function useOrderSections({searchText, filter, practiceId}) {
  const {t} = useTranslation('orders');
  const {isLab} = useSession();
  const today = toCalendarDate(useServices().clock.now());
  const isSearching = searchText.trim() !== '';
  const isGrouped = !isSearching && filter === ACTIVE_FILTER;
  const openOrderOptions = {isLab, today, practiceId};

  const held = usePagedQuery({...createStatusQuery({status: 'on_hold', practiceId}), enabled: isGrouped});
  const attention = usePagedQuery({
    ...createOpenOrderQuery({...openOrderOptions, needsAttention: true}),
    enabled: isGrouped,
  });
  const others = usePagedQuery({
    ...createOpenOrderQuery({...openOrderOptions, needsAttention: false}),
    enabled: isGrouped,
  });
  const matches = usePagedQuery({
    ...(isSearching ? createSearchQuery(searchText) : createStatusQuery({status: filter, practiceId})),
    enabled: !isGrouped,
  });

  if (!isGrouped) {
    return {...matches, sections: [{key: 'matches', data: matches.items}]};
  }
  const {itemsByList, ...state} = concatenateLists([held, attention, others]);
  const [heldOrders, attentionOrders, otherOrders] = itemsByList;
  return {
    ...state,
    sections: [
      {key: 'attention', title: t('list.attention'), data: [...heldOrders, ...attentionOrders]},
      {key: 'progress', title: t('list.inProgress'), data: otherOrders},
    ],
  };
}
