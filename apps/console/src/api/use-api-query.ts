import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { appendQuery, requestJson, type QueryParameters } from './client';

export function useApiQuery<Data>(
  responseSchema: z.ZodType<Data>,
  path: string,
  query?: QueryParameters,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [path, query],
    queryFn: () => requestJson(responseSchema, 'GET', appendQuery(path, query)),
    ...options,
  });
}
