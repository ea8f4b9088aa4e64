import type {
  CurrentSuggestion,
  Suggestion,
} from '@featherline/contract/suggestions';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { dismissSuggestion, fetchSuggestion } from '../../data/api/suggestions';
import { offlineQueryOptions } from '../../data/queryCache';
import type { Mutation } from './queryTypes';

export function useSuggestion(): UseQueryResult<CurrentSuggestion> {
  return useQuery({
    ...offlineQueryOptions,
    queryKey: ['suggestion'],
    queryFn: fetchSuggestion,
  });
}

export function useDismissSuggestion(): Mutation<Suggestion> {
  return useMutation({ mutationFn: dismissSuggestion });
}
