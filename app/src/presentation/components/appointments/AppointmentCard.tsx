import type { Appointment } from '@featherline/contract/appointments';
import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import { getLocalDate } from '@featherline/contract/time/localTime';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
  /** Defaults to true for a family member's appointment. */
  showPerson?: boolean;
  onPress?: () => void;
}

export function AppointmentCard({
  appointment,
  showPerson = isFamilyAppointment(appointment),
  onPress,
}: AppointmentCardProps): React.JSX.Element {
  const { timeZone } = useStudio();
  const { start } = appointment;

  return (
    <Card onPress={onPress}>
      <Row>
        <DateTile date={getLocalDate(start, timeZone)} />
        <Column fill gap="xs">
          <Text variant="bodyBold">{appointment.serviceName}</Text>
          <Caption>
            {formatStudioDate(start, timeZone, 'weekday')}{' '}
            {formatZonedTime(start, timeZone)} with {appointment.staffName}
          </Caption>
          <Row wrap gap="xs">
            <StatusBadge appointment={appointment} />
            {showPerson && (
              <Badge label={`For ${getPersonName(appointment)}`} />
            )}
          </Row>
        </Column>
        {onPress && (
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        )}
      </Row>
    </Card>
  );
}
