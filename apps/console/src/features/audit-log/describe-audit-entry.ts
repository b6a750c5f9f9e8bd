import {
  formatDecimal,
  LOG_CATEGORY_LABELS,
  PRIORITY_LABELS,
  REVIEW_STATUS_LABELS,
} from '@gaugewalk/domain';
import type { AuditedRecordType, AuditEntry } from '@gaugewalk/domain/console/audit-log';
import { ROLE_LABELS } from '@gaugewalk/domain/console/users';

import { formatTimeZone } from '../settings/format-time-zone';

type Content = AuditEntry['old_content'];
type FormatTime = (timestamp: string) => string;

/** A side is null if the entry has no content for it, as before a creation. */
export interface FieldChange {
  label: string;
  before: string | null;
  after: string | null;
}

export const RECORD_TYPE_NOUNS: Record<AuditedRecordType, string> = {
  procedure: 'procedure',
  asset: 'asset',
  user: 'user',
  site: 'site',
  run: 'run',
  task_result: 'result',
  note: 'note',
  photo: 'photo',
  work_order: 'request',
  log: 'log',
};

/** Any other action is a past participle that reads well as it is. */
const ACTION_PHRASES: Record<string, string> = {
  created: 'added',
  updated: 'edited',
  replaced: 'edited',
  discarded: 'discarded the draft of',
  password_reset: 'reset the password of',
  password_changed: 'changed the password of',
};

/** The fields that a reader is shown, in order. Ids and revisions are not among them. */
const FIELD_LABELS: Record<string, string> = {
  display_name: 'Name',
  name: 'Name',
  email: 'Email',
  role: 'Role',
  time_zone: 'Time zone',
  tag_code: 'Tag',
  type: 'Type',
  location: 'Location',
  code: 'Code',
  title: 'Title',
  version: 'Version',
  description: 'Description',
  priority: 'Priority',
  category: 'Category',
  text: 'Text',
  value: 'Value',
  skipped: 'Skipped',
  out_of_limit: 'Out of limit',
  photo_count: 'Photos',
  result_count: 'Results',
  recorded_at: 'Recorded',
  completed_at: 'Completed',
  abandoned_at: 'Abandoned',
  abandon_reason: 'Reason',
  review_status: 'Status',
  review_comment: 'Comment',
  acknowledgement_comment: 'Comment',
};

const ENUM_LABELS: Record<string, Record<string, string>> = {
  role: ROLE_LABELS,
  priority: PRIORITY_LABELS,
  category: LOG_CATEGORY_LABELS,
  review_status: REVIEW_STATUS_LABELS,
};

/** Returns `Edited asset`. */
export function describeAction({ action, record_type }: AuditEntry): string {
  const phrase = ACTION_PHRASES[action] ?? action.replaceAll('_', ' ');
  return `${phrase.charAt(0).toUpperCase()}${phrase.slice(1)} ${RECORD_TYPE_NOUNS[record_type]}`;
}

export function getRecordName(entry: AuditEntry): string {
  const content = entry.new_content ?? entry.old_content;
  return entry.record_name ?? String(content?.name ?? content?.title ?? '');
}

/** Lists the fields that differ, or for a creation or deletion the fields that have a value. */
export function listFieldChanges(entry: AuditEntry, formatTime: FormatTime): FieldChange[] {
  const { old_content, new_content } = entry;
  // `new_content` may hold only the submitted fields; the others did not change.
  const fullNewContent = new_content && { ...old_content, ...new_content };
  const oldAttributes = getAttributes(old_content);
  const newAttributes = getAttributes(fullNewContent);
  const attributeNames = new Set([
    ...(oldAttributes?.keys() ?? []),
    ...(newAttributes?.keys() ?? []),
  ]);

  const changes: FieldChange[] = [
    ...Object.entries(FIELD_LABELS).map(([field, label]) => ({
      label,
      before: old_content && formatField(field, old_content[field], formatTime),
      after: fullNewContent && formatField(field, fullNewContent[field], formatTime),
    })),
    ...[...attributeNames].map((name) => ({
      label: name,
      before: oldAttributes && (oldAttributes.get(name) ?? ''),
      after: newAttributes && (newAttributes.get(name) ?? ''),
    })),
  ];
  return changes.filter(({ before, after }) => (before ?? '') !== (after ?? ''));
}

function getAttributes(content: Content): Map<string, string> | null {
  return content && new Map(Object.entries(content.attributes ?? {}));
}

function formatField(field: string, value: unknown, formatTime: FormatTime): string {
  if (value === null || value === undefined) return '';
  const text = String(value);
  if (field.endsWith('_at')) return formatTime(text);
  if (field === 'time_zone') return formatTimeZone(text);
  if (typeof value === 'boolean' || field === 'value') return formatAnswer(text);
  return ENUM_LABELS[field]?.[text] ?? text;
}

function formatAnswer(answer: string): string {
  if (answer === 'true') return 'Yes';
  if (answer === 'false') return 'No';
  return Number.isFinite(Number(answer)) ? formatDecimal(answer) : answer;
}
