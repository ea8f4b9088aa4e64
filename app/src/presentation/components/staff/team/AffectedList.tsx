import type { Appointment } from '@featherline/contract/appointments';
import { getPersonName } from '../../../../domain/appointments';
import { formatZonedDateTime } from '../../../../domain/zonedTime';
import { useStudio } from '../../../hooks/useStudio';
import { RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';

export function AffectedList({
  appointments,
}: {
  appointments: Appointment[];
}): React.JSX.Element {
  const { timeZone } = useStudio();
  return (
    <RowGroup>
      {appointments.map(appointment => (
        <ListRow
          key={appointment.id}
          title={getPersonName(appointment)}
          subtitle={`${formatZonedDateTime(appointment.start, timeZone)}\n${appointment.serviceName} with ${appointment.staffName}`}
        />
      ))}
    </RowGroup>
  );
}
