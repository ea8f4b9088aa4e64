import type { AppointmentPeriod } from '@featherline/contract/appointments';
import { type Option, SegmentedControl } from '../common/SegmentedControl';

const PERIOD_OPTIONS: Option<AppointmentPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

interface PeriodTabsProps {
  period: AppointmentPeriod;
  onChange: (period: AppointmentPeriod) => void;
}

export function PeriodTabs({
  period,
  onChange,
}: PeriodTabsProps): React.JSX.Element {
  return (
    <SegmentedControl
      options={PERIOD_OPTIONS}
      value={period}
      onChange={onChange}
    />
  );
}
