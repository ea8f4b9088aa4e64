import type { UpdateProfileRequest, User } from '@featherline/contract/users';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext } from 'react';
import {
  deleteAccount,
  fetchCurrentUser,
  updateProfile,
} from '../../data/api/account';
import { fetchAppointments } from '../../data/api/appointments';
import { removeCalendarEvents } from '../../data/deviceSync/calendarEvents';
import { CURRENT_USER_KEY, offlineQueryOptions } from '../../data/queryCache';
import { clearAccount } from '../redux/authenticationThunks';
import { useStoreDispatch } from '../redux/store';
import type { Mutation } from './queryTypes';
import { useDeviceAdapters } from './useDeviceAdapters';
import { useRequestNotificationPermission } from './useNotificationPermission';
import { useRequiredContext } from './useRequiredContext';

const currentUserOptions = queryOptions({
  ...offlineQueryOptions,
  queryKey: CURRENT_USER_KEY,
  queryFn: fetchCurrentUser,
});

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUserQuery(): UseQueryResult<User> {
  return useQuery(currentUserOptions);
}

/** Returns the user on any screen behind sign-in. */
export function useCurrentUser(): User {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

/** Consenting to reminders also asks for the system's notification permission. */
export function useUpdateProfile(): Mutation<UpdateProfileRequest, User> {
  const requestPermission = useRequestNotificationPermission();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess(user, changes) {
      queryClient.setQueryData(currentUserOptions.queryKey, user);
      if (changes.remindersOn) {
        requestPermission.mutate();
      }
    },
  });
}

export function useDeleteAccount(): Mutation {
  const dispatch = useStoreDispatch();
  const { calendar } = useDeviceAdapters();

  return useMutation({
    meta: { invalidatedKeys: [] },
    async mutationFn() {
      const { items: upcomingAppointments } = await fetchAppointments({
        period: 'upcoming',
      });
      await deleteAccount();
      await dispatch(clearAccount());
      await removeCalendarEvents(calendar, upcomingAppointments);
    },
  });
}
