import type {
  Appointment,
  AppointmentsQuery,
} from '@featherline/contract/appointments';
import type {
  Client,
  ClientDetails,
  ClientRecord,
  ClientsQuery,
  StaffNote,
} from '@featherline/contract/clients';
import type { Page } from '@featherline/contract/common';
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
import { getJson, sendJson } from '../../apiClient';

export function fetchClients(query: ClientsQuery): Promise<Page<Client>> {
  return getJson('/staff/clients', query);
}

export function fetchClient(clientId: string): Promise<ClientDetails> {
  return getJson(`/staff/clients/${clientId}`);
}

export function saveClientRecord(
  record: ClientRecord,
  clientId?: string,
): Promise<Client> {
  return clientId
    ? sendJson('PUT', `/staff/clients/${clientId}`, record)
    : sendJson('POST', '/staff/clients', record);
}

export function mergeClient(
  clientId: string,
  accountId: string,
): Promise<void> {
  return sendJson('POST', `/staff/clients/${clientId}/merge`, { accountId });
}

export function fetchClientAppointments(
  clientId: string,
  query: AppointmentsQuery,
): Promise<Page<Appointment>> {
  return getJson(`/staff/clients/${clientId}/appointments`, query);
}

export function fetchClientSlots(
  clientId: string,
  query: SlotsQuery,
): Promise<Slots> {
  return getJson(`/staff/clients/${clientId}/slots`, query);
}

export function addClientFamilyMember(
  clientId: string,
  details: FamilyMemberDetails,
): Promise<FamilyMember> {
  return sendJson('POST', `/staff/clients/${clientId}/family-members`, details);
}

export function fetchClientPoints(
  clientId: string,
  cursor?: string,
): Promise<Page<PointsEntry>> {
  return getJson(`/staff/clients/${clientId}/points`, { cursor });
}

export function changeClientPoints(
  clientId: string,
  change: PointsChange,
): Promise<PointsEntry> {
  return sendJson('POST', `/staff/clients/${clientId}/points`, change);
}

export function saveStaffNote(
  clientId: string,
  note: StaffNote,
): Promise<void> {
  return sendJson('PUT', `/staff/clients/${clientId}/notes`, note);
}

export function recordPatchTest(
  clientId: string,
  request: RecordPatchTestRequest,
): Promise<PatchTest> {
  return sendJson('POST', `/staff/clients/${clientId}/patch-tests`, request);
}

export function deletePatchTest(patchTestId: string): Promise<void> {
  return sendJson('DELETE', `/staff/patch-tests/${patchTestId}`);
}
