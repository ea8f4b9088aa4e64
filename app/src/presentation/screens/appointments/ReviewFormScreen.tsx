import {
  COMMENT_MAX_LENGTH,
  REVIEW_EDIT_DAYS,
  updateReviewSchema,
} from '@featherline/contract/reviews';
import { REVIEW_POINTS } from '@featherline/contract/rewards';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatZonedDateTime } from '../../../domain/zonedTime';
import { Caption } from '../../components/common/Text';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { StarsField } from '../../components/reviews/Stars';
import { useSaveReview } from '../../hooks/useReviews';
import { useStudio } from '../../hooks/useStudio';
import type { StackScreenProps } from '../../navigation/routes';

const formSchema = updateReviewSchema.required();

export function ReviewFormScreen({
  route,
}: StackScreenProps<'ReviewForm'>): React.JSX.Element {
  const { appointment } = route.params;
  const { review } = appointment;
  const { timeZone } = useStudio();
  const saveReview = useSaveReview(appointment);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      stars: review?.stars ?? 0,
      comment: review?.comment ?? '',
    },
  });

  return (
    <FormScreen
      title="How was your visit?"
      subtitle={`${appointment.serviceName} with ${appointment.staffName}`}
      form={form}
      submitLabel={review ? 'Save review' : 'Send review'}
      onSubmit={saveReview.mutateAsync}
      savedMessage={
        review
          ? 'Review updated'
          : `Thank you! You earned ${REVIEW_POINTS} points.`
      }
    >
      <StarsField control={form.control} name="stars" />
      <TextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        characterLimit={COMMENT_MAX_LENGTH}
      />
      <Caption>
        Only the studio sees your review. You can edit it{' '}
        {review
          ? `until ${formatZonedDateTime(review.editableUntil, timeZone)}`
          : `for ${REVIEW_EDIT_DAYS} days`}
        .
      </Caption>
    </FormScreen>
  );
}
