import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import { formatCount } from '@featherline/contract/formatting/text';
import type { StaffReview } from '@featherline/contract/reviews';
import Star from 'lucide-react-native/icons/star';
import { getPersonName } from '../../../../domain/appointments';
import { Badge } from '../../../components/common/Badge';
import { Card, RowGroup } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Row } from '../../../components/common/Flex';
import { ListRow } from '../../../components/common/ListRow';
import { Caption, Text } from '../../../components/common/Text';
import { PagedListScreen } from '../../../components/layout/PagedListScreen';
import { Stars } from '../../../components/reviews/Stars';
import {
  useReviewAverages,
  useStaffReviews,
} from '../../../hooks/staff/useStaffReviews';
import { useStudio } from '../../../hooks/useStudio';

function ReviewCard({ review }: { review: StaffReview }): React.JSX.Element {
  const { timeZone } = useStudio();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Stars stars={review.stars} />
        <Caption>
          {formatStudioDate(review.createdAt, timeZone, 'withYear')}
        </Caption>
      </Row>
      {review.comment !== '' && <Text>{review.comment}</Text>}
      <Caption>
        {getPersonName({ personName: review.clientName })} ·{' '}
        {review.serviceName} with {review.staffName}
      </Caption>
    </Card>
  );
}

export function ReviewsScreen(): React.JSX.Element {
  const { data: averages = [] } = useReviewAverages();

  return (
    <PagedListScreen
      title="Reviews"
      query={useStaffReviews()}
      header={
        <RowGroup>
          {averages.map(({ staffId, staffName, reviewCount, averageStars }) => (
            <ListRow
              key={staffId}

              title={staffName}
              subtitle={`${formatCount(reviewCount, 'review')} in 12 months`}
              trailing={<Badge icon={Star} label={averageStars.toFixed(1)} />}
            />
          ))}
        </RowGroup>
      }
      renderItem={review => <ReviewCard review={review} />}
      emptyState={
        <EmptyState
          icon={Star}
          title="No reviews yet"
          message="Clients are invited to rate each visit that you mark completed."
        />
      }
    />
  );
}
