import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Mutation } from './queryTypes';
import { useDeviceAdapters } from './useDeviceAdapters';

/** Refetched on foreground, so it follows a change in the system settings. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { notifications } = useDeviceAdapters();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });
}

export function useRequestNotificationPermission(): Mutation<void, boolean> {
  const { notifications } = useDeviceAdapters();
  return useMutation({ mutationFn: () => notifications.requestPermission() });
}
