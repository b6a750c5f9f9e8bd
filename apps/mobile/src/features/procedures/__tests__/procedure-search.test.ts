import { buildProcedure } from '../../../../test/builders';
import { buildSearchIndex, searchProcedures } from '../procedure-search';

const PROCEDURES = [
  buildProcedure({
    code: 'PR-101',
    title: 'Pump round',
    nodes: [{ asset: { name: 'Feed pump' } }],
  }),
  buildProcedure({
    code: 'PR-310',
    title: 'Cooling tower',
    nodes: [{ asset: { name: 'Kühler 2' } }, { asset: { name: 'Circulation pump' } }],
  }),
];

function findMatches(query: string): [code: string, matchedAssetName?: string][] {
  const items = PROCEDURES.map((procedure) => ({ procedure }));
  return searchProcedures(buildSearchIndex(PROCEDURES), items, query).map(
    ({ item, matchedAssetName }) => [item.procedure.code, matchedAssetName],
  );
}

test('a blank query returns every procedure in order', () => {
  expect(findMatches('  ').map(([code]) => code)).toEqual(['PR-101', 'PR-310']);
});

test('a part of a code matches in any case', () => {
  expect(findMatches('pr-3')).toEqual([['PR-310', undefined]]);
});

test('a query without accents matches an accented asset name', () => {
  expect(findMatches('KUHLER')).toEqual([['PR-310', 'Kühler 2']]);
});

test('the asset is named only when the title and code do not match', () => {
  expect(findMatches('pump')).toEqual([
    ['PR-101', undefined],
    ['PR-310', 'Circulation pump'],
  ]);
});

test('a query does not match across two asset names', () => {
  expect(findMatches('2 circulation')).toEqual([]);
});

test('regular expression characters are searched as text', () => {
  expect(findMatches('.*')).toEqual([]);
});
