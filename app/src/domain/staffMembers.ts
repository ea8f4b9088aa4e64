import type { StaffMember } from '@featherline/contract/staffMembers';

export function describeRole({ active, isAdmin }: StaffMember): string {
  if (!active) {
    return 'Inactive';
  }
  return isAdmin ? 'Admin' : 'Artist';
}
