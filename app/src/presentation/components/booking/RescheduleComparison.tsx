import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { formatZonedDateTime } from '../../../domain/zonedTime';
import { useLatestAppointment } from '../../hooks/useAppointments';
import { useStudio } from '../../hooks/useStudio';
import { Notice } from '../common/Notice';

interface RescheduleComparisonProps {
  replacedAppointmentId: string;
  /** Omitted until a new time is chosen. */
  newStart?: string;
}

export function RescheduleComparison({
  replacedAppointmentId,
  newStart,
}: RescheduleComparisonProps): React.ReactNode {
  const { timeZone } = useStudio();
  const { data: replaced } = useLatestAppointment(replacedAppointmentId);
  if (!replaced) {
    return null;
  }
  const oldTime = formatZonedDateTime(replaced.start, timeZone);

  return newStart ? (
    <Notice
      icon={CalendarSync}
      title={`New time: ${formatZonedDateTime(newStart, timeZone)}`}
      message={`Old time: ${oldTime}`}
    />
  ) : (
    <Notice icon={CalendarSync} message={`Now booked for ${oldTime}`} />
  );
}
