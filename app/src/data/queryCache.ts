import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { hasErrorCode } from './ApiError';

const STALE_TIME_MS = 30_000;

export const CURRENT_USER_KEY = ['currentUser'];

/** Change this when a persisted response changes shape. The cache is then fetched again. */
const CACHE_FORMAT_VERSION = '1';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** The queries to refetch after the mutation. Defaults to all of them. */
      invalidatedKeys?: QueryKey[];
    };
  }
}

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Options of a query whose data stays readable without a connection. */
export const offlineQueryOptions = {
  gcTime: Infinity,
  meta: { isPersisted: true },
};

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // With 'always', an offline request fails at once instead of pausing and replaying later.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // A 403 means that the user has lost the staff role, which the navigator must learn.
      onError(error) {
        if (hasErrorCode(error, 'forbidden')) {
          queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
        }
      },
    }),
    mutationCache: new MutationCache({
      // A refused write usually means that the screen is out of date, so failures refetch too.
      onSettled: (_data, _error, _variables, _result, mutation) => {
        for (const queryKey of mutation.meta?.invalidatedKeys ?? [[]]) {
          queryClient.invalidateQueries({ queryKey });
        }
      },
    }),
  });
  return queryClient;
}

export function createPersistOptions(): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // A query whose refetch failed still has data, and the default filter would drop it.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
