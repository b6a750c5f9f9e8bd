import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { AbandonRunSheet } from '../runs/components/abandon-run-sheet';
import { ProcedureView } from './components/procedure-view';
import { UnreadableRunView } from './components/unreadable-run-view';
import { useProcedureDetail } from './use-procedure-detail';

export function ProcedureDetailScreen(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>();
  const detail = useProcedureDetail(procedureId);
  const [runIdToAbandon, setRunIdToAbandon] = useState<string | null>(null);
  if (!detail) return <NotFoundScreen subject="procedure" />;

  const { procedure, run } = detail;
  return (
    <>
      {run && run.procedure_version !== procedure.version ? (
        <UnreadableRunView
          procedure={procedure}
          run={run}
          onAbandon={() => setRunIdToAbandon(run.id)}
        />
      ) : (
        <ProcedureView detail={detail} onAbandon={setRunIdToAbandon} />
      )}
      {runIdToAbandon !== null && (
        <AbandonRunSheet runId={runIdToAbandon} onClose={() => setRunIdToAbandon(null)} />
      )}
    </>
  );
}
