import {ErrorState, RecordRemoved} from './MessageStates';
import {ListSkeleton} from './Skeleton';

/**
 * Renders children(data) for a React Query result, or its loading, error or removed (data is null) state.
 * Data that was already loaded stays visible when a refetch fails.
 */
export function QueryState({query, skeleton = <ListSkeleton />, removed = <RecordRemoved />, children}) {
  if (query.data === undefined) {
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return query.data === null ? removed : children(query.data);
}
