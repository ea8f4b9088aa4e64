import type { Studio } from '@featherline/contract/studio';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import { fetchStudio } from '../../data/api/studio';
import { offlineQueryOptions } from '../../data/queryCache';
import { useRequiredContext } from './useRequiredContext';

export const StudioContext = createContext<Studio | null>(null);

export function useStudioQuery(): UseQueryResult<Studio> {
  return useQuery({
    ...offlineQueryOptions,
    queryKey: ['studio'],
    queryFn: fetchStudio,
  });
}

/** Returns the studio on any screen behind sign-in. */
export function useStudio(): Studio {
  return useRequiredContext(StudioContext, 'StudioContext');
}
