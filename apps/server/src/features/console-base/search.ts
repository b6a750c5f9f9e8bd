import { and, type Column, ilike, like, or, type SQL, sql } from 'drizzle-orm';

const LIKE_METACHARACTERS = /[\\%_]/g;

/** Matches rows in which every word of `search` occurs in one of `columns`, ignoring case. */
export function matchSearch(search: string, columns: readonly (Column | SQL)[]): SQL | undefined {
  return and(
    ...buildWordPatterns(search).map((pattern) =>
      or(...columns.map((column) => ilike(column, pattern))),
    ),
  );
}

/** Like `matchSearch`, for one column that the database stores in lower case. */
export function matchLowerCaseSearch(search: string, column: Column): SQL | undefined {
  return and(...buildWordPatterns(search).map((pattern) => like(column, sql`lower(${pattern})`)));
}

function buildWordPatterns(search: string): string[] {
  const words = search.split(/\s+/).filter((word) => word !== '');
  return words.map((word) => `%${word.replace(LIKE_METACHARACTERS, '\\$&')}%`);
}
