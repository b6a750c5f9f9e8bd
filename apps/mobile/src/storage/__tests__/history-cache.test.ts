import type { HistoryItem } from '@gaugewalk/domain';
import { beforeEach, expect, test } from 'vitest';

import { buildHistoryItem } from '../../../test/builders';
import { FakeDatabaseFiles } from '../../../test/fake-database-files';
import { openConnection } from '../connection';
import { createHistoryCache, type HistoryCache } from '../history-cache';
import { ACCOUNT_MIGRATIONS } from '../migrations';

let history: HistoryCache;

beforeEach(async () => {
  const files = new FakeDatabaseFiles();
  history = createHistoryCache(await openConnection(files, 'test.db', ACCOUNT_MIGRATIONS));
});

function buildItem(taskId: string, day: number): HistoryItem {
  const recorded_at = new Date(Date.UTC(2026, 0, day)).toISOString();
  return buildHistoryItem({ task_id: taskId, recorded_at });
}

test('the items of the given tasks come newest first', async () => {
  const [older, newer] = [buildItem('a', 1), buildItem('b', 2)];
  await history.update([older, newer, buildItem('c', 3)], []);
  expect(await history.getByTaskIds(['a', 'b'])).toEqual([newer, older]);
});

test('a time range includes both of its bounds', async () => {
  const [first, last] = [buildItem('a', 2), buildItem('b', 3)];
  await history.update([buildItem('a', 1), first, last, buildItem('a', 4)], []);
  expect(await history.getByTimeRange(first.recorded_at, last.recorded_at)).toEqual([last, first]);
});

test('only the latest 20 items of a task are kept', async () => {
  const items = Array.from({ length: 25 }, (_, index) => buildItem('a', 25 - index));
  await history.update(items, []);
  expect(await history.getByTaskIds(['a'])).toEqual(items.slice(0, 20));
});

test('an item sent again replaces its copy', async () => {
  const item = buildItem('a', 1);
  await history.update([item], []);
  await history.update([{ ...item, value: 'Kühler "A"\n°C' }], []);
  expect(await history.getByTaskIds(['a'])).toMatchObject([{ value: 'Kühler "A"\n°C' }]);
});

test('a deleted id is removed', async () => {
  const item = buildItem('a', 1);
  await history.update([item], []);
  await history.update([], [item.id]);
  expect(await history.getByTaskIds(['a'])).toEqual([]);
});
