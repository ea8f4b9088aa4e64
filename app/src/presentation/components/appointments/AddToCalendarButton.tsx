import type { Appointment } from '@featherline/contract/appointments';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useAddToCalendar } from '../../hooks/useAppointments';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { Button } from '../common/Button';
import { showToast } from '../common/ToastHost';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

export function AddToCalendarButton({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const { systemLinks } = useDeviceAdapters();
  const addition = useAddToCalendar();

  function addEvent(): void {
    addition.mutate(appointment, {
      onSuccess(result) {
        if (result === 'added') {
          showToast('This visit is in your calendar');
        } else if (result === 'noCalendar') {
          showToast(
            'This phone has no calendar to add to. Set one up in your calendar app first.',
            'error',
          );
        }
      },
      onError: () =>
        showToast(
          'We couldn’t update your calendar. Your visit is still booked.',
          'error',
        ),
    });
  }

  return (
    <>
      <Button
        label="Add to Calendar"
        variant="secondary"
        icon={CalendarPlus}
        isCompact
        grow
        isLoading={addition.isPending}
        onPress={addEvent}
      />
      {addition.data === 'denied' && (
        <ConfirmationSheet
          title="Calendar access is off"
          message="Featherline needs your calendar to add this visit, and to move or remove it if plans change. You can allow this in Settings."
          confirmLabel="Open Settings"
          confirmVariant="primary"
          onConfirm={() => systemLinks.openSettings()}
          onClose={addition.reset}
        />
      )}
    </>
  );
}
