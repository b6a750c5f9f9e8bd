import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import { useAppSelector, useFocusedSelector, useNow } from '../../shell';
import { selectLatestProcedures, selectSite, selectSiteRuns, selectUser } from '../../state';
import { buildSearchIndex, type SearchMatch, searchProcedures } from './procedure-search';
import {
  listProcedureStatuses,
  matchesFilter,
  type ProcedureFilter,
  type ProcedureStatus,
} from './procedure-status';

const selectSearchIndex = createSelector([selectLatestProcedures], buildSearchIndex);

interface ProcedureList {
  matches: SearchMatch<ProcedureStatus>[];
  hasProcedures: boolean;
  query: string;
  setQuery(query: string): void;
  filter: ProcedureFilter;
  setFilter(filter: ProcedureFilter): void;
}

export function useProcedures(): ProcedureList {
  const procedures = useAppSelector(selectLatestProcedures);
  const searchIndex = useAppSelector(selectSearchIndex);
  const siteRuns = useFocusedSelector(selectSiteRuns);
  const site = useAppSelector(selectSite);
  const userId = useAppSelector(selectUser).id;
  const now = useNow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProcedureFilter>('all');

  const statuses = useMemo(
    () => listProcedureStatuses(procedures, siteRuns, { site, userId, now }),
    [procedures, siteRuns, site, userId, now],
  );
  const filteredStatuses = useMemo(
    () => statuses.filter((status) => matchesFilter(status, filter)),
    [statuses, filter],
  );
  const matches = searchProcedures(searchIndex, filteredStatuses, query);

  return { matches, hasProcedures: procedures.length > 0, query, setQuery, filter, setFilter };
}
