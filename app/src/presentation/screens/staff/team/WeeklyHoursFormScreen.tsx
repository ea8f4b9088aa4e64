import {
  formatTimeOfDay,
  formatWeekday,
  WEEKDAYS,
} from '@featherline/contract/formatting/hours';
import { weeklyHoursSchema } from '@featherline/contract/staffMembers';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {
  type Control,
  type FieldValues,
  useFieldArray,
  useForm,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  typedEndTimeOfDay,
  typedTimeOfDay,
} from '../../../../domain/typedInput';
import { Divider } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Flex';
import { IconButton } from '../../../components/common/IconButton';
import { Caption, Text } from '../../../components/common/Text';
import { TimeField } from '../../../components/forms/TimeField';
import { ScheduleChangeForm } from '../../../components/staff/team/ScheduleChangeForm';
import type { StackScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/metrics';

const formSchema = z.object({
  weeklyHours: z
    .array(
      z.object({
        day: z.number(),
        start: typedTimeOfDay,
        end: typedEndTimeOfDay,
      }),
    )
    .pipe(weeklyHoursSchema),
});
type FormValues = z.input<typeof formSchema>;

const DEFAULT_SHIFT_TIMES = { start: '9 AM', end: '5 PM' };

interface ShiftFieldsProps {
  control: Control<FormValues, unknown, FieldValues>;
  index: number;
  weekday: string;
  onRemove: () => void;
}

function ShiftFields({
  control,
  index,
  weekday,
  onRemove,
}: ShiftFieldsProps): React.JSX.Element {
  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <TimeField
          control={control}
          name={`weeklyHours.${index}.start`}
          label="From"
          aria-label={`${weekday} from`}
        />
      </Column>
      <Column fill>
        <TimeField
          control={control}
          name={`weeklyHours.${index}.end`}
          label="Until"
          aria-label={`${weekday} until`}
        />
      </Column>
      <View style={styles.removeButton}>
        <IconButton
          icon={Trash}
          label={`Remove ${weekday} shift`}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

export function WeeklyHoursFormScreen({
  route,
}: StackScreenProps<'WeeklyHoursForm'>): React.JSX.Element {
  const { staffMember } = route.params;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      weeklyHours: staffMember.weeklyHours.map(({ day, start, end }) => ({
        day,
        start: formatTimeOfDay(start),
        end: formatTimeOfDay(end),
      })),
    },
  });
  const {
    fields: shifts,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'weeklyHours' });

  /** A day's first shift repeats the times entered last. A second shift starts blank. */
  function addShift(day: number): void {
    const enteredShifts = form.getValues('weeklyHours');
    const times = enteredShifts.some(shift => shift.day === day)
      ? { start: '', end: '' }
      : (enteredShifts.at(-1) ?? DEFAULT_SHIFT_TIMES);
    append({ ...times, day }, { shouldFocus: false });
  }

  return (
    <ScheduleChangeForm
      title="Weekly hours"
      subtitle={`${staffMember.displayName}. Add a second shift to leave a break.`}
      form={form}
      buildChange={changes => ({
        type: 'staff_member',
        staffId: staffMember.id,
        changes,
      })}
    >
      {WEEKDAYS.map(day => (
        <Column key={day} gap="sm">
          <Divider />
          <Row>
            <Column fill gap="none">
              <Text variant="heading" role="heading">
                {formatWeekday(day)}
              </Text>
              {shifts.every(shift => shift.day !== day) && (
                <Caption>Not working</Caption>
              )}
            </Column>
            <IconButton
              icon={Plus}
              label={`Add ${formatWeekday(day)} shift`}
              onPress={() => addShift(day)}
            />
          </Row>
          {shifts.map(
            (shift, index) =>
              shift.day === day && (
                <ShiftFields
                  key={shift.id}
                  control={form.control}
                  index={index}
                  weekday={formatWeekday(day)}
                  onRemove={() => remove(index)}
                />
              ),
          )}
        </Column>
      ))}
    </ScheduleChangeForm>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: spacing.xxl } });
