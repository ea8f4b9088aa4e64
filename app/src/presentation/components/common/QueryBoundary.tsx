import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage, hasErrorCode } from '../../../data/ApiError';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & {
  refetch: () => unknown;
};

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeletonHeights?: number[];
  children: (data: Data) => React.ReactNode;
}

/** Shows a query's data whenever it has any, and otherwise its error or a skeleton. */
export function QueryBoundary<Data>({
  query,
  skeletonHeights,
  children,
}: QueryBoundaryProps<Data>): React.ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <QueryError query={query} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}

export function QueryError({
  query,
}: {
  query: QueryState<unknown>;
}): React.JSX.Element {
  const isUnreachable = hasErrorCode(query.error, 'unreachable');
  return (
    <EmptyState
      icon={isUnreachable ? WifiOff : CircleAlert}
      title={isUnreachable ? 'No connection' : 'That didn’t load'}
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: query.refetch }}
    />
  );
}
