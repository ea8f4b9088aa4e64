import { setApiToken } from '../../data/apiClient';
import { clearNotifications } from '../../data/deviceSync/notifications';
import { signedIn, signedOut } from './authenticationSlice';
import type { AsyncThunk } from './store';

/** Removes the account's token and data from this phone. */
export function clearAccount(): AsyncThunk {
  return async (
    dispatch,
    _getState,
    { deviceAdapters, queryClient, persister },
  ) => {
    setApiToken(null);
    dispatch(signedOut());
    queryClient.clear();
    await Promise.all([
      deviceAdapters.tokenStorage.clearToken(),
      persister.removeClient(),
      clearNotifications(deviceAdapters.notifications),
    ]);
  };
}

export function restoreAuthentication(): AsyncThunk {
  return async (dispatch, _getState, { deviceAdapters, queryClient }) => {
    // Restored data shows at once, and is refetched however recent it is.
    await queryClient.invalidateQueries({ refetchType: 'none' });
    // A keychain entry can be unreadable after a restore from backup. Signing in again replaces it.
    const token = await deviceAdapters.tokenStorage
      .getToken()
      .catch(() => null);
    setApiToken(token);
    dispatch(token ? signedIn() : signedOut());
  };
}

export function completeSignIn(token: string): AsyncThunk {
  return async (
    dispatch,
    _getState,
    { deviceAdapters, queryClient, persister },
  ) => {
    // The previous account's data remains if its token was lost without a sign-out.
    queryClient.removeQueries();
    await persister.removeClient();
    await clearNotifications(deviceAdapters.notifications);
    await deviceAdapters.tokenStorage.setToken(token);
    setApiToken(token);
    dispatch(signedIn());
  };
}
