import { QueryError, type QueryState } from '../common/QueryBoundary';
import { Skeleton } from '../common/Skeleton';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The title while the data loads or has failed. */
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => React.JSX.Element;
}

/** Shows a loading or error screen until `query` has the data that the real screen needs. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): React.JSX.Element {
  return query.data === undefined ? (
    <Screen title={title}>
      {query.error ? (
        <QueryError query={query} />
      ) : (
        <Skeleton heights={[200, 54, 120]} />
      )}
    </Screen>
  ) : (
    children(query.data)
  );
}
