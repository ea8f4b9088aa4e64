import type {
  FamilyMember,
  FamilyMemberDetails,
} from '@featherline/contract/familyMembers';
import { getItems, sendJson } from '../apiClient';

export function fetchFamilyMembers(): Promise<FamilyMember[]> {
  return getItems('/family-members');
}

export function saveFamilyMember(
  details: FamilyMemberDetails,
  familyMemberId?: string,
): Promise<FamilyMember> {
  return familyMemberId
    ? sendJson('PATCH', `/family-members/${familyMemberId}`, details)
    : sendJson('POST', '/family-members', details);
}

export function removeFamilyMember(familyMemberId: string): Promise<void> {
  return sendJson('DELETE', `/family-members/${familyMemberId}`);
}
