import { overviewSchema, type Overview } from '@gaugewalk/domain/console/rounds';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '../../api/use-api-query';
import { AUTO_REFRESH } from '../review/refresh';

export function useOverview(period: string): UseQueryResult<Overview> {
  const options = { ...AUTO_REFRESH, placeholderData: keepPreviousData };
  return useApiQuery(overviewSchema, '/overview', { period }, options);
}
