import type { LinkedNode } from '@gaugewalk/domain/console/assets';

/** Returns `PR-101 and PR-204`. */
export function formatProcedureCodes(nodes: readonly LinkedNode[]): string {
  return new Intl.ListFormat('en-GB').format(new Set(nodes.map((node) => node.procedure_code)));
}
