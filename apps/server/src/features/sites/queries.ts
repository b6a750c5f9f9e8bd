import type { Site } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../database/database';
import { sites } from '../../database/schema';
import { writeAuditEntry } from '../audit/queries';

export type SiteSettings = Pick<Site, 'id' | 'name' | 'time_zone'>;

const siteColumns = { id: sites.id, name: sites.name, time_zone: sites.time_zone };

export async function createSite(
  transaction: Queryable,
  input: Omit<SiteSettings, 'id'> & { id?: string },
): Promise<SiteSettings> {
  const site = getOnlyRow(await transaction.insert(sites).values(input).returning(siteColumns));
  await writeAuditEntry(
    transaction,
    { id: null, site_id: site.id },
    { action: 'created', record_type: 'site', record_id: site.id, new_content: site },
  );
  return site;
}

export async function getSite(database: Queryable, siteId: string): Promise<SiteSettings> {
  return getOnlyRow(await database.select(siteColumns).from(sites).where(eq(sites.id, siteId)));
}

/** Serializes changes to the site's settings and users until `transaction` ends. */
export async function lockSite(transaction: Queryable, siteId: string): Promise<SiteSettings> {
  return getOnlyRow(
    await transaction
      .select(siteColumns)
      .from(sites)
      .where(eq(sites.id, siteId))
      .for('no key update'),
  );
}
