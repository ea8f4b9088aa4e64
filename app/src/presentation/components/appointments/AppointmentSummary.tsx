import type { Appointment } from '@featherline/contract/appointments';
import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import {
  formatDuration,
  formatPrice,
} from '@featherline/contract/formatting/text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { getPersonName } from '../../../domain/appointments';
import { formatZonedTimeRange } from '../../../domain/zonedTime';
import { useStudio } from '../../hooks/useStudio';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export function AppointmentSummary({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const { timeZone } = useStudio();
  return (
    <RowGroup>
      <ListRow
        icon={Sparkles}
        title={appointment.serviceName}
        subtitle={formatDuration(appointment.durationMin)}
        trailing={
          <Text variant="heading">{formatPrice(appointment.priceCents)}</Text>
        }
      />
      <ListRow
        icon={CalendarDays}
        title={formatStudioDate(appointment.start, timeZone, 'full')}
        subtitle={formatZonedTimeRange(
          appointment.start,
          appointment.end,
          timeZone,
        )}
      />
      <ListRow
        icon={UserRound}
        title={getPersonName(appointment)}
        subtitle={`with ${appointment.staffName}`}
      />
    </RowGroup>
  );
}
