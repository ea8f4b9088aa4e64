import type {
  CreateServiceRequest,
  Service,
  ServiceRemoval,
} from '@featherline/contract/services';
import { getItems, sendJson } from '../../apiClient';

export function fetchAllServices(): Promise<Service[]> {
  return getItems('/staff/services');
}

export function saveService(
  details: CreateServiceRequest,
  serviceId?: string,
): Promise<Service> {
  return serviceId
    ? sendJson('PATCH', `/staff/services/${serviceId}`, details)
    : sendJson('POST', '/staff/services', details);
}

export function removeService(serviceId: string): Promise<ServiceRemoval> {
  return sendJson('DELETE', `/staff/services/${serviceId}`);
}
