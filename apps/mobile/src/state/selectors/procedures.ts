import { normalizeTagCode, type Asset, type Procedure } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import { isRunOpen } from '../records';
import type { RootState } from '../reducer';

const collator = new Intl.Collator('en', { numeric: true });

const selectLatestProceduresById = createSelector(
  [(state: RootState) => state.procedures],
  (procedures) => {
    const latestById = new Map<string, Procedure>();
    for (const procedure of Object.values(procedures)) {
      const latestVersion = latestById.get(procedure.id)?.version ?? 0;
      if (procedure.version > latestVersion) latestById.set(procedure.id, procedure);
    }
    return latestById;
  },
);

export const selectOpenRunsByProcedureId = createSelector(
  [(state: RootState) => state.runs],
  (runs) =>
    new Map(
      Object.values(runs)
        .filter(isRunOpen)
        .map((run) => [run.procedure_id, run]),
    ),
);

const selectSortedProcedures = createSelector([selectLatestProceduresById], (proceduresById) =>
  [...proceduresById.values()].sort((first, second) => collator.compare(first.code, second.code)),
);

// A string, so that the list keeps its identity while a run only records results.
const selectOpenProcedureIds = createSelector([selectOpenRunsByProcedureId], (openRuns) =>
  [...openRuns.keys()].join(),
);

/** Sorted by code. A retired procedure is listed only while it has an open run. */
export const selectLatestProcedures = createSelector(
  [selectSortedProcedures, selectOpenProcedureIds],
  (procedures, openProcedureIds) =>
    procedures.filter(({ id, retired }) => !retired || openProcedureIds.includes(id)),
);

export function selectLatestProcedure(state: RootState, id: string): Procedure | undefined {
  return selectLatestProceduresById(state).get(id);
}

/** The downloaded assets, and those that so far are known only from a procedure. */
const selectAssetsById = createSelector(
  [(state: RootState) => state.procedures, (state: RootState) => state.assets],
  (procedures, assets) => {
    const procedureAssets = Object.values(procedures).flatMap((procedure) => procedure.assets);
    return new Map(
      [...procedureAssets, ...Object.values(assets)].map((asset) => [asset.id, asset]),
    );
  },
);

export const selectAssets = createSelector([selectAssetsById], (assetsById) =>
  [...assetsById.values()]
    .filter((asset) => !asset.retired)
    .sort((first, second) => collator.compare(first.name, second.name)),
);

export function selectAsset(state: RootState, id: string): Asset | undefined {
  return selectAssetsById(state).get(id);
}

const selectAssetsByTag = createSelector(
  [selectAssets],
  (assets) => new Map(assets.map((asset) => [normalizeTagCode(asset.tag_code), asset])),
);

export function selectAssetByTag(state: RootState, code: string): Asset | undefined {
  return selectAssetsByTag(state).get(normalizeTagCode(code));
}
