import type { FaqEntry, FaqEntryDetails } from '@featherline/contract/faq';
import { useMutation } from '@tanstack/react-query';
import {
  createFaqEntry,
  deleteFaqEntry,
  fetchFaqEntries,
  updateFaqEntry,
} from '../../../data/api/faq';
import type { Mutation } from '../queryTypes';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const FAQ_QUERY_KEY = ['faqEntries'];

export function useFaqEntries(): PagedQuery<FaqEntry> {
  return usePagedQuery({ queryKey: FAQ_QUERY_KEY, fetchPage: fetchFaqEntries });
}

/** Updates the entry with `entryId`, or creates one when it is omitted. */
export function useSaveFaqEntry(
  entryId?: string,
): Mutation<FaqEntryDetails, FaqEntry> {
  return useMutation({
    mutationFn: details =>
      entryId ? updateFaqEntry(entryId, details) : createFaqEntry(details),
    meta: { invalidatedKeys: [FAQ_QUERY_KEY] },
  });
}

export function useDeleteFaqEntry(): Mutation<string> {
  return useMutation({
    mutationFn: deleteFaqEntry,
    meta: { invalidatedKeys: [FAQ_QUERY_KEY] },
  });
}
