import type { Slots, SlotsQuery } from '@featherline/contract/slots';
import type { StaffProfile } from '@featherline/contract/staffMembers';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchSlots } from '../../data/api/appointments';
import { fetchServiceStaff } from '../../data/api/services';
import { useStoreSelector } from '../redux/store';

export const SLOTS_QUERY_KEY = ['slots'];

function getSlotsOptions({
  serviceId,
  staffId,
  personId,
  replacedAppointmentId,
}: SlotsQuery): UseQueryOptions<Slots> {
  const query = { serviceId, staffId, personId, replacedAppointmentId };
  return {
    queryKey: [...SLOTS_QUERY_KEY, query],
    queryFn: () => fetchSlots(query),
  };
}

function getServiceStaffOptions(
  serviceId: string,
): UseQueryOptions<StaffProfile[]> {
  return {
    queryKey: ['serviceStaff', serviceId],
    queryFn: () => fetchServiceStaff(serviceId),
  };
}

export function useSlots(query: SlotsQuery): UseQueryResult<Slots> {
  return useQuery(getSlotsOptions(query));
}

export function useServiceStaff(
  serviceId: string,
): UseQueryResult<StaffProfile[]> {
  return useQuery(getServiceStaffOptions(serviceId));
}

/** Loads the data of the time step as soon as the draft has a service. */
export function usePrefetchDraftSlots(): void {
  const queryClient = useQueryClient();
  const draft = useStoreSelector(state => state.bookingDraft);

  useEffect(() => {
    const { serviceId } = draft;
    if (serviceId) {
      queryClient.prefetchQuery(getSlotsOptions({ ...draft, serviceId }));
      queryClient.prefetchQuery(getServiceStaffOptions(serviceId));
    }
  }, [draft, queryClient]);
}
