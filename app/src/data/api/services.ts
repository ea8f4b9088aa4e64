import type { Service } from '@featherline/contract/services';
import type { StaffProfile } from '@featherline/contract/staffMembers';
import { getItems } from '../apiClient';

export function fetchServices(): Promise<Service[]> {
  return getItems('/services');
}

export function fetchServiceStaff(serviceId: string): Promise<StaffProfile[]> {
  return getItems(`/services/${serviceId}/staff-members`);
}
