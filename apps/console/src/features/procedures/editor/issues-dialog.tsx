import { formatCount } from '@gaugewalk/domain';
import type { DraftNode } from '@gaugewalk/domain/console/procedure-draft';
import type { DraftIssue } from '@gaugewalk/domain/console/procedure-validation';
import { mdiAlertCircleOutline, mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';

import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Icon } from '../../../components/icon';
import type { Selection } from './selection';

const MAX_LISTED_ISSUE_COUNT = 50;

interface IssuesDialogProps {
  nodes: readonly DraftNode[];
  issues: readonly DraftIssue[];
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

export function IssuesDialog({ nodes, issues, onSelect, onClose }: IssuesDialogProps): ReactNode {
  function openIssue({ nodeId, taskId }: DraftIssue): void {
    onSelect({ nodeId, taskId });
    onClose();
  }

  return (
    <Dialog
      title={`Correct ${formatCount(issues.length, 'problem')} first`}
      description="Your draft is kept as it is. Choose a problem to go to it."
      footer={<Button onClick={onClose}>Back to the draft</Button>}
      onClose={onClose}
    >
      <ul className="-mx-2">
        {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map((issue) => (
          <li key={`${issue.nodeId} ${issue.taskId} ${issue.field}`}>
            <button
              type="button"
              onClick={() => openIssue(issue)}
              className="hover:bg-muted flex w-full items-center gap-3 rounded-xl p-2 text-left -outline-offset-2"
            >
              <Icon path={mdiAlertCircleOutline} className="text-danger" />
              <span className="min-w-0 flex-1 wrap-anywhere">
                <span className="block font-semibold">{issue.message}</span>
                <span className="text-muted-foreground text-sm">
                  {describeLocation(issue, nodes)}
                </span>
              </span>
              <Icon path={mdiChevronRight} className="text-muted-foreground" />
            </button>
          </li>
        ))}
      </ul>
    </Dialog>
  );
}

function describeLocation(
  { nodeId, taskId, field }: DraftIssue,
  nodes: readonly DraftNode[],
): string {
  const node = nodes.find(({ id }) => id === nodeId);
  if (node === undefined) return field === 'nodes' ? 'Nodes' : 'Details and schedule';
  const nodeName = node.title || `Node ${nodes.indexOf(node) + 1}`;
  const task = node.tasks.find(({ id }) => id === taskId);
  if (task === undefined) return nodeName;
  return `${nodeName} · ${task.prompt || `Task ${node.tasks.indexOf(task) + 1}`}`;
}
