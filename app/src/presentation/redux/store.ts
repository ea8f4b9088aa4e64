import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { useDispatch, useSelector } from 'react-redux';
import type { DeviceAdapters } from '../../domain/deviceAdapters';
import { authenticationSlice } from './authenticationSlice';
import { bookingDraftSlice } from './bookingDraftSlice';
import { connectionSlice } from './connectionSlice';
import { modeSlice } from './modeSlice';
import { preferencesSlice } from './preferencesSlice';

interface ThunkDependencies {
  deviceAdapters: DeviceAdapters;
  queryClient: QueryClient;
  persister: Persister;
}

const rootReducer = combineSlices(
  authenticationSlice,
  bookingDraftSlice,
  connectionSlice,
  modeSlice,
  preferencesSlice,
);

export type StoreState = ReturnType<typeof rootReducer>;
type StoreDispatch = ThunkDispatch<
  StoreState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<StoreState> & { dispatch: StoreDispatch };
export type AsyncThunk = ThunkAction<
  Promise<void>,
  StoreState,
  ThunkDependencies,
  UnknownAction
>;

export function createStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
