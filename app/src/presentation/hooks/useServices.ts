import type { Service } from '@featherline/contract/services';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchServices } from '../../data/api/services';

export function useServices(): UseQueryResult<Service[]> {
  return useQuery({ queryKey: ['services'], queryFn: fetchServices });
}

/** Returns an active service, or undefined while the menu loads. */
export function useService(serviceId: string | undefined): Service | undefined {
  return useServices().data?.find(service => service.id === serviceId);
}
