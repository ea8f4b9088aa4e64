import type { PointsEntry, Rewards } from '@featherline/contract/rewards';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPointsHistory, fetchRewards } from '../../data/api/rewards';
import { offlineQueryOptions } from '../../data/queryCache';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useRewards(): UseQueryResult<Rewards> {
  return useQuery({
    ...offlineQueryOptions,
    queryKey: ['rewards'],
    queryFn: fetchRewards,
  });
}

export function usePointsHistory(): PagedQuery<PointsEntry> {
  return usePagedQuery({
    ...offlineQueryOptions,
    queryKey: ['pointsHistory'],
    fetchPage: fetchPointsHistory,
  });
}
