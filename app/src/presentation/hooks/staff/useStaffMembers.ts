import type {
  CreateStaffMemberRequest,
  StaffAccess,
  StaffMember,
} from '@featherline/contract/staffMembers';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createStaffMember,
  fetchStaffMembers,
  updateStaffAccess,
} from '../../../data/api/staff/members';
import type { Mutation } from '../queryTypes';

const staffMembersOptions = queryOptions({
  queryKey: ['staff', 'members'],
  queryFn: fetchStaffMembers,
});

export function useStaffMembers(): UseQueryResult<StaffMember[]> {
  return useQuery(staffMembersOptions);
}

/** Empty while the team loads. */
export function useActiveStaffMembers(): StaffMember[] {
  return (
    useStaffMembers().data?.filter(staffMember => staffMember.active) ?? []
  );
}

export function useStaffMember(
  staffId: string,
): UseQueryResult<StaffMember | undefined> {
  return useQuery({
    ...staffMembersOptions,
    select: staffMembers => staffMembers.find(({ id }) => id === staffId),
  });
}

export function useCreateStaffMember(): Mutation<
  CreateStaffMemberRequest,
  StaffMember
> {
  return useMutation({ mutationFn: createStaffMember });
}

export function useUpdateStaffAccess(
  staffId: string,
): Mutation<StaffAccess, StaffMember> {
  return useMutation({
    mutationFn: access => updateStaffAccess(staffId, access),
  });
}
