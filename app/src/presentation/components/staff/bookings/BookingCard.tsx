import { formatPrice } from '@featherline/contract/formatting/text';
import type { ScheduledAppointment } from '@featherline/contract/schedule';
import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { PropsWithChildren } from 'react';
import { getPersonName } from '../../../../domain/appointments';
import { labelsByBrowShape } from '../../../../domain/brows/labels';
import {
  formatZonedDateTime,
  formatZonedTimeRange,
} from '../../../../domain/zonedTime';
import { useStudio } from '../../../hooks/useStudio';
import { StatusBadge } from '../../appointments/StatusBadge';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Flex';
import { Caption, Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { PatchTestBadge } from './PatchTestBadge';

interface BookingCardProps extends PropsWithChildren {
  appointment: ScheduledAppointment;
  showsDate?: boolean;
}

/** An appointment as staff see it in a list. `children` are its actions. */
export function BookingCard({
  appointment,
  showsDate,
  children,
}: BookingCardProps): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const { id: appointmentId, start, end, notes } = appointment;

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('StaffAppointment', { appointmentId })
        }
      >
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="captionBold" color="primary">
              {showsDate
                ? formatZonedDateTime(start, timeZone)
                : formatZonedTimeRange(start, end, timeZone)}
            </Text>
            <Text variant="bodyBold">
              {formatPrice(appointment.priceCents)}
            </Text>
          </Row>
          <Text variant="heading">{getPersonName(appointment)}</Text>
          <Caption>
            {appointment.serviceName} with {appointment.staffName}
          </Caption>
          {notes !== '' && <Caption color="text">“{notes}”</Caption>}
          <Row wrap gap="xs">
            {appointment.status !== 'booked' && (
              <StatusBadge appointment={appointment} />
            )}
            {appointment.browTryOn && (
              <Badge
                icon={ScanFace}
                label={labelsByBrowShape[appointment.browTryOn.shapeId]}
              />
            )}
            <PatchTestBadge status={appointment.patchTestStatus} />
          </Row>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
