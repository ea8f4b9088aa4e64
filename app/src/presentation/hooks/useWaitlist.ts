import type {
  JoinWaitlistRequest,
  WaitlistEntry,
} from '@featherline/contract/waitlist';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchWaitlist,
  joinWaitlist,
  leaveWaitlist,
} from '../../data/api/waitlist';
import { offlineQueryOptions } from '../../data/queryCache';
import type { Mutation } from './queryTypes';

export function useWaitlist(): UseQueryResult<WaitlistEntry[]> {
  return useQuery({
    ...offlineQueryOptions,
    queryKey: ['waitlist'],
    queryFn: fetchWaitlist,
  });
}

export function useJoinWaitlist(): Mutation<
  JoinWaitlistRequest,
  WaitlistEntry
> {
  return useMutation({ mutationFn: joinWaitlist });
}

export function useLeaveWaitlist(): Mutation<string> {
  return useMutation({ mutationFn: leaveWaitlist });
}
