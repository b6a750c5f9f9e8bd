import type { DraftField, DraftIssue } from '@gaugewalk/domain/console/procedure-validation';

/** What the editor has open. Without `nodeId`, the procedure's details. */
export interface Selection {
  nodeId?: string;
  taskId?: string;
  /** Whether the selected item was just added, so that its empty fields are not errors yet. */
  isNew?: boolean;
}

export type FieldErrors = Partial<Record<DraftField, string>>;

const INITIALLY_EMPTY_FIELDS: DraftField[] = ['asset_id', 'title', 'tasks', 'prompt', 'choices'];

export function isIssueVisible(issue: DraftIssue, selection: Selection): boolean {
  const isInNewItem = selection.isNew && isIssueOf(issue, selection);
  return !(isInNewItem && INITIALLY_EMPTY_FIELDS.includes(issue.field));
}

export function getFieldErrors(issues: readonly DraftIssue[], item: Selection): FieldErrors {
  const ownIssues = issues.filter((issue) => isIssueOf(issue, item));
  return Object.fromEntries(ownIssues.map((issue) => [issue.field, issue.message]));
}

function isIssueOf(issue: DraftIssue, { nodeId, taskId }: Selection): boolean {
  return issue.nodeId === nodeId && issue.taskId === taskId;
}
