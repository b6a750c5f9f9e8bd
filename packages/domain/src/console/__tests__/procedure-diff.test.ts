import { describe, expect, it } from 'vitest';

import { diffDrafts } from '../procedure-diff';
import type { ProcedureDraft } from '../procedure-draft';
import { buildDraft, buildNode, buildTask, PUMP } from './procedure-builders';

const pressure = buildTask('Pressure', { unit: 'psi', max: '50' });
const flow = buildTask('Flow');
const published = buildDraft([pressure, flow]);

function getChanges(content: ProcedureDraft, assets = [PUMP]) {
  return diffDrafts({ content: published, assets: [PUMP] }, { content, assets });
}

describe('diffDrafts', () => {
  it('finds nothing when only the spelling of a limit differs', () => {
    expect(getChanges(buildDraft([{ ...pressure, max: ' 50,0' }, flow]))).toEqual([]);
  });

  it('reports a changed limit with both values', () => {
    expect(getChanges(buildDraft([{ ...pressure, max: '40' }, flow]))).toMatchObject([
      { title: 'Pressure', fields: [{ label: 'Maximum', before: '50', after: '40' }] },
    ]);
  });

  it('reports a removed task, and not the tasks whose index changes', () => {
    expect(getChanges(buildDraft([flow]))).toMatchObject([{ kind: 'removed', title: 'Pressure' }]);
  });

  it('reports an added node once, without its tasks', () => {
    const nodes = [...published.nodes, buildNode([buildTask('Level')], 'Outlet')];

    expect(getChanges({ ...published, nodes })).toMatchObject([{ kind: 'added', title: 'Outlet' }]);
  });

  it('reports a new order', () => {
    expect(getChanges(buildDraft([flow, pressure]))).toMatchObject([
      { fields: [{ label: 'Task order', after: '1. Flow, 2. Pressure' }] },
    ]);
  });

  it('reports an asset whose tag has changed since', () => {
    expect(getChanges(published, [{ ...PUMP, tag_code: 'P-99' }])).toMatchObject([
      { fields: [{ label: 'Asset', after: 'Feed pump (P-99)' }] },
    ]);
  });
});
