import type {
  Appointment,
  AppointmentStatus,
} from '@featherline/contract/appointments';
import { Badge, type BadgeProps } from '../common/Badge';

const badgesByStatus: Record<AppointmentStatus, BadgeProps> = {
  held: { label: 'Held', tone: 'warning' },
  booked: { label: 'Booked', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  no_show: { label: 'No-show', tone: 'error' },
};

export function StatusBadge({
  appointment,
}: {
  appointment: Pick<Appointment, 'status'>;
}): React.JSX.Element {
  return <Badge {...badgesByStatus[appointment.status]} />;
}
