import type { User } from '@gaugewalk/domain';
import type { SiteInput } from '@gaugewalk/domain/console/settings';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { sites } from '../../database/schema';
import { writeAuditEntry } from '../audit/queries';
import { getSite } from '../sites/queries';

export async function updateSite(
  transaction: Queryable,
  actor: User,
  input: SiteInput,
): Promise<void> {
  const site = await getSite(transaction, actor.site_id);
  await transaction.update(sites).set(input).where(eq(sites.id, site.id));
  await writeAuditEntry(transaction, actor, {
    action: 'updated',
    record_type: 'site',
    record_id: site.id,
    old_content: site,
    new_content: { ...site, ...input },
  });
}
