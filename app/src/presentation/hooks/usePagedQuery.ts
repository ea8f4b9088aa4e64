import type { Page } from '@featherline/contract/common';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor?: string) => Promise<Page<Item>>;
  gcTime?: number;
  meta?: QueryMeta;
  /** Shows the previous key's items until the new ones arrive. */
  keepsPreviousItems?: boolean;
}

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>, unknown>,
): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** An infinite query over a paged list, whose data is the items of every loaded page. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: lastPage => lastPage.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    select: flattenPages<Item>,
  });
}
