import type { Page } from '@featherline/contract/common';
import type { FaqEntry, FaqEntryDetails } from '@featherline/contract/faq';
import { getJson, sendJson } from '../apiClient';

export function fetchFaqEntries(cursor?: string): Promise<Page<FaqEntry>> {
  return getJson('/staff/faq', { cursor });
}

export function createFaqEntry(details: FaqEntryDetails): Promise<FaqEntry> {
  return sendJson('POST', '/staff/faq', details);
}

export function updateFaqEntry(
  entryId: string,
  details: FaqEntryDetails,
): Promise<FaqEntry> {
  return sendJson('PATCH', `/staff/faq/${entryId}`, details);
}

export function deleteFaqEntry(entryId: string): Promise<void> {
  return sendJson('DELETE', `/staff/faq/${entryId}`);
}
