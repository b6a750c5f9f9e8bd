import type { User } from '@gaugewalk/domain';
import type { SiteUpdate } from '@gaugewalk/domain/console/settings';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { sites } from '../../database/schema';
import { writeAuditEntry } from '../audit/queries';
import { lockSite } from '../sites/queries';

export async function updateSite(
  transaction: Queryable,
  actor: User,
  changes: SiteUpdate,
): Promise<void> {
  const site = await lockSite(transaction, actor.site_id);
  await transaction.update(sites).set(changes).where(eq(sites.id, site.id));
  await writeAuditEntry(transaction, actor, {
    action: 'updated',
    record_type: 'site',
    record_id: site.id,
    old_content: site,
    new_content: { ...site, ...changes },
  });
}
