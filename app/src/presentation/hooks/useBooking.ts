import type {
  Appointment,
  HoldSlotRequest,
} from '@featherline/contract/appointments';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bookHold, holdSlot, releaseHold } from '../../data/api/appointments';
import { hasErrorCode } from '../../data/ApiError';
import {
  type BookingDraft,
  bookingDraftChanged,
  bookingStarted,
} from '../redux/bookingDraftSlice';
import { useStoreDispatch, useStoreSelector } from '../redux/store';
import type { Mutation } from './queryTypes';
import { useCurrentUser } from './useAccount';
import { useFamilyMembers } from './useFamily';
import { useServices } from './useServices';
import { SLOTS_QUERY_KEY } from './useSlots';

export function useBookingDraft(): [
  BookingDraft,
  (changes: Partial<BookingDraft>) => void,
] {
  const dispatch = useStoreDispatch();
  return [
    useStoreSelector(state => state.bookingDraft),
    changes => dispatch(bookingDraftChanged(changes)),
  ];
}

/** Returns a function that opens booking at the first step that `choices` leave open. */
export function useStartBooking(): (choices?: Partial<BookingDraft>) => void {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  const user = useCurrentUser();
  const { data: services } = useServices();
  const { data: familyMembers } = useFamilyMembers();

  return (choices = {}) => {
    // An earlier visit's service may have left the menu, and its person may have left the family.
    const isServiceMissing = services?.every(
      ({ id }) => id !== choices.serviceId,
    );
    const isPersonMissing =
      familyMembers &&
      [user, ...familyMembers].every(({ id }) => id !== choices.personId);
    const serviceId = isServiceMissing ? undefined : choices.serviceId;
    const personId = isPersonMissing ? undefined : choices.personId;
    dispatch(bookingStarted({ ...choices, serviceId, personId }));

    if (personId && serviceId) {
      navigation.navigate('BookTime', { serviceId }, { pop: true });
    } else {
      navigation.navigate('BookPerson');
    }
  };
}

export function useHoldSlot(): Mutation<HoldSlotRequest, Appointment> {
  return useMutation({
    mutationFn: holdSlot,
    meta: { invalidatedKeys: [SLOTS_QUERY_KEY] },
  });
}

/** Releases the hold when the screen closes. The server ignores this once the hold is booked. */
export function useReleaseHoldOnUnmount(holdId: string): void {
  const { mutate: release } = useMutation({
    mutationFn: releaseHold,
    meta: { invalidatedKeys: [] },
  });
  useEffect(() => () => release(holdId), [holdId, release]);
}

function renewHold(hold: Appointment): Promise<Appointment> {
  return holdSlot({
    serviceId: hold.serviceId,
    staffId: hold.staffId,
    start: hold.start,
    personId: hold.personId ?? undefined,
    replacedAppointmentId: hold.replacedAppointmentId ?? undefined,
    browTryOnId: hold.browTryOn?.id,
  });
}

type BookingOutcome =
  { status: 'booked'; appointment: Appointment } | { status: 'termsChanged' };

/**
 * Books `hold` with the given notes. If the hold has expired and its slot is still
 * free, it is held again, and then booked unless its price or duration changed.
 */
export function useBookHold(
  hold: Appointment,
  onHoldRenewed: (hold: Appointment) => void,
): Mutation<string, BookingOutcome> {
  return useMutation({
    async mutationFn(notes): Promise<BookingOutcome> {
      try {
        return { status: 'booked', appointment: await bookHold(hold, notes) };
      } catch (error) {
        if (!hasErrorCode(error, 'slot_unavailable')) {
          throw error;
        }
      }

      const renewedHold = await renewHold(hold);
      onHoldRenewed(renewedHold);
      if (
        renewedHold.priceCents !== hold.priceCents ||
        renewedHold.durationMin !== hold.durationMin
      ) {
        return { status: 'termsChanged' };
      }
      return {
        status: 'booked',
        appointment: await bookHold(renewedHold, notes),
      };
    },
  });
}
