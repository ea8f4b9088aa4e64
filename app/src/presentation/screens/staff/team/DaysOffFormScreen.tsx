import type { ScheduleChange } from '@featherline/contract/schedule';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  addDaysOff,
  convertToPeriod,
  type DateRange,
  dateRangeFormSchema,
} from '../../../../domain/timeOff';
import { DateField } from '../../../components/forms/DateField';
import { ScheduleChangeForm } from '../../../components/staff/team/ScheduleChangeForm';
import { useToday } from '../../../hooks/useServerTime';
import { useStudio } from '../../../hooks/useStudio';
import type { StackScreenProps } from '../../../navigation/routes';

/** Adds days off for a staff member, or without one, closes the studio for whole days. */
export function DaysOffFormScreen({
  route,
}: StackScreenProps<'DaysOffForm'>): React.JSX.Element {
  const { staffMember } = route.params;
  const { timeZone } = useStudio();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(dateRangeFormSchema),
    defaultValues: { firstDate: today, lastDate: null },
  });
  const firstDate = form.watch('firstDate');

  function buildChange(range: DateRange): ScheduleChange {
    if (!staffMember) {
      return { type: 'time_off', timeOff: convertToPeriod(range, timeZone) };
    }
    return {
      type: 'staff_member',
      staffId: staffMember.id,
      changes: { daysOff: addDaysOff(staffMember.daysOff, range, today) },
    };
  }

  return (
    <ScheduleChangeForm
      title={staffMember ? 'Days off' : 'Close the studio'}
      subtitle={staffMember?.displayName}
      form={form}
      buildChange={buildChange}
    >
      <DateField
        control={form.control}
        name="firstDate"
        label="First day"
        initialDate={today}
        minimumDate={today}
      />
      <DateField
        control={form.control}
        name="lastDate"
        label="Last day"
        hint="Leave this empty for one day."
        isClearable
        initialDate={firstDate}
        minimumDate={firstDate}
      />
    </ScheduleChangeForm>
  );
}
