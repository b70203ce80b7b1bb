import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useRuntime} from './RuntimeContext';

const DEFAULT_PAGE_SIZE = 50;

export function useDatabase() {
  return useRuntime().database;
}

/** Reads one record. `data` is null for an unknown or deleted record, and when id is null. */
export function useRecord(type, id) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['record', type, id ?? null],
    queryFn: () => (id ? database.getRecord(type, id) : null),
    initialData: id ? undefined : null,
    meta: {types: [type]},
    staleTime: Infinity,
  });
}

/** Runs sql, and runs it again whenever a record of one of `types` changes. Other options go to useQuery. */
export function useSqlQuery({types, sql, params = [], ...options}) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['sql', sql, params],
    queryFn: () => database.query(sql, params),
    meta: {types},
    staleTime: Infinity,
    ...options,
  });
}

/** Like useSqlQuery, one page at a time. sql must have an ORDER BY clause and no LIMIT clause. */
export function usePagedQuery({types, sql, params = [], pageSize = DEFAULT_PAGE_SIZE, enabled = true}) {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ['pages', sql, params, pageSize],
    queryFn: ({pageParam: offset}) => database.query(`${sql} LIMIT ? OFFSET ?`, [...params, pageSize, offset]),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages, offset) => (lastPage.length < pageSize ? null : offset + pageSize),
    placeholderData: keepPreviousData,
    meta: {types},
    staleTime: Infinity,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  return {
    items,
    isLoading: query.isLoading,
    isError: query.isError,
    hasNextPage: query.hasNextPage,
    refetch: query.refetch,
    loadNextPage: () => {
      if (query.hasNextPage) {
        query.fetchNextPage({cancelRefetch: false});
      }
    },
  };
}
