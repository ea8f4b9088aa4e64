import type { UpdateProfileRequest, User } from '@featherline/contract/users';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext } from 'react';
import { fetchCurrentUser, updateProfile } from '../../data/api/account';
import { offlineQueryOptions } from '../../data/queryCache';
import type { Mutation } from './queryTypes';
import { useRequiredContext } from './useRequiredContext';

const currentUserOptions = queryOptions({
  ...offlineQueryOptions,
  queryKey: ['currentUser'],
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

export function useUpdateProfile(): Mutation<UpdateProfileRequest, User> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: user =>
      queryClient.setQueryData(currentUserOptions.queryKey, user),
  });
}
