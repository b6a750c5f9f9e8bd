import { normalizeSearchText, type Procedure } from '@gaugewalk/domain';

type SearchableProcedure = Pick<Procedure, 'id' | 'code' | 'title' | 'assets'>;

interface SearchEntry {
  /** The code and the title, one per line. A normalized query has no line break. */
  ownText: string;
  /** The asset names, one per line. */
  assetText: string;
  assets: { name: string; searchText: string }[];
}

type SearchIndex = ReadonlyMap<string, SearchEntry>;

export interface SearchMatch<Item> {
  item: Item;
  /** Set when only an asset name contains the query. */
  matchedAssetName?: string;
}

// A published version never changes, so a download indexes only the versions that it adds.
const entriesByProcedure = new WeakMap<SearchableProcedure, SearchEntry>();

function createEntry(procedure: SearchableProcedure): SearchEntry {
  const assets = procedure.assets.map(({ name }) => ({
    name,
    searchText: normalizeSearchText(name),
  }));
  const entry = {
    ownText: [procedure.code, procedure.title].map(normalizeSearchText).join('\n'),
    assetText: assets.map(({ searchText }) => searchText).join('\n'),
    assets,
  };
  entriesByProcedure.set(procedure, entry);
  return entry;
}

export function buildSearchIndex(procedures: readonly SearchableProcedure[]): SearchIndex {
  return new Map(
    procedures.map((procedure) => [
      procedure.id,
      entriesByProcedure.get(procedure) ?? createEntry(procedure),
    ]),
  );
}

/** Returns, in their order, the `items` whose title, code or asset name contains `query`. */
export function searchProcedures<Item extends { procedure: Pick<Procedure, 'id'> }>(
  index: SearchIndex,
  items: readonly Item[],
  query: string,
): SearchMatch<Item>[] {
  const searchText = normalizeSearchText(query);
  const matches: SearchMatch<Item>[] = [];
  for (const item of items) {
    const entry = index.get(item.procedure.id);
    if (entry?.ownText.includes(searchText)) {
      matches.push({ item });
    } else if (entry?.assetText.includes(searchText)) {
      const asset = entry.assets.find((candidate) => candidate.searchText.includes(searchText));
      matches.push({ item, matchedAssetName: asset?.name });
    }
  }
  return matches;
}
