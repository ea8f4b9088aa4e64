import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useStartBooking } from '../../hooks/useBooking';
import { useStudio } from '../../hooks/useStudio';
import { BookingClosedState } from '../booking/ServicePicker';
import { EmptyState } from '../common/EmptyState';

export function NoAppointmentsState({
  title,
  message,
}: {
  title: string;
  message: string;
}): React.JSX.Element {
  const { bookingOpen } = useStudio();
  const startBooking = useStartBooking();

  return bookingOpen ? (
    <EmptyState
      icon={CalendarHeart}
      title={title}
      message={message}
      action={{
        label: 'Book a visit',
        requiresConnection: true,
        onPress: startBooking,
      }}
    />
  ) : (
    <BookingClosedState />
  );
}
