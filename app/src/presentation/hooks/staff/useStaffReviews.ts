import type { ReviewAverage, StaffReview } from '@featherline/contract/reviews';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchReviewAverages,
  fetchReviews,
} from '../../../data/api/staff/reviews';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useStaffReviews(): PagedQuery<StaffReview> {
  return usePagedQuery({
    queryKey: ['staff', 'reviews'],
    fetchPage: fetchReviews,
  });
}

export function useReviewAverages(): UseQueryResult<ReviewAverage[]> {
  return useQuery({
    queryKey: ['staff', 'reviewAverages'],
    queryFn: fetchReviewAverages,
  });
}
