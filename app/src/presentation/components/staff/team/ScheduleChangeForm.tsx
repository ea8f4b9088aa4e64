import type { Appointment } from '@featherline/contract/appointments';
import { formatCount } from '@featherline/contract/formatting/text';
import type { ScheduleChange } from '@featherline/contract/schedule';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  usePreviewScheduleChange,
  useSaveScheduleChange,
} from '../../../hooks/staff/useSchedule';
import { FormScreen } from '../../forms/FormScreen';
import type { ScreenTitleProps } from '../../layout/ScreenTitle';
import { ConfirmationSheet } from '../../sheets/ConfirmationSheet';
import { AffectedList } from './AffectedList';

interface ScheduleChangeFormProps<Input extends FieldValues, Output>
  extends PropsWithChildren, ScreenTitleProps {
  form: UseFormReturn<Input, unknown, Output>;
  buildChange: (values: Output) => ScheduleChange;
}

type Outcome = 'saved' | 'savedWithConflicts' | 'declined';

interface PendingConfirmation {
  affectedAppointments: Appointment[];
  resolve: (isConfirmed: boolean) => void;
}

/** A form that shows the bookings that its change affects before it saves, and leads to resolving them afterwards. */
export function ScheduleChangeForm<Input extends FieldValues, Output>({
  buildChange,
  children,
  ...formProps
}: ScheduleChangeFormProps<Input, Output>): React.JSX.Element {
  const navigation = useNavigation();
  const preview = usePreviewScheduleChange();
  const saveChange = useSaveScheduleChange();
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();

  async function askForConfirmation(
    affectedAppointments: Appointment[],
  ): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>(resolve =>
      setConfirmation({ affectedAppointments, resolve }),
    );
    setConfirmation(undefined);
    return isConfirmed;
  }

  async function submitChange(values: Output): Promise<Outcome> {
    const change = buildChange(values);
    const affectedAppointments = await preview.mutateAsync(change);
    const hasConflicts = affectedAppointments.length > 0;
    if (hasConflicts && !(await askForConfirmation(affectedAppointments))) {
      return 'declined';
    }
    await saveChange.mutateAsync(change);
    return hasConflicts ? 'savedWithConflicts' : 'saved';
  }

  function closeForm(outcome: Outcome): void {
    if (outcome === 'saved') {
      navigation.goBack();
    } else if (outcome === 'savedWithConflicts') {
      navigation.dispatch(StackActions.replace('FlaggedAppointments'));
    }
  }

  return (
    <FormScreen
      {...formProps}
      submitLabel="Save"
      onSubmit={submitChange}
      onSaved={closeForm}
    >
      {children}
      {confirmation && (
        <ConfirmationSheet
          title={`This affects ${formatCount(confirmation.affectedAppointments.length, 'booking')}`}
          message="Nothing is cancelled yet. After saving, you choose what happens to each."
          confirmLabel="Save and review"
          confirmVariant="primary"
          dismissLabel="Keep editing"
          onConfirm={() => confirmation.resolve(true)}
          onClose={() => confirmation.resolve(false)}
        >
          <AffectedList appointments={confirmation.affectedAppointments} />
        </ConfirmationSheet>
      )}
    </FormScreen>
  );
}
