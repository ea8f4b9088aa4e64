import type { StaffMember } from '@featherline/contract/staffMembers';
import { Badge } from '../../common/Badge';

export function RoleBadge({
  staffMember,
}: {
  staffMember: StaffMember;
}): React.ReactNode {
  return staffMember.active ? (
    staffMember.isAdmin && <Badge label="Admin" />
  ) : (
    <Badge label="Inactive" tone="neutral" />
  );
}
