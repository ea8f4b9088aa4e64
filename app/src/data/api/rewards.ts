import type { Page } from '@featherline/contract/common';
import type { PointsEntry, Rewards } from '@featherline/contract/rewards';
import { getJson } from '../apiClient';

export function fetchRewards(): Promise<Rewards> {
  return getJson('/rewards');
}

export function fetchPointsHistory(
  cursor?: string,
): Promise<Page<PointsEntry>> {
  return getJson('/rewards/history', { cursor });
}
