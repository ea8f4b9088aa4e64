import type { Page } from '@featherline/contract/common';
import type { ReviewAverage, StaffReview } from '@featherline/contract/reviews';
import { getItems, getJson } from '../../apiClient';

export function fetchReviews(cursor?: string): Promise<Page<StaffReview>> {
  return getJson('/staff/reviews', { cursor });
}

export function fetchReviewAverages(): Promise<ReviewAverage[]> {
  return getItems('/staff/review-averages');
}
