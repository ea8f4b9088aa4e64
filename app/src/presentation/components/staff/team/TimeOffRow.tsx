import type { TimeOff } from '@featherline/contract/schedule';
import { formatPeriod } from '../../../../domain/zonedTime';
import { useRemoveTimeOff } from '../../../hooks/staff/useSchedule';
import { useStudio } from '../../../hooks/useStudio';
import { RemovableRow } from '../RemovableRow';

export function TimeOffRow({ period }: { period: TimeOff }): React.JSX.Element {
  const { timeZone } = useStudio();
  const removal = useRemoveTimeOff();
  return (
    <RemovableRow
      title={formatPeriod(period, timeZone)}
      subtitle={period.reason}
      question={
        period.staffId ? 'Remove this time off?' : 'Remove this closure?'
      }
      consequence="Clients will be able to book this time again."
      onRemove={() => removal.mutateAsync(period.id)}
    />
  );
}
