import type { QueryClient } from '@tanstack/react-query';
import { setApiListeners, setApiUrl } from '../data/apiClient';
import {
  createPersistOptions,
  createQueryClient,
  type PersistOptions,
} from '../data/queryCache';
import type { DeviceAdapters } from '../domain/deviceAdapters';
import { clearAccount } from './redux/authenticationThunks';
import { reachabilityMeasured } from './redux/connectionSlice';
import { type AppStore, createStore } from './redux/store';

interface AppState {
  store: AppStore;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

/** Creates the Redux store and the query cache, and connects the API client to the store. */
export function createAppState(deviceAdapters: DeviceAdapters): AppState {
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions();
  const store = createStore({
    deviceAdapters,
    queryClient,
    persister: persistOptions.persister,
  });

  setApiUrl(deviceAdapters.apiUrl);
  setApiListeners({
    onTokenRejected: () => store.dispatch(clearAccount()),
    onReachabilityMeasured: isReachable =>
      store.dispatch(reachabilityMeasured(isReachable)),
  });
  return { store, queryClient, persistOptions };
}
