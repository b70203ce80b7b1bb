import {QueryClient} from '@tanstack/react-query';

/** Returns a client that refreshes each query whose `meta.types` names a type that a commit changed. */
export function createQueryClient(database) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
      mutations: {networkMode: 'always'},
    },
  });

  database.subscribe((changedTypes) => {
    const isAffected = (query) => query.meta?.types?.some((type) => changedTypes.has(type)) ?? false;
    // An unobserved result is removed, not marked stale, so that a form never opens on an outdated record.
    queryClient.removeQueries({predicate: (query) => isAffected(query) && query.getObserversCount() === 0});
    // invalidateQueries alone would keep the result of a first fetch that began before the commit.
    queryClient.cancelQueries({predicate: isAffected});
    queryClient.invalidateQueries({predicate: isAffected});
  });

  return queryClient;
}
