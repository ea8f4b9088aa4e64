import type {
  CreateServiceRequest,
  Service,
  ServiceRemoval,
} from '@featherline/contract/services';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchAllServices,
  removeService,
  saveService,
} from '../../../data/api/staff/services';
import type { Mutation } from '../queryTypes';

/** Includes inactive services. */
export function useAllServices(): UseQueryResult<Service[]> {
  return useQuery({
    queryKey: ['staff', 'services'],
    queryFn: fetchAllServices,
  });
}

/** Creates a service, or edits the one with `serviceId`. */
export function useSaveService(
  serviceId?: string,
): Mutation<CreateServiceRequest, Service> {
  return useMutation({
    mutationFn: details => saveService(details, serviceId),
  });
}

export function useRemoveService(): Mutation<string, ServiceRemoval> {
  return useMutation({ mutationFn: removeService });
}
