import { roleSchema, type User } from '@gaugewalk/domain';
import { acquireLock } from '@gaugewalk/server/database/advisory-lock';
import { runTransaction, type Database, type Queryable } from '@gaugewalk/server/database/database';
import { sites } from '@gaugewalk/server/database/schema/index';
import { createSite, type SiteSettings } from '@gaugewalk/server/features/sites/queries';
import { getUtcOffsetPeriods } from '@gaugewalk/server/features/sites/utc-offsets';
import { createUser } from '@gaugewalk/server/features/users/queries';
import { eq, sql } from 'drizzle-orm';

import accounts from '../accounts.json' with { type: 'json' };
import { createDemoId } from './demo-id';
import { DAY_MS, HISTORY_DAYS } from './history/context';
import { insertHistory } from './history/insert-history';
import { publishCatalogue } from './publish-catalogue';

const DEMO_SITE_NAME = 'Riverside plant';
const EMPTY_SITE_NAME = 'Hillside station';

/**
 * Loads the demo site with its history up to `now`, and a second site with no data, in one
 * transaction. Does nothing when the demo site exists.
 */
export async function loadDemoSite(database: Database, now: Date): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const siteId = createSiteId(DEMO_SITE_NAME);
    await acquireLock(transaction, siteId);
    if ((await transaction.$count(sites, eq(sites.id, siteId))) > 0) return;

    await createSiteWithUsers(transaction, EMPTY_SITE_NAME);
    const { site, users } = await createSiteWithUsers(transaction, DEMO_SITE_NAME);
    const [dayOperator, nightOperator, supervisor] = users;
    if (!dayOperator || !nightOperator || !supervisor) {
      throw new Error(`accounts.json has ${users.length} accounts at ${site.name}, expected 3.`);
    }

    const marginMs = (HISTORY_DAYS + 1) * DAY_MS;
    const utc_offset_periods = getUtcOffsetPeriods(
      site.time_zone,
      new Date(now.getTime() - marginMs),
      new Date(now.getTime() + marginMs),
    );
    await insertHistory(transaction, {
      site: { ...site, utc_offset_periods },
      now,
      dayOperator,
      nightOperator,
      supervisor,
      procedureVersions: await publishCatalogue(transaction, supervisor, now),
    });
    await transaction.execute(sql`
      update users set last_sync_at = (select max(received_at) from results where user_id = users.id)
      where site_id = ${site.id}`);
  });
}

function createSiteId(name: string): string {
  return createDemoId('site', name);
}

async function createSiteWithUsers(
  transaction: Queryable,
  name: string,
): Promise<{ site: SiteSettings; users: User[] }> {
  // The machine's time zone, so that the preview's clock and the schedules agree.
  const time_zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const site = await createSite(transaction, { id: createSiteId(name), name, time_zone });

  const users: User[] = [];
  for (const { site_name, role, ...account } of accounts) {
    if (site_name !== name) continue;
    const input = {
      ...account,
      id: createDemoId('user', account.email),
      role: roleSchema.parse(role),
    };
    users.push(await createUser(transaction, { id: null, site_id: site.id }, input));
  }
  return { site, users };
}
