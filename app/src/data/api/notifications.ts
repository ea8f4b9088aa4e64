import type { PushPayload } from '@featherline/contract/notifications';
import { getItems, sendJson } from '../apiClient';

export function registerDevice(): Promise<void> {
  return sendJson('POST', '/devices');
}

export function fetchPushes(): Promise<PushPayload[]> {
  return getItems('/notifications');
}

export function acknowledgePushes(ids: string[]): Promise<void> {
  return sendJson('POST', '/notifications/acknowledge', { ids });
}
