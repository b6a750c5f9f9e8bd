import type { AuditedRecordType, AuditEntry } from '@gaugewalk/domain/console/audit-log';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { FieldChangeLine } from '../../components/field-change-line';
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
        changes.map(({ label, before, after }, changeIndex) => (
          <FieldChangeLine
            key={changeIndex}
            label={label}
            before={before ?? ''}
            after={after ?? ''}
          />
        ))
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
