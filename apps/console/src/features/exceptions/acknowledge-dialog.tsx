import { formatCount, joinDetails } from '@gaugewalk/domain';
import type { AcknowledgementInput, ExceptionDetail } from '@gaugewalk/domain/console/exceptions';
import { useState, type ReactNode } from 'react';

import { sendRequest } from '../../api/client';
import { CheckboxField } from '../../components/fields';
import { CellText } from '../../components/table';
import { useToast } from '../../components/toast';
import { CommentDialog } from '../review/comment-dialog';
import { isOpenException } from '../review/open-exception';
import { ResultValue } from '../review/result-value';
import { ExceptionStatus } from './exception-status';

interface AcknowledgeDialogProps {
  exception: ExceptionDetail;
  onAcknowledged: (resultIds: string[]) => void;
  onClose: () => void;
}

function getVersion(exception: ExceptionDetail): string {
  return JSON.stringify([exception.revision, isOpenException(exception), exception.other_skips]);
}

export function AcknowledgeDialog({
  exception,
  onAcknowledged,
  onClose,
}: AcknowledgeDialogProps): ReactNode {
  const showToast = useToast();
  const [includesOtherSkips, setIncludesOtherSkips] = useState(false);

  async function submitAcknowledgement(displayed: ExceptionDetail, comment: string): Promise<void> {
    const results = [displayed, ...(includesOtherSkips ? displayed.other_skips : [])].map(
      ({ id, revision }) => ({ id, revision }),
    );
    const input: AcknowledgementInput = { results, comment };
    await sendRequest('POST', '/acknowledgements', input);
    showToast(results.length === 1 ? 'Acknowledged' : `${results.length} tasks acknowledged`);
    onAcknowledged(results.map(({ id }) => id));
  }

  return (
    <CommentDialog
      title="Acknowledge"
      submitLabel="Acknowledge"
      hint="Optional. Say what was done about it. It is kept with the run."
      item={exception}
      getVersion={getVersion}
      onSubmit={submitAcknowledgement}
      onClose={onClose}
    >
      {(displayed) => (
        <>
          <div className="flex items-center justify-between gap-4">
            <CellText
              title={displayed.task.prompt}
              detail={joinDetails(displayed.asset.name, displayed.display_name)}
            />
            <ResultValue task={displayed.task} result={displayed} className="text-right text-lg" />
          </div>
          <ExceptionStatus exception={displayed} />
          {displayed.other_skips.length > 0 && (
            <CheckboxField
              label={`Include the ${formatCount(displayed.other_skips.length, 'other task')} skipped at ${displayed.node.title}`}
              hint={joinDetails(...displayed.other_skips.map((skip) => skip.prompt))}
              checked={includesOtherSkips}
              onChange={({ target }) => setIncludesOtherSkips(target.checked)}
            />
          )}
        </>
      )}
    </CommentDialog>
  );
}
