import { getRunProgress, type Procedure, type RunProgress } from '@gaugewalk/domain';

import { useAppSelector, useFocusedSelector, useNow } from '../../shell';
import {
  type RunView,
  selectLatestProcedure,
  selectOpenRun,
  selectRunProcedure,
  selectRunProgress,
  selectSite,
  selectSiteRuns,
  selectUser,
  type TaskResult,
} from '../../state';
import { selectNextNodeId } from '../runs/run-route';
import { getProcedureStatus, type ProcedureStatus } from './procedure-status';

export interface ProcedureDetail {
  /** The open run's version, or the latest one when no run is open or its version is unreadable. */
  procedure: Procedure;
  /** `status.procedure` is the latest version. */
  status: ProcedureStatus;
  run: RunView | undefined;
  progress: RunProgress<TaskResult>;
  nextNodeId: string | undefined;
}

export function useProcedureDetail(procedureId: string): ProcedureDetail | null {
  const latestProcedure = useAppSelector((state) => selectLatestProcedure(state, procedureId));
  const run = useFocusedSelector((state) => selectOpenRun(state, procedureId));
  const runProcedure = useFocusedSelector((state) => run && selectRunProcedure(state, run.id));
  const runProgress = useFocusedSelector((state) => run && selectRunProgress(state, run.id));
  const nextNodeId = useFocusedSelector((state) => run && selectNextNodeId(state, run.id));
  const siteRuns = useFocusedSelector(selectSiteRuns);
  const site = useAppSelector(selectSite);
  const userId = useAppSelector(selectUser).id;
  const now = useNow();
  if (!latestProcedure) return null;

  const procedureRuns = siteRuns.filter((siteRun) => siteRun.procedure_id === procedureId);
  return {
    procedure: runProcedure ?? latestProcedure,
    status: getProcedureStatus(latestProcedure, procedureRuns, { site, userId, now }),
    run,
    progress: runProgress ?? getRunProgress<TaskResult>(latestProcedure, [], new Set()),
    nextNodeId,
  };
}
