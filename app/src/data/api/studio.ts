import type { Studio } from '@featherline/contract/studio';
import { getJson } from '../apiClient';

export function fetchStudio(): Promise<Studio> {
  return getJson('/studio');
}

export function fetchHealth(): Promise<{ status: 'ok' }> {
  return getJson('/health');
}
