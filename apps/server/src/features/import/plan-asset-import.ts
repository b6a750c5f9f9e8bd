import { randomUUID } from 'node:crypto';

import { type Asset, joinDetails, normalizeTagCode } from '@gaugewalk/domain';
import {
  assetInputSchema,
  attributeNameSchema,
  type AssetInput,
} from '@gaugewalk/domain/console/assets';
import type { AssetImport, CellError } from '@gaugewalk/domain/console/import';
import { diffFields, type Change } from '@gaugewalk/domain/console/procedure-diff';

import { MAX_PREVIEW_ITEM_COUNT, summarizeErrors } from './import-errors';
import { SpreadsheetError } from './spreadsheet/limits';
import type { Column, Table, TableRow } from './spreadsheet/read-table';
import { iterateInTimeSlices } from './time-slices';

export const ASSET_COLUMNS = {
  tag_code: { heading: 'Tag', aliases: ['Asset tag'], isRequired: true },
  name: { heading: 'Name', aliases: ['Asset name', 'Asset'], isRequired: true },
  type: { heading: 'Type', aliases: ['Asset type'] },
  location: { heading: 'Location' },
} satisfies Record<string, Column>;

type AssetColumnKey = keyof typeof ASSET_COLUMNS;
export type AssetTable = Table<AssetColumnKey>;

export interface AssetImportPlan {
  preview: AssetImport;
  /** `before` is null for a new asset. */
  writes: { before: Asset | null; after: Asset }[];
}

export async function planAssetImport(
  table: AssetTable,
  assetsByTagCode: ReadonlyMap<string, Asset>,
): Promise<AssetImportPlan> {
  assertValidAttributeNames(table.otherHeadings);
  const errors = [...table.errors, ...findDuplicateTags(table)];
  const writes: AssetImportPlan['writes'] = [];
  const additions: Change[] = [];
  const updates: Change[] = [];
  let unchangedCount = 0;

  for await (const row of iterateInTimeSlices(table.rows)) {
    const existing = assetsByTagCode.get(normalizeTagCode(row.cells.tag_code ?? ''));
    const { data: input, error } = assetInputSchema.safeParse(mergeRow(table, row, existing));
    if (input === undefined) {
      for (const { path, message } of error.issues) {
        errors.push({ row: row.rowNumber, column: getColumnHeading(table, path), message });
      }
      continue;
    }

    const fields = existing
      ? diffFields(describeAsset(existing, table), describeAsset(input, table))
      : [];
    const detail = joinDetails(input.tag_code, input.type, input.location);
    const change = { id: `row-${row.rowNumber}`, title: input.name, detail, fields };
    if (existing === undefined) {
      writes.push({ before: null, after: { ...input, id: randomUUID(), retired: false } });
      additions.push({ ...change, kind: 'added' });
    } else if (fields.length > 0) {
      writes.push({ before: existing, after: { ...existing, ...input } });
      updates.push({ ...change, kind: 'changed' });
    } else {
      unchangedCount += 1;
    }
  }

  const preview: AssetImport = {
    ...summarizeErrors(errors),
    added_count: additions.length,
    changed_count: updates.length,
    unchanged_count: unchangedCount,
    attribute_names: table.otherHeadings,
    changes: [...updates, ...additions].slice(0, MAX_PREVIEW_ITEM_COUNT),
  };
  return { preview, writes };
}

function assertValidAttributeNames(headings: readonly string[]): void {
  const heading = headings.find((name) => !attributeNameSchema.safeParse(name).success);
  if (heading === undefined) return;
  throw new SpreadsheetError(`The heading “${heading.slice(0, 40)}…” is too long. Shorten it.`);
}

function findDuplicateTags(table: AssetTable): CellError[] {
  const rowNumbersByTagCode = new Map<string, number>();
  return table.rows.flatMap(({ rowNumber, cells }) => {
    const tagCode = normalizeTagCode(cells.tag_code ?? '');
    const firstRowNumber = rowNumbersByTagCode.get(tagCode) ?? rowNumber;
    rowNumbersByTagCode.set(tagCode, firstRowNumber);
    if (tagCode === '' || firstRowNumber === rowNumber) return [];
    const message = `Row ${firstRowNumber} has the same tag. Each tag can be used once.`;
    return [{ row: rowNumber, column: table.getHeading('tag_code'), message }];
  });
}

/** A column that the file lacks keeps its value, and an empty cell clears it. */
function mergeRow(table: AssetTable, row: TableRow<AssetColumnKey>, existing?: Asset): AssetInput {
  const attributes = new Map(Object.entries(existing?.attributes ?? {}));
  for (const [index, heading] of table.otherHeadings.entries()) {
    const name = findAttributeName(existing?.attributes ?? {}, heading);
    const value = row.otherCells[index];
    if (value) attributes.set(name, value);
    else attributes.delete(name);
  }
  return {
    tag_code: existing?.tag_code ?? row.cells.tag_code ?? '',
    name: row.cells.name ?? '',
    type: row.cells.type ?? existing?.type ?? '',
    location: row.cells.location ?? existing?.location ?? '',
    attributes: Object.fromEntries(attributes),
  };
}

function findAttributeName(attributes: Asset['attributes'], heading: string): string {
  const key = heading.toLowerCase();
  return Object.keys(attributes).find((name) => name.toLowerCase() === key) ?? heading;
}

function describeAsset(asset: AssetInput, table: AssetTable): Record<string, string> {
  const valuesByName = new Map(Object.entries(asset.attributes));
  const attributes = table.otherHeadings.map((heading) => [
    heading,
    valuesByName.get(findAttributeName(asset.attributes, heading)) ?? '',
  ]);
  return {
    Name: asset.name,
    Type: asset.type,
    Location: asset.location,
    ...Object.fromEntries(attributes),
  };
}

function getColumnHeading(table: AssetTable, [key, attributeName]: PropertyKey[]): string {
  return key === 'attributes'
    ? String(attributeName ?? '')
    : table.getHeading(key as AssetColumnKey);
}
