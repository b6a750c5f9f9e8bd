import type { AuditEntry } from '@gaugewalk/domain/console/audit-log';
import { describe, expect, it } from 'vitest';

import { describeAction, listFieldChanges } from '../describe-audit-entry';

function buildEntry(overrides: Partial<AuditEntry>): AuditEntry {
  return {
    id: 1,
    created_at: '2026-03-10T08:00:00.000Z',
    display_name: 'Supervisor',
    action: 'updated',
    record_type: 'asset',
    record_id: crypto.randomUUID(),
    record_name: null,
    old_content: null,
    new_content: null,
    ...overrides,
  };
}

function listChanges(
  old_content: AuditEntry['old_content'],
  new_content: AuditEntry['new_content'],
) {
  return listFieldChanges(buildEntry({ old_content, new_content }), () => 'formatted time');
}

describe('describeAction', () => {
  it.each([
    ['replaced', 'work_order', 'Edited request'],
    ['password_reset', 'user', 'Reset the password of user'],
    ['published', 'procedure', 'Published procedure'],
  ] as const)('describes %s %s as "%s"', (action, record_type, expectedText) => {
    expect(describeAction(buildEntry({ action, record_type }))).toBe(expectedText);
  });
});

describe('listFieldChanges', () => {
  it('lists only the fields that differ, with labels for enum values', () => {
    const changes = listChanges(
      { email: 'a@example.com', role: 'operator' },
      { email: 'a@example.com', role: 'supervisor' },
    );

    expect(changes).toEqual([{ label: 'Role', before: 'Operator', after: 'Supervisor' }]);
  });

  it('treats a field that the new content lacks as unchanged', () => {
    expect(listChanges({ title: 'Leak', review_status: 'new' }, { title: 'Leak' })).toEqual([]);
  });

  it('lists added and removed attributes by name', () => {
    const changes = listChanges({ attributes: { Maker: 'A' } }, { attributes: { Model: 'B' } });

    expect(changes).toEqual([
      { label: 'Maker', before: 'A', after: '' },
      { label: 'Model', before: '', after: 'B' },
    ]);
  });

  it('lists the values of a deleted record without its ids', () => {
    const changes = listChanges(
      { task_id: crypto.randomUUID(), value: 'true', recorded_at: '2026-03-10T08:00:00Z' },
      null,
    );

    expect(changes).toEqual([
      { label: 'Value', before: 'Yes', after: null },
      { label: 'Recorded', before: 'formatted time', after: null },
    ]);
  });
});
