import type { Appointment } from '@featherline/contract/appointments';
import type {
  Review,
  UpdateReviewRequest,
} from '@featherline/contract/reviews';
import { sendJson } from '../apiClient';

export function saveReview(
  { id: appointmentId, review }: Appointment,
  content: UpdateReviewRequest,
): Promise<Review> {
  return review
    ? sendJson('PATCH', `/reviews/${review.id}`, content)
    : sendJson('POST', '/reviews', { ...content, appointmentId });
}
