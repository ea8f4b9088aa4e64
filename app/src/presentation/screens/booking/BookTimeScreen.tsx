import { getLocalDate } from '@featherline/contract/time/localTime';
import { hasErrorCode } from '../../../data/ApiError';
import { formatServiceTerms } from '../../../domain/services';
import { BookingStep } from '../../components/booking/BookingStep';
import { RescheduleComparison } from '../../components/booking/RescheduleComparison';
import {
  SLOT_PICKER_SKELETON_HEIGHTS,
  SlotPicker,
} from '../../components/booking/SlotPicker';
import { StaffPicker } from '../../components/booking/StaffPicker';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { showErrorToast } from '../../components/common/ToastHost';
import { CallStudioSheet } from '../../components/studio/CallStudioSheet';
import { WaitlistPrompt } from '../../components/waitlist/WaitlistPrompt';
import { useBookingDraft, useHoldSlot } from '../../hooks/useBooking';
import { useIsOffline } from '../../hooks/useConnection';
import { useService } from '../../hooks/useServices';
import { useServiceStaff, useSlots } from '../../hooks/useSlots';
import type { StackScreenProps } from '../../navigation/routes';

export function BookTimeScreen({
  navigation,
  route,
}: StackScreenProps<'BookTime'>): React.JSX.Element {
  const { serviceId } = route.params;
  const [draft, updateDraft] = useBookingDraft();
  const { personId, replacedAppointmentId, browTryOnId } = draft;
  const service = useService(serviceId);
  const { data: staffProfiles } = useServiceStaff(serviceId);
  // The artist of an earlier visit may have left or stopped offering the service.
  const isStaffUnavailable = staffProfiles?.every(
    profile => profile.id !== draft.staffId,
  );
  const staffId = isStaffUnavailable ? undefined : draft.staffId;
  const slotsQuery = useSlots({
    serviceId,
    staffId,
    personId,
    replacedAppointmentId,
  });
  const holdSlot = useHoldSlot();
  const isOffline = useIsOffline();

  function selectStart(start: string, timeZone: string): void {
    updateDraft({ date: getLocalDate(start, timeZone) });
    holdSlot.mutate(
      {
        serviceId,
        start,
        staffId,
        personId,
        replacedAppointmentId,
        browTryOnId,
      },
      {
        onSuccess: hold => navigation.navigate('BookConfirm', { hold }),
        onError(error) {
          if (!hasErrorCode(error, 'patch_test_reaction')) {
            showErrorToast(error);
          }
        },
      },
    );
  }

  return (
    <BookingStep
      stepNumber={3}
      title={replacedAppointmentId ? 'Pick a new time' : 'Pick a time'}
      subtitle={service && `${service.name} · ${formatServiceTerms(service)}`}
      isRefreshable
    >
      {replacedAppointmentId && (
        <RescheduleComparison replacedAppointmentId={replacedAppointmentId} />
      )}
      {hasErrorCode(holdSlot.error, 'patch_test_reaction') && (
        <CallStudioSheet
          message={holdSlot.error.message}
          onClose={holdSlot.reset}
        />
      )}
      <StaffPicker
        anyLabel="Any"
        staffProfiles={staffProfiles ?? []}
        staffId={staffId}
        onSelect={selectedId => updateDraft({ staffId: selectedId })}
      />
      <QueryBoundary
        query={slotsQuery}
        skeletonHeights={SLOT_PICKER_SKELETON_HEIGHTS}
      >
        {slots => (
          <SlotPicker
            slots={slots}
            date={draft.date}
            earliestDate={draft.earliestDate}
            selectedStart={
              holdSlot.isPending ? holdSlot.variables.start : undefined
            }
            disabled={holdSlot.isPending || isOffline}
            onSelectDate={date => updateDraft({ date })}
            onSelectStart={start => selectStart(start, slots.timeZone)}
            renderDayFooter={({ date }) =>
              !replacedAppointmentId && (
                <WaitlistPrompt
                  request={{ serviceId, staffId, personId, date }}
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </BookingStep>
  );
}
