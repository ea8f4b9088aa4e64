import { dateSchema } from '@featherline/contract/common';
import {
  type ScheduleChange,
  timeOffReasonSchema,
} from '@featherline/contract/schedule';
import { getIsoInstant } from '@featherline/contract/time/localTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  typedEndTimeOfDay,
  typedTimeOfDay,
} from '../../../../domain/typedInput';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { TimeField } from '../../../components/forms/TimeField';
import { ScheduleChangeForm } from '../../../components/staff/team/ScheduleChangeForm';
import { useToday } from '../../../hooks/useServerTime';
import { useStudio } from '../../../hooks/useStudio';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = z
  .object({
    date: dateSchema,
    start: typedTimeOfDay,
    end: typedEndTimeOfDay,
    reason: timeOffReasonSchema,
  })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: 'The end must be after the start',
  });

/** Adds part of a day off for a staff member, or without one, closes the studio for that time. */
export function TimeOffFormScreen({
  route,
}: StackScreenProps<'TimeOffForm'>): React.JSX.Element {
  const { staffMember } = route.params;
  const { timeZone } = useStudio();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { date: today, start: '', end: '', reason: '' },
  });

  function buildChange({
    date,
    start,
    end,
    reason,
  }: z.output<typeof formSchema>): ScheduleChange {
    return {
      type: 'time_off',
      timeOff: {
        staffId: staffMember?.id,
        reason,
        start: getIsoInstant(date, start, timeZone),
        end: getIsoInstant(date, end, timeZone),
      },
    };
  }

  return (
    <ScheduleChangeForm
      title={staffMember ? 'Time off' : 'Close the studio'}
      subtitle={staffMember?.displayName}
      form={form}
      buildChange={buildChange}
    >
      <DateField
        control={form.control}
        name="date"
        label="Date"
        initialDate={today}
        minimumDate={today}
      />
      <TimeField
        control={form.control}
        name="start"
        label="From"
        placeholder="For example, 1 PM"
      />
      <TimeField
        control={form.control}
        name="end"
        label="Until"
        placeholder="For example, 3:30 PM"
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Only staff can read this."
      />
    </ScheduleChangeForm>
  );
}
