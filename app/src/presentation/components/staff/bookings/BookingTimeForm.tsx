import {
  type Appointment,
  NOTES_MAX_LENGTH,
  notesSchema,
} from '@featherline/contract/appointments';
import { dateSchema } from '@featherline/contract/common';
import { formatStudioTime } from '@featherline/contract/formatting/studioTime';
import type { SlotsQuery } from '@featherline/contract/slots';
import { getIsoInstant } from '@featherline/contract/time/localTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { typedTimeOfDay } from '../../../../domain/typedInput';
import { useClientSlots } from '../../../hooks/staff/useClients';
import { useActiveStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useStudio } from '../../../hooks/useStudio';
import {
  SLOT_PICKER_SKELETON_HEIGHTS,
  SlotPicker,
} from '../../booking/SlotPicker';
import { StaffPicker } from '../../booking/StaffPicker';
import { QueryBoundary } from '../../common/QueryBoundary';
import { DateField } from '../../forms/DateField';
import { FieldError } from '../../forms/FieldFrame';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { TimeField } from '../../forms/TimeField';
import type { ScreenTitleProps } from '../../layout/ScreenTitle';

const formSchema = z.object({
  staffId: z.string().min(1, 'Choose an artist'),
  date: dateSchema,
  start: typedTimeOfDay,
  notes: notesSchema,
});

interface BookingTime {
  staffId: string;
  start: string;
  notes: string;
}

interface BookingTimeFormProps extends ScreenTitleProps {
  toolbar?: React.ReactNode;
  clientId: string;
  slotsQuery: Omit<SlotsQuery, 'staffId'>;
  /** `start` is a time of day as typed. */
  initialValues: { staffId: string; date: string; start: string };
  hasNotes?: boolean;
  submitLabel: string;
  onSubmit: (bookingTime: BookingTime) => Promise<Appointment>;
  onSaved: (appointment: Appointment) => void;
}

/** The client's artist and slot pickers, plus fields that take any date and time. */
export function BookingTimeForm({
  clientId,
  slotsQuery,
  initialValues,
  hasNotes,
  onSubmit,
  ...screenProps
}: BookingTimeFormProps): React.JSX.Element {
  const { timeZone } = useStudio();
  const team = useActiveStaffMembers().filter(
    ({ id, serviceIds }) =>
      id === initialValues.staffId || serviceIds.includes(slotsQuery.serviceId),
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialValues, notes: '' },
  });
  const [staffId, date, startText] = form.watch(['staffId', 'date', 'start']);
  const freeSlotsQuery = useClientSlots(clientId, {
    ...slotsQuery,
    staffId: staffId || undefined,
  });
  const timeOfDay = typedTimeOfDay.safeParse(startText).data;

  function setField(name: 'staffId' | 'date' | 'start', value: string): void {
    form.setValue(name, value, { shouldValidate: true });
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={values =>
        onSubmit({
          staffId: values.staffId,
          notes: values.notes,
          start: getIsoInstant(values.date, values.start, timeZone),
        })
      }
    >
      <StaffPicker
        staffProfiles={team}
        staffId={staffId}
        onSelect={selectedId => setField('staffId', selectedId ?? '')}
      />
      <FieldError message={form.formState.errors.staffId?.message} />
      <DateField
        control={form.control}
        name="date"
        label="Date"
        initialDate={date}
      />
      <TimeField
        control={form.control}
        name="start"
        label="Time"
        hint="Type any time, or pick a free one below."
      />
      <QueryBoundary
        query={freeSlotsQuery}
        skeletonHeights={SLOT_PICKER_SKELETON_HEIGHTS}
      >
        {slots =>
          slots.days.some(day => day.date === date) && (
            <SlotPicker
              slots={slots}
              date={date}
              selectedStart={
                timeOfDay && getIsoInstant(date, timeOfDay, timeZone)
              }
              onSelectDate={selectedDate => setField('date', selectedDate)}
              onSelectStart={start =>
                setField('start', formatStudioTime(start, timeZone))
              }
            />
          )
        }
      </QueryBoundary>
      {hasNotes && (
        <TextField
          control={form.control}
          name="notes"
          label="Note (optional)"
          hint="The client can read this."
          characterLimit={NOTES_MAX_LENGTH}
        />
      )}
    </FormScreen>
  );
}
