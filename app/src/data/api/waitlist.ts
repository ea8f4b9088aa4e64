import type {
  JoinWaitlistRequest,
  WaitlistEntry,
} from '@featherline/contract/waitlist';
import { getItems, sendJson } from '../apiClient';

export function fetchWaitlist(): Promise<WaitlistEntry[]> {
  return getItems('/waitlist');
}

export function joinWaitlist(
  request: JoinWaitlistRequest,
): Promise<WaitlistEntry> {
  return sendJson('POST', '/waitlist', request);
}

export function leaveWaitlist(entryId: string): Promise<void> {
  return sendJson('DELETE', `/waitlist/${entryId}`);
}
