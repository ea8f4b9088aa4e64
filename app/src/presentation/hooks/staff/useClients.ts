import type {
  Appointment,
  AppointmentPeriod,
} from '@featherline/contract/appointments';
import type {
  Client,
  ClientDetails,
  ClientRecord,
  StaffNote,
} from '@featherline/contract/clients';
import type {
  FamilyMember,
  FamilyMemberDetails,
} from '@featherline/contract/familyMembers';
import type {
  PatchTest,
  RecordPatchTestRequest,
} from '@featherline/contract/patchTests';
import type { PointsChange, PointsEntry } from '@featherline/contract/rewards';
import type { Slots, SlotsQuery } from '@featherline/contract/slots';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  addClientFamilyMember,
  changeClientPoints,
  deletePatchTest,
  fetchClient,
  fetchClientAppointments,
  fetchClientPoints,
  fetchClients,
  fetchClientSlots,
  mergeClient,
  recordPatchTest,
  saveClientRecord,
  saveStaffNote,
} from '../../../data/api/staff/clients';
import type { Mutation } from '../queryTypes';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useClients(search: string): PagedQuery<Client> {
  return usePagedQuery({
    queryKey: ['staff', 'clients', search],
    fetchPage: cursor => fetchClients({ search, cursor }),
    keepsPreviousItems: true,
  });
}

export function useClient(clientId: string): UseQueryResult<ClientDetails> {
  return useQuery({
    queryKey: ['staff', 'client', clientId],
    queryFn: () => fetchClient(clientId),
  });
}

export function useClientAppointments(
  clientId: string,
  period: AppointmentPeriod,
): PagedQuery<Appointment> {
  return usePagedQuery({
    queryKey: ['staff', 'clientAppointments', clientId, period],
    fetchPage: cursor => fetchClientAppointments(clientId, { period, cursor }),
  });
}

export function useClientSlots(
  clientId: string,
  query: SlotsQuery,
): UseQueryResult<Slots> {
  return useQuery({
    queryKey: ['staff', 'clientSlots', clientId, query],
    queryFn: () => fetchClientSlots(clientId, query),
  });
}

export function useClientPoints(clientId: string): PagedQuery<PointsEntry> {
  return usePagedQuery({
    queryKey: ['staff', 'clientPoints', clientId],
    fetchPage: cursor => fetchClientPoints(clientId, cursor),
  });
}

/** Creates a client record, or edits the one with `clientId`. */
export function useSaveClientRecord(
  clientId?: string,
): Mutation<ClientRecord, Client> {
  return useMutation({
    mutationFn: record => saveClientRecord(record, clientId),
  });
}

export function useMergeClient(clientId: string): Mutation<string> {
  return useMutation({
    mutationFn: accountId => mergeClient(clientId, accountId),
  });
}

export function useAddClientFamilyMember(
  clientId: string,
): Mutation<FamilyMemberDetails, FamilyMember> {
  return useMutation({
    mutationFn: details => addClientFamilyMember(clientId, details),
  });
}

export function useChangeClientPoints(
  clientId: string,
): Mutation<PointsChange, PointsEntry> {
  return useMutation({
    mutationFn: change => changeClientPoints(clientId, change),
  });
}

export function useSaveStaffNote(clientId: string): Mutation<StaffNote> {
  return useMutation({ mutationFn: note => saveStaffNote(clientId, note) });
}

export function useRecordPatchTest(
  clientId: string,
): Mutation<RecordPatchTestRequest, PatchTest> {
  return useMutation({
    mutationFn: request => recordPatchTest(clientId, request),
  });
}

export function useDeletePatchTest(): Mutation<string> {
  return useMutation({ mutationFn: deletePatchTest });
}
