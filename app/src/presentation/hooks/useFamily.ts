import type {
  FamilyMember,
  FamilyMemberDetails,
} from '@featherline/contract/familyMembers';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchFamilyMembers,
  removeFamilyMember,
  saveFamilyMember,
} from '../../data/api/family';
import { offlineQueryOptions } from '../../data/queryCache';
import type { Mutation } from './queryTypes';

export function useFamilyMembers(): UseQueryResult<FamilyMember[]> {
  return useQuery({
    ...offlineQueryOptions,
    queryKey: ['familyMembers'],
    queryFn: fetchFamilyMembers,
  });
}

/** Adds a family member, or edits the one with `familyMemberId`. */
export function useSaveFamilyMember(
  familyMemberId?: string,
): Mutation<FamilyMemberDetails, FamilyMember> {
  return useMutation({
    mutationFn: details => saveFamilyMember(details, familyMemberId),
  });
}

export function useRemoveFamilyMember(): Mutation<string> {
  return useMutation({ mutationFn: removeFamilyMember });
}
