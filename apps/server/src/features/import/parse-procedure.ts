import { randomUUID } from 'node:crypto';

import {
  type Asset,
  indexById,
  matchesTagCode,
  MAX_NODES_PER_PROCEDURE,
  MAX_TASKS_PER_NODE,
  normalizeTagCode,
} from '@gaugewalk/domain';
import { assetInputSchema } from '@gaugewalk/domain/console/assets';
import type { CellError } from '@gaugewalk/domain/console/import';
import {
  MAX_TASKS_PER_PROCEDURE,
  type DraftNode,
  type ProcedureDraft,
} from '@gaugewalk/domain/console/procedure-draft';
import { validateDraft, type DraftField } from '@gaugewalk/domain/console/procedure-validation';

import { reportAmbiguousPoints } from './parse-limit';
import { parseSchedule } from './parse-schedule';
import { normalizeName, parseTask } from './parse-task';
import {
  PROCEDURE_COLUMNS,
  type ProcedureCells,
  type ProcedureColumnKey,
  type ReportError,
} from './procedure-columns';
import { SpreadsheetError } from './spreadsheet/limits';
import type { Table } from './spreadsheet/read-table';

export type ProcedureTable = Table<ProcedureColumnKey>;

export interface ParsedProcedure {
  content: ProcedureDraft;
  /** The assets of `content`, including `newAssets`. */
  assets: Asset[];
  newAssets: Asset[];
  errors: CellError[];
}

interface AssetNode {
  node: DraftNode;
  asset: Asset;
}

const PROCEDURE_KEYS = [
  'code',
  'title',
  'description',
  'times',
  'weekdays',
  'minutes_before',
  'minutes_after',
] as const;

const COLUMN_KEYS_BY_FIELD: Partial<Record<DraftField, ProcedureColumnKey>> = {
  asset_id: 'asset_tag',
  tag_code: 'node_tag',
  visibility_condition: 'condition_answer',
};

/** Builds a draft from one row per task, and checks it by the rules for publishing. */
export function parseProcedure(
  table: ProcedureTable,
  existingAssetsByTagCode: ReadonlyMap<string, Asset>,
): ParsedProcedure {
  const errors = [...table.errors];
  const createReporter =
    (row: number): ReportError =>
    (key, message) =>
      errors.push({ row, column: table.getHeading(key), message });

  reportAmbiguousPoints(table, createReporter);

  const assetsByTagCode = new Map(existingAssetsByTagCode);
  const rowNumbersById = new Map<string | undefined, number>();
  const nodes: DraftNode[] = [];
  let current: AssetNode | undefined;
  for (const { rowNumber, cells } of table.rows) {
    if (!hasNodeOrTask(cells)) continue;
    const reportError = createReporter(rowNumber);
    if (current === undefined || !continuesNode(cells, current)) {
      const asset =
        current === undefined || cells.asset_tag || cells.asset_name
          ? findOrAddAsset(cells, assetsByTagCode, reportError)
          : current.asset;
      current = { node: createNode(cells, asset), asset };
      nodes.push(current.node);
      rowNumbersById.set(current.node.id, rowNumber);
    }
    const { node } = current;
    const task = parseTask(cells, node.tasks, reportError);
    node.tasks.push(task);
    rowNumbersById.set(task.id, rowNumber);
    assertWithinLimits(nodes, rowNumbersById.size - nodes.length, rowNumber);
  }

  const reportProcedureError: ReportError = (key, message) => {
    const row = table.rows.find(({ cells }) => cells[key]) ?? table.rows[0];
    createReporter(row?.rowNumber ?? 1)(key, message);
  };
  const cells = collectProcedureCells(table, createReporter);
  const content: ProcedureDraft = {
    code: cells.code ?? '',
    title: cells.title ?? '',
    description: cells.description ?? '',
    schedule: parseSchedule(cells, reportProcedureError),
    nodes,
  };

  const assets = [...assetsByTagCode.values()];
  const issues = validateDraft(content, { assetsById: indexById(assets), isCodeTaken: false });
  for (const { nodeId, taskId, field, message } of issues) {
    const rowNumber = rowNumbersById.get(taskId ?? nodeId);
    const reportError = rowNumber === undefined ? reportProcedureError : createReporter(rowNumber);
    reportError(getColumnKey(field, nodeId), message);
  }
  const newAssets = assets.slice(existingAssetsByTagCode.size);
  return { content, assets, newAssets, errors };
}

function hasNodeOrTask(cells: ProcedureCells): boolean {
  const procedureKeys: readonly string[] = PROCEDURE_KEYS;
  return Object.entries(cells).some(([key, cell]) => cell !== '' && !procedureKeys.includes(key));
}

/** The node's cells may be repeated on each of its rows, or left empty after the first. */
function continuesNode(
  { asset_tag, asset_name, node_title, node_tag }: ProcedureCells,
  { node, asset }: AssetNode,
): boolean {
  // Another asset's name without a tag must not put the row under this asset.
  const isSameAsset = asset_tag
    ? matchesTagCode(asset_tag, asset.tag_code)
    : !asset_name || normalizeName(asset_name) === normalizeName(asset.name);
  return (
    isSameAsset &&
    (!node_title || normalizeName(node_title) === normalizeName(node.title)) &&
    (!node_tag || matchesTagCode(node_tag, node.tag_code))
  );
}

function createNode(cells: ProcedureCells, asset: Asset): DraftNode {
  return {
    id: randomUUID(),
    asset_id: asset.id,
    title: cells.node_title || asset.name || 'Node',
    tag_code: cells.node_tag ?? '',
    tasks: [],
  };
}

function findOrAddAsset(
  { asset_tag: tag_code = '', asset_name: name = '' }: ProcedureCells,
  assetsByTagCode: Map<string, Asset>,
  reportError: ReportError,
): Asset {
  const existing = assetsByTagCode.get(normalizeTagCode(tag_code));
  if (existing !== undefined) return existing;

  const input = { tag_code, name, type: '', location: '', attributes: {} };
  const [issue] = assetInputSchema.safeParse(input).error?.issues ?? [];
  if (tag_code !== '' && name === '') {
    reportError(
      'asset_tag',
      `No asset has the tag “${tag_code}”. Correct the tag, or fill in “Asset name” to add the asset.`,
    );
  } else if (issue !== undefined) {
    reportError(issue.path[0] === 'name' ? 'asset_name' : 'asset_tag', issue.message);
  }
  // An invalid asset is added too, so that its other rows do not repeat the error.
  const asset = { ...input, id: randomUUID(), retired: false };
  assetsByTagCode.set(normalizeTagCode(tag_code), asset);
  return asset;
}

/** The procedure's cells may be filled in once or repeated, but must not differ. */
function collectProcedureCells(
  table: ProcedureTable,
  createReporter: (row: number) => ReportError,
): ProcedureCells {
  const cells: ProcedureCells = {};
  for (const key of PROCEDURE_KEYS) {
    const [first, ...others] = table.rows.filter((row) => row.cells[key]);
    cells[key] = first?.cells[key];
    const conflict = others.find((row) => row.cells[key] !== cells[key]);
    if (conflict === undefined) continue;
    createReporter(conflict.rowNumber)(
      key,
      `This differs from row ${first?.rowNumber}. A file holds one procedure, so repeat the value or leave the cell empty.`,
    );
  }
  return cells;
}

function assertWithinLimits(nodes: DraftNode[], taskCount: number, rowNumber: number): void {
  const isWithinLimits =
    nodes.length <= MAX_NODES_PER_PROCEDURE &&
    (nodes.at(-1)?.tasks.length ?? 0) <= MAX_TASKS_PER_NODE &&
    taskCount <= MAX_TASKS_PER_PROCEDURE;
  if (isWithinLimits) return;
  throw new SpreadsheetError(
    `From row ${rowNumber} this procedure is too long. It can have ${MAX_NODES_PER_PROCEDURE} nodes, ${MAX_TASKS_PER_NODE} tasks in a node and ${MAX_TASKS_PER_PROCEDURE} tasks in all. Split it into several procedures.`,
  );
}

function getColumnKey(field: DraftField, nodeId: string | undefined): ProcedureColumnKey {
  if (field === 'title' && nodeId !== undefined) return 'node_title';
  if (field in PROCEDURE_COLUMNS) return field as ProcedureColumnKey;
  return COLUMN_KEYS_BY_FIELD[field] ?? 'prompt';
}
