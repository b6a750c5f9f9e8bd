import { type Column, type SQL, sql } from 'drizzle-orm';

import { assets, procedures, taskVersions } from '../../database/schema';

export const assetReferenceColumns = {
  id: assets.id,
  name: assets.name,
  tag_code: assets.tag_code,
};

export const procedureReferenceColumns = {
  id: procedures.id,
  code: procedures.code,
  title: procedures.title,
};

export const taskDescriptionColumns = {
  prompt: taskVersions.prompt,
  input_type: taskVersions.input_type,
  unit: taskVersions.unit,
  min: taskVersions.min,
  max: taskVersions.max,
};

/** For a query with joins, where drizzle qualifies `userIdColumn` with its table. */
export function selectDisplayName(userIdColumn: Column): SQL<string | null> {
  return sql`(select display_name from users named_user where named_user.id = ${userIdColumn})`;
}
