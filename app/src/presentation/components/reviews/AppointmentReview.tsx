import type { Appointment } from '@featherline/contract/appointments';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { formatZonedDateTime } from '../../../domain/zonedTime';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudio } from '../../hooks/useStudio';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Caption, Text } from '../common/Text';
import { Stars } from './Stars';

/** The review of a completed appointment, or the button that starts one. */
export function AppointmentReview({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const now = useServerTime();
  const { review } = appointment;

  function openReviewForm(): void {
    navigation.navigate('ReviewForm', { appointment });
  }

  if (!review) {
    return (
      <Button
        label="Rate visit"
        variant="secondary"
        icon={Star}
        requiresConnection
        onPress={openReviewForm}
      />
    );
  }
  const isEditable = now <= Date.parse(review.editableUntil);
  return (
    <Section
      title="Your review"
      action={
        isEditable && (
          <Button
            label="Edit review"
            variant="text"
            isCompact
            requiresConnection
            onPress={openReviewForm}
          />
        )
      }
    >
      <Card>
        <Stars stars={review.stars} />
        {review.comment !== '' && <Text>{review.comment}</Text>}
        {isEditable && (
          <Caption>
            You can edit it until{' '}
            {formatZonedDateTime(review.editableUntil, timeZone)}.
          </Caption>
        )}
      </Card>
    </Section>
  );
}
