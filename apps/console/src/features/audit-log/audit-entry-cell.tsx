import type { AuditedRecordType, AuditEntry } from '@gaugewalk/domain/console/audit-log';
import { mdiArrowRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from '../../components/icon';
import { useSiteTime } from '../../hooks/use-site-time';
import {
  describeAction,
  getRecordName,
  listFieldChanges,
  type FieldChange,
} from './describe-audit-entry';

const RECORD_PATHS: Partial<Record<AuditedRecordType, string>> = {
  asset: '/assets',
  procedure: '/procedures',
  run: '/runs',
};

export function AuditEntryCell({ entry }: { entry: AuditEntry }): ReactNode {
  const { formatDateTime } = useSiteTime();
  const changes = listFieldChanges(entry, formatDateTime);
  const recordName = getRecordName(entry);
  const recordPath = entry.record_name !== null && RECORD_PATHS[entry.record_type];

  return (
    <div className="wrap-anywhere">
      <p>
        {describeAction(entry)}{' '}
        {recordPath ? (
          <Link to={`${recordPath}/${entry.record_id}`} className="link">
            {recordName}
          </Link>
        ) : (
          <span className="font-semibold">{recordName}</span>
        )}
      </p>
      {entry.old_content && entry.new_content ? (
        <ChangeList changes={changes} />
      ) : (
        <p className="text-muted-foreground text-sm">{summarizeFields(changes, recordName)}</p>
      )}
    </div>
  );
}

function summarizeFields(changes: FieldChange[], recordName: string): string {
  return changes
    .map(({ label, before, after }) => ({ label, value: after ?? before ?? '' }))
    .filter(
      ({ label, value }) =>
        !(['Name', 'Code', 'Title'].includes(label) && recordName.includes(value)),
    )
    .map(({ label, value }) => `${label}: ${value}`)
    .join(' · ');
}

function ChangeList({ changes }: { changes: FieldChange[] }): ReactNode {
  return (
    <ul className="text-muted-foreground text-sm/6">
      {changes.map(({ label, before, after }, changeIndex) => (
        <li key={changeIndex}>
          {label}: {before ? <del>{before}</del> : 'none'}
          <Icon path={mdiArrowRight} className="mx-1.5 inline size-4" />
          <span className="sr-only"> changed to </span>
          <ins className="bg-primary-soft text-foreground rounded-md box-decoration-clone px-1.5 py-0.5 no-underline">
            {after || 'none'}
          </ins>
        </li>
      ))}
    </ul>
  );
}
