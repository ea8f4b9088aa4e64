import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { fetchHealth } from '../../data/api/studio';
import { reachabilityMeasured } from '../redux/connectionSlice';
import { useStoreDispatch, useStoreSelector } from '../redux/store';

const HEALTH_POLL_INTERVAL_MS = 3000;

// NetInfo polls a Google address by default. Only the studio's server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Whether the phone has no network or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useStoreSelector(state => state.connection.isOffline);
}

/** Tracks the connection, and refetches when it recovers or the app returns to the foreground. */
export function useConnectionMonitor(): void {
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const wasOffline = useRef(false);

  // The API client reports the server as reachable when one of these polls succeeds.
  useQuery({
    queryKey: ['health'],
    queryFn: fetchHealth,
    enabled: isOffline,
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== 'health',
      });
    }
    wasOffline.current = isOffline;
  }, [isOffline, queryClient]);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) {
          dispatch(reachabilityMeasured(false));
        }
      }),
    [dispatch],
  );

  useEffect(() => {
    // Android can recreate the activity while this module keeps its state.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

/** Returns the time of the latest response in the offline cache, in epoch milliseconds. */
export function useLastUpdateTime(): number {
  const persistedQueries = useQueryClient()
    .getQueryCache()
    .findAll({ predicate: query => query.meta?.isPersisted === true });
  return Math.max(...persistedQueries.map(query => query.state.dataUpdatedAt));
}
