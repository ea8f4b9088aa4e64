import {
  NOTES_MAX_LENGTH,
  notesSchema,
} from '@featherline/contract/appointments';
import { getErrorMessage, hasErrorCode } from '../../../data/ApiError';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import { PatchTestNotice } from '../../components/appointments/PatchTestNotice';
import { BookingStep } from '../../components/booking/BookingStep';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { RescheduleComparison } from '../../components/booking/RescheduleComparison';
import { Button } from '../../components/common/Button';
import { LabelledText } from '../../components/common/LabelledText';
import { Notice } from '../../components/common/Notice';
import { showErrorToast } from '../../components/common/ToastHost';
import { FieldError } from '../../components/forms/FieldFrame';
import { LabelledInput } from '../../components/forms/TextField';
import {
  navigateUnguarded,
  UnsavedChangesGuard,
} from '../../components/forms/UnsavedChangesGuard';
import {
  useBookHold,
  useBookingDraft,
  useReleaseHoldOnUnmount,
} from '../../hooks/useBooking';
import { useStudio } from '../../hooks/useStudio';
import type { StackScreenProps } from '../../navigation/routes';

export function BookConfirmScreen({
  navigation,
  route,
}: StackScreenProps<'BookConfirm'>): React.JSX.Element {
  const { hold } = route.params;
  const studio = useStudio();
  const [{ notes }, updateDraft] = useBookingDraft();
  const bookHold = useBookHold(hold, renewedHold =>
    navigation.setParams({ hold: renewedHold }),
  );
  const notesError = notesSchema.safeParse(notes).error?.issues[0]?.message;
  useReleaseHoldOnUnmount(hold.id);

  function confirmBooking(): void {
    bookHold.mutate(notes, {
      onSuccess(outcome) {
        if (outcome.status === 'booked') {
          navigateUnguarded(navigation.popToTop);
          navigation.navigate('Booked', { appointment: outcome.appointment });
        }
      },
      onError(error) {
        if (hasErrorCode(error, 'slot_unavailable')) {
          showErrorToast(error);
          navigateUnguarded(navigation.goBack);
        }
      },
    });
  }

  return (
    <BookingStep
      stepNumber={4}
      hasNotes={notes !== hold.notes}
      title="Confirm your visit"
      footer={
        <>
          {bookHold.isError && (
            <FieldError message={getErrorMessage(bookHold.error)} />
          )}
          <Button
            label="Confirm"
            requiresConnection
            disabled={Boolean(notesError)}
            isLoading={bookHold.isPending}
            onPress={confirmBooking}
          />
        </>
      }
    >
      {hold.holdExpiresAt && <HoldCountdown expiresAt={hold.holdExpiresAt} />}
      {bookHold.data?.status === 'termsChanged' && (
        <Notice
          tone="warning"
          message="The price or length of this service has just changed. Please check it and confirm again."
        />
      )}
      {hold.replacedAppointmentId && (
        <RescheduleComparison
          replacedAppointmentId={hold.replacedAppointmentId}
          newStart={hold.start}
        />
      )}
      <AppointmentSummary appointment={hold} />
      <PatchTestNotice appointment={hold} />
      <LabelledInput
        label="Notes for your artist (optional)"
        placeholder="Sensitivities, the look you’re after…"
        characterLimit={NOTES_MAX_LENGTH}
        value={notes}
        errorMessage={notesError}
        onChangeText={text => updateDraft({ notes: text })}
      />
      <LabelledText
        label="Cancellation policy"
        text={studio.cancellationPolicy}
      />
      <UnsavedChangesGuard isSaving={bookHold.isPending} />
    </BookingStep>
  );
}
