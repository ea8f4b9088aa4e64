import type { Perk, PerkDetails } from '@featherline/contract/rewards';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deletePerk,
  fetchPerks,
  savePerk,
} from '../../../data/api/staff/perks';
import type { Mutation } from '../queryTypes';

export function usePerks(): UseQueryResult<Perk[]> {
  return useQuery({ queryKey: ['staff', 'perks'], queryFn: fetchPerks });
}

/** Creates a perk, or edits the one with `perkId`. */
export function useSavePerk(perkId?: string): Mutation<PerkDetails, Perk> {
  return useMutation({ mutationFn: details => savePerk(details, perkId) });
}

export function useDeletePerk(): Mutation<string> {
  return useMutation({ mutationFn: deletePerk });
}
