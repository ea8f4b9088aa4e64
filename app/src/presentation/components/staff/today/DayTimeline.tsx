import type {
  DaySchedule,
  Gap,
  ScheduledAppointment,
} from '@featherline/contract/schedule';
import { formatZonedTimeRange } from '../../../../domain/zonedTime';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStudio } from '../../../hooks/useStudio';
import { createStyles } from '../../../theme/createStyles';
import { radius, spacing } from '../../../theme/metrics';
import { Column, Row } from '../../common/Flex';
import { Caption } from '../../common/Text';
import { BookingCard } from '../bookings/BookingCard';
import { OutcomeButtons } from '../bookings/OutcomeButtons';

function GapRow({ gap }: { gap: Gap }): React.JSX.Element {
  const { timeZone } = useStudio();
  return (
    <Row
      accessible
      wrap
      gap="xs"
      justify="space-between"
      style={useStyles().gap}
    >
      <Caption>{formatZonedTimeRange(gap.start, gap.end, timeZone)}</Caption>
      <Caption>{gap.staffName} is free</Caption>
    </Row>
  );
}

/** The day's appointments and gaps, in time order. */
export function DayTimeline({
  schedule,
}: {
  schedule: DaySchedule;
}): React.JSX.Element {
  const now = useServerTime();
  const entries: (ScheduledAppointment | Gap)[] = [
    ...schedule.appointments,
    ...schedule.gaps,
  ].sort(
    (first, second) =>
      first.start.localeCompare(second.start) ||
      first.staffName.localeCompare(second.staffName),
  );

  return (
    <Column gap="sm">
      {entries.map(entry =>
        'status' in entry ? (
          <BookingCard key={entry.id} appointment={entry}>
            {entry.status === 'booked' && Date.parse(entry.start) <= now && (
              <OutcomeButtons appointment={entry} />
            )}
          </BookingCard>
        ) : (
          <GapRow key={entry.staffId + entry.start} gap={entry} />
        ),
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  gap: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
