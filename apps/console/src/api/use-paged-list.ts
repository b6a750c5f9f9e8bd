import type { Page } from '@gaugewalk/domain/console/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { appendQuery, requestJson, type QueryParameters } from './client';

export interface PagedListState<Item> {
  /** The items of every page loaded so far. */
  items: Item[];
  query: UseInfiniteQueryResult<unknown>;
}

export function usePagedList<Item>(
  pageSchema: z.ZodType<Page<Item>>,
  path: string,
  filters?: QueryParameters,
  options?: { refetchInterval?: number },
): PagedListState<Item> {
  const query = useInfiniteQuery({
    queryKey: [path, filters, 'pages'],
    queryFn: ({ pageParam }) =>
      requestJson(pageSchema, 'GET', appendQuery(path, { ...filters, cursor: pageParam })),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { items: query.data?.pages.flatMap((page) => page.items) ?? [], query };
}
