import { and, type Column, ilike, or, type SQL } from 'drizzle-orm';

const LIKE_METACHARACTERS = /[\\%_]/g;

/** Matches rows in which every word of `search` occurs in one of `columns`, ignoring case. */
export function matchSearch(search: string, columns: readonly (Column | SQL)[]): SQL | undefined {
  const words = search.split(/\s+/).filter((word) => word !== '');
  return and(
    ...words.map((word) => {
      const pattern = `%${word.replace(LIKE_METACHARACTERS, '\\$&')}%`;
      return or(...columns.map((column) => ilike(column, pattern)));
    }),
  );
}
