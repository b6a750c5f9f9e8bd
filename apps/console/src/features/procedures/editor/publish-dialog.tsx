import { formatCount } from '@gaugewalk/domain';
import { convertToDraftWithAssets, diffDrafts } from '@gaugewalk/domain/console/procedure-diff';
import { EMPTY_DRAFT, type DraftNode } from '@gaugewalk/domain/console/procedure-draft';
import { replaceTaskIds } from '@gaugewalk/domain/console/procedure-edits';
import {
  findHistoryWarnings,
  type HistoryWarning,
} from '@gaugewalk/domain/console/procedure-history';
import { publishedVersionSchema } from '@gaugewalk/domain/console/procedures';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { hasErrorCode, requestJson } from '../../../api/client';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { useToast } from '../../../components/toast';
import { ChangeList } from '../components/change-list';
import { createId, type EditList } from './list-edits';
import type { Draft } from './use-draft';

interface PublishDialogProps {
  draft: Draft;
  editNodes: EditList<DraftNode>;
  onClose: () => void;
}

export function PublishDialog({ draft, editNodes, onClose }: PublishDialogProps): ReactNode {
  const { id, revision, published } = draft;
  const navigate = useNavigate();
  const showToast = useToast();
  const publishMutation = useMutation({
    mutationFn: () =>
      requestJson(publishedVersionSchema, 'POST', `/procedures/${id}/versions`, { revision }),
    onSuccess: ({ version }) => {
      showToast(`Version ${version} is published`);
      return navigate(`/procedures/${id}`);
    },
    onError: (error) =>
      (hasErrorCode(error, 'draft_conflict') || hasErrorCode(error, 'invalid_draft')) &&
      draft.refresh(),
  });

  const before = published
    ? convertToDraftWithAssets(published)
    : { content: EMPTY_DRAFT, assets: [] };
  const changes = diffDrafts(before, draft).map((change) =>
    published ? change : { ...change, kind: 'added' as const },
  );
  const warnings = findHistoryWarnings(before.content, draft.content);
  const version = (published?.version ?? 0) + 1;

  function startNewHistories(): void {
    const newIdsById = new Map(warnings.map((warning) => [warning.taskId, createId()]));
    const getNewId = (taskId: string): string => newIdsById.get(taskId) ?? taskId;
    editNodes((nodes) =>
      nodes.map((node) => ({ ...node, tasks: replaceTaskIds(node.tasks, getNewId) })),
    );
  }

  if (changes.length === 0) {
    return (
      <Dialog
        title="Nothing to publish"
        description={`This is the same as version ${published?.version}.`}
        footer={<Button onClick={onClose}>Back to the draft</Button>}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      size="large"
      error={publishMutation.error ?? draft.saveError}
      title={`Publish version ${version}?`}
      description="Phones get it at their next sync, and runs in progress keep their version. A published version cannot be changed."
      onClose={onClose}
      footer={
        <>
          <Button onClick={onClose}>Keep editing</Button>
          <Button
            variant="primary"
            isPending={publishMutation.isPending || draft.hasUnsavedChanges}
            onClick={() => publishMutation.mutate()}
          >
            Publish version {version}
          </Button>
        </>
      }
    >
      {published?.retired && <Banner>This procedure is retired. Publishing restores it.</Banner>}
      {warnings.length > 0 && (
        <HistoryWarnings warnings={warnings} onStartNewHistories={startNewHistories} />
      )}
      <section tabIndex={0} aria-label="Changes" className="rounded-xl border p-4">
        <h3 className="font-display mb-3 font-semibold">{formatCount(changes.length, 'change')}</h3>
        <ChangeList changes={changes} />
      </section>
    </Dialog>
  );
}

interface HistoryWarningsProps {
  warnings: HistoryWarning[];
  onStartNewHistories: () => void;
}

function HistoryWarnings({ warnings, onStartNewHistories }: HistoryWarningsProps): ReactNode {
  return (
    <Banner
      tone="warning"
      title="Old and new results would share one history"
      action={
        <Button size="small" variant="primary" onClick={onStartNewHistories}>
          Start a new history
        </Button>
      }
    >
      <ul>
        {warnings.map((warning) => (
          <li key={warning.taskId}>{warning.message}</li>
        ))}
      </ul>
      <p className="mt-1">
        Start a new history if the results no longer compare. Old results stay with their runs.
      </p>
    </Banner>
  );
}
