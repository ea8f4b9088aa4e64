import type {
  CreateStaffMemberRequest,
  StaffAccess,
  StaffMember,
} from '@featherline/contract/staffMembers';
import { getItems, sendJson } from '../../apiClient';

export function fetchStaffMembers(): Promise<StaffMember[]> {
  return getItems('/staff/members');
}

export function createStaffMember(
  request: CreateStaffMemberRequest,
): Promise<StaffMember> {
  return sendJson('POST', '/staff/members', request);
}

export function updateStaffAccess(
  staffId: string,
  access: StaffAccess,
): Promise<StaffMember> {
  return sendJson('PATCH', `/staff/members/${staffId}/access`, access);
}
