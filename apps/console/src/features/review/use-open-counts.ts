import { openCountsSchema, type OpenCounts } from '@gaugewalk/domain/console/rounds';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '../../api/use-api-query';
import { AUTO_REFRESH } from './refresh';

export function useOpenCounts(): UseQueryResult<OpenCounts> {
  return useApiQuery(openCountsSchema, '/open-counts', undefined, AUTO_REFRESH);
}
