import {
  formatNumber,
  formatPrice,
  joinDetails,
} from '@featherline/contract/formatting/text';
import type { DaySchedule } from '@featherline/contract/schedule';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import { getPersonName } from '../../../../domain/appointments';
import { formatPeriod } from '../../../../domain/zonedTime';
import { useStudio } from '../../../hooks/useStudio';
import { RowGroup } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Row } from '../../common/Flex';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';
import { SummaryCard } from '../../common/SummaryCard';
import { DayTimeline } from './DayTimeline';

export function DayOverview({
  schedule,
  onBook,
}: {
  schedule: DaySchedule;
  onBook: () => void;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const { appointments, gaps, summary, timeOff, waitlist } = schedule;

  return (
    <>
      <Row gap="sm">
        <SummaryCard
          value={formatNumber(summary.bookingCount)}
          label="Bookings"
        />
        <SummaryCard
          value={formatPrice(summary.completedCents)}
          label="Completed"
        />
        <SummaryCard
          value={formatNumber(summary.noShowCount)}
          label="No-shows"
        />
      </Row>
      {timeOff.map(period => (
        <Notice
          key={period.id}
          icon={CalendarOff}
          title={
            period.staffName ? `${period.staffName} is off` : 'Studio closed'
          }
          message={joinDetails(formatPeriod(period, timeZone), period.reason)}
        />
      ))}
      {appointments.length + gaps.length > 0 ? (
        <DayTimeline schedule={schedule} />
      ) : (
        <EmptyState
          icon={Coffee}
          title="Nothing on this day"
          message="There are no shifts and no bookings."
          action={{
            label: 'Book a visit',
            variant: 'secondary',
            requiresConnection: true,
            onPress: onBook,
          }}
        />
      )}
      {waitlist.length > 0 && (
        <Section title="Waitlist">
          <RowGroup>
            {waitlist.map(entry => (
              <ListRow
                key={entry.id}
                title={getPersonName(entry)}
                subtitle={`${entry.serviceName} with ${entry.staffName ?? 'any artist'}`}
                onPress={() =>
                  navigation.navigate('Client', { clientId: entry.ownerId })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
