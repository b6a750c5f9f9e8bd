import { indexById } from '@gaugewalk/domain';
import type { DraftNode } from '@gaugewalk/domain/console/procedure-draft';
import { createNode } from '@gaugewalk/domain/console/procedure-edits';
import { validateDraft } from '@gaugewalk/domain/console/procedure-validation';
import type { ProcedureState } from '@gaugewalk/domain/console/procedures';
import { useCallback, useState, type ReactNode } from 'react';

import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { ConflictDialog } from './conflict-dialog';
import { DetailsForm } from './details-form';
import { DiscardDialog } from './discard-dialog';
import { IssuesDialog } from './issues-dialog';
import { createId } from './list-edits';
import { NodeForm } from './node-form';
import { Outline } from './outline';
import { PublishDialog } from './publish-dialog';
import { SaveErrorBanner } from './save-error-banner';
import { SaveStatus } from './save-status';
import { getFieldErrors, isIssueVisible, type Selection } from './selection';
import { TaskList } from './task-list';
import { UnsavedChangesGuard } from './unsaved-changes-guard';
import { useDraft } from './use-draft';

export function Editor({ initialState }: { initialState: ProcedureState }): ReactNode {
  const draft = useDraft(initialState);
  const { content, setContent, published, conflict } = draft;
  const [selection, setSelection] = useState<Selection>({ nodeId: content.nodes[0]?.id });
  const [openDialog, setOpenDialog] = useState<'publish' | 'discard' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const assetsById = indexById(draft.assets);
  const issues = validateDraft(content, { assetsById, isCodeTaken: draft.isCodeTaken });
  const visibleIssues = issues.filter((issue) => isIssueVisible(issue, selection));
  const node = content.nodes.find(({ id }) => id === selection.nodeId);

  const editNodes = useCallback(
    (edit: (nodes: DraftNode[]) => DraftNode[]) =>
      setContent((current) => ({ ...current, nodes: edit(current.nodes) })),
    [setContent],
  );

  function addNode(): void {
    const newNode = createNode(createId());
    editNodes((nodes) => [...nodes, newNode]);
    setSelection({ nodeId: newNode.id, isNew: true });
  }

  function startPublishing(): void {
    setSelection({ ...selection, isNew: false });
    setOpenDialog('publish');
  }

  return (
    <Page
      title={content.title.trim() || 'Untitled'}
      subtitle={`${content.code} · publishes as version ${(published?.version ?? 0) + 1}`}
      parent={
        published
          ? { to: `/procedures/${draft.id}`, label: 'Current version' }
          : { to: '/procedures', label: 'Procedures' }
      }
      badge={draft.hasDraft && <Badge tone="warning">Draft</Badge>}
      actions={
        <>
          <SaveStatus draft={draft} />
          {draft.hasDraft && (
            <Button disabled={conflict !== null} onClick={() => setOpenDialog('discard')}>
              Discard draft
            </Button>
          )}
          <Button variant="primary" disabled={conflict !== null} onClick={startPublishing}>
            Publish
          </Button>
        </>
      }
    >
      <SaveErrorBanner draft={draft} />
      {conflict && <ConflictDialog conflict={conflict} />}
      <div className="grid gap-4 md:h-[calc(100dvh-9.25rem)] md:min-h-120 md:grid-rows-1 md:grid-cols-[15rem_minmax(0,1fr)] xl:grid-cols-[18rem_minmax(0,1fr)]">
        <Outline
          content={content}
          assetsById={assetsById}
          issues={visibleIssues}
          selectedNodeId={node?.id}
          onSelect={setSelection}
          onAddNode={addNode}
          editNodes={editNodes}
        />
        <div key={node?.id} className="relative min-w-0 space-y-4 rounded-2xl md:overflow-y-auto">
          {node === undefined ? (
            <DetailsForm
              content={content}
              errors={getFieldErrors(issues, {})}
              onChange={(changes) => setContent((current) => ({ ...current, ...changes }))}
            />
          ) : (
            <>
              <NodeForm
                node={node}
                nodes={content.nodes}
                asset={assetsById.get(node.asset_id ?? '')}
                errors={getFieldErrors(visibleIssues, { nodeId: node.id })}
                editNodes={editNodes}
                onSelect={setSelection}
                onAssetSelected={(asset) => draft.addAssets([asset])}
              />
              <TaskList
                node={node}
                issues={visibleIssues.filter((issue) => issue.nodeId === node.id)}
                openTaskId={selection.taskId}
                editNodes={editNodes}
                onSelect={setSelection}
              />
            </>
          )}
        </div>
      </div>

      {!conflict && openDialog === 'discard' && (
        <DiscardDialog draft={draft} onClose={closeDialog} />
      )}
      {!conflict && openDialog === 'publish' && issues.length === 0 && (
        <PublishDialog draft={draft} editNodes={editNodes} onClose={closeDialog} />
      )}
      {!conflict && openDialog === 'publish' && issues.length > 0 && (
        <IssuesDialog
          nodes={content.nodes}
          issues={issues}
          onSelect={setSelection}
          onClose={closeDialog}
        />
      )}
      <UnsavedChangesGuard draft={draft} />
    </Page>
  );
}
