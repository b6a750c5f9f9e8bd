import type { Procedure, ProcedureNode } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  getProcedureKey,
  type RootState,
  type Run,
  selectLatestProcedures,
  selectOpenRunsByProcedureId,
} from '../../state';

export interface LinkedNode {
  procedure: Procedure;
  node: ProcedureNode;
  openRun: Run | undefined;
}

/** The asset's nodes in every procedure, those of open runs first and in the run's version. */
export const selectLinkedNodes = createSelector(
  [
    selectLatestProcedures,
    selectOpenRunsByProcedureId,
    (state: RootState) => state.procedures,
    (_state: RootState, assetId: string) => assetId,
  ],
  (latestProcedures, openRuns, versions, assetId): LinkedNode[] =>
    latestProcedures
      .flatMap((latestProcedure) => {
        const openRun = openRuns.get(latestProcedure.id);
        const version = openRun?.procedure_version ?? latestProcedure.version;
        const procedure = versions[getProcedureKey(latestProcedure.id, version)] ?? latestProcedure;
        return procedure.nodes
          .filter((node) => node.asset_id === assetId)
          .map((node) => ({ procedure, node, openRun }));
      })
      .sort((left, right) => Number(Boolean(right.openRun)) - Number(Boolean(left.openRun))),
);
