import type { Appointment } from '@featherline/contract/appointments';
import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import { getLocalDate } from '@featherline/contract/time/localTime';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { getServerTime } from '../../../data/serverClock';
import {
  getPersonName,
  isFamilyAppointment,
} from '../../../domain/appointments';
import { formatZonedTime } from '../../../domain/zonedTime';
import { useStudio } from '../../hooks/useStudio';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DateTile } from '../common/DateTile';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Caption, Text } from '../common/Text';
import { StatusBadge } from './StatusBadge';

interface AppointmentCardProps {
  appointment: Appointment;
  onPress: () => void;
}

export function AppointmentCard({
  appointment,

  onPress,
}: AppointmentCardProps): React.JSX.Element {
  const { timeZone } = useStudio();
  const { start } = appointment;
  const year = formatStudioDate(start, timeZone, 'year');
  const currentYear = formatStudioDate(getServerTime(), timeZone, 'year');

  return (
    <Card onPress={onPress}>
      <Row>
        <DateTile date={getLocalDate(start, timeZone)} />
        <Column fill gap="xs">
          <Text variant="bodyBold">{appointment.serviceName}</Text>
          <Caption>
            {year !== currentYear && `${year} · `}
            {formatStudioDate(start, timeZone, 'weekday')}{' '}
            {formatZonedTime(start, timeZone)} with {appointment.staffName}
          </Caption>
          <Row wrap gap="xs">
            <StatusBadge appointment={appointment} />
            {isFamilyAppointment(appointment) && (
              <Badge label={`For ${getPersonName(appointment)}`} />
            )}
          </Row>
        </Column>
        <Icon icon={ChevronRight} color="secondaryText" size={18} />
      </Row>
    </Card>
  );
}
