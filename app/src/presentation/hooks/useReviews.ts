import type { Appointment } from '@featherline/contract/appointments';
import type {
  Review,
  UpdateReviewRequest,
} from '@featherline/contract/reviews';
import { useMutation } from '@tanstack/react-query';
import { saveReview } from '../../data/api/reviews';
import type { Mutation } from './queryTypes';

/** Creates the appointment's review, or edits the one that it has. */
export function useSaveReview(
  appointment: Appointment,
): Mutation<UpdateReviewRequest, Review> {
  return useMutation({
    mutationFn: content => saveReview(appointment, content),
  });
}
