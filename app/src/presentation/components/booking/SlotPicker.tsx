import { formatDate } from '@featherline/contract/formatting/dates';
import type { SlotDay, Slots } from '@featherline/contract/slots';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { selectSlotDay } from '../../../domain/slots';
import { EmptyState } from '../common/EmptyState';
import { DayStrip } from './DayStrip';
import { TimeGrid, type TimeGridProps } from './TimeGrid';

export const SLOT_PICKER_SKELETON_HEIGHTS = [24, 68, 120, 120];

interface SlotPickerProps extends Omit<TimeGridProps, 'startTimes'> {
  slots: Slots;
  /** Defaults to the first day with a free slot, from `earliestDate`. */
  date: string | undefined;
  earliestDate?: string;
  onSelectDate: (date: string) => void;
  renderDayFooter?: (day: SlotDay) => React.ReactNode;
}

export function SlotPicker({
  slots: { days },
  date,
  earliestDate,
  onSelectDate,
  renderDayFooter,
  ...timeGridProps
}: SlotPickerProps): React.ReactNode {
  const selectedDay = selectSlotDay(days, date, earliestDate);
  if (!selectedDay) {
    return null;
  }
  const nextFreeDay = days.find(
    day => day.date > selectedDay.date && day.startTimes.length > 0,
  );

  return (
    <>
      <DayStrip
        days={days}
        selectedDate={selectedDay.date}
        onSelect={onSelectDate}
      />
      {selectedDay.startTimes.length > 0 ? (
        <TimeGrid {...timeGridProps} startTimes={selectedDay.startTimes} />
      ) : (
        <EmptyState
          icon={CalendarX}
          title="No free times"
          message={`There’s nothing open on ${formatDate(selectedDay.date, 'long')}.`}
          action={
            nextFreeDay && {
              label: `Go to ${formatDate(nextFreeDay.date, 'short')}`,
              variant: 'secondary',
              onPress: () => onSelectDate(nextFreeDay.date),
            }
          }
        />
      )}
      {renderDayFooter?.(selectedDay)}
    </>
  );
}
