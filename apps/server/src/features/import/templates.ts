import type { ImportKind } from '@gaugewalk/domain/console/import';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';

import { ASSET_COLUMNS } from './plan-asset-import';
import { PROCEDURE_COLUMNS, type ProcedureCells } from './procedure-columns';
import type { Column } from './spreadsheet/read-table';

/** Empty rows that are formatted as text, so that Excel keeps the zeros of a tag typed there. */
const XLSX_ROW_COUNT = 500;

const ASSET_EXAMPLES = [
  { tag_code: 'P-12', name: 'Feed pump 12', type: 'Pump', location: 'Pump house', model: 'CR 32' },
  { tag_code: 'B-1', name: 'Boiler 1', type: 'Boiler', location: 'Boiler house' },
];

const PROCEDURE_EXAMPLES: ProcedureCells[] = [
  {
    code: 'EXAMPLE-1',
    title: 'Example round',
    description: 'Replace these rows with your own: one row for each task.',
    times: '06:00, 14:00, 22:00',
    weekdays: 'Mon-Fri',
    minutes_before: '60',
    minutes_after: '120',
    asset_tag: 'P-12',
    asset_name: 'Feed pump 12',
    node_title: 'P-12 inlet',
    prompt: 'Is the pump running?',
    input_type: 'Yes/no',
    required: 'Yes',
  },
  {
    prompt: 'Suction pressure',
    input_type: 'Number',
    unit: 'psi',
    min: '10',
    max: '50',
    required: 'Yes',
    out_of_limit_instructions: 'Check the strainer and tell the control room.',
    condition_task: 'Is the pump running?',
    condition_answer: 'Yes',
  },
  {
    prompt: 'What did you find at the strainer?',
    input_type: 'Text',
    required: 'No',
    condition_task: 'Suction pressure',
    condition_answer: 'Out of limit',
  },
  {
    asset_tag: 'B-1',
    asset_name: 'Boiler 1',
    node_title: 'Sight glass',
    node_tag: 'B-1-SG',
    prompt: 'Water level',
    input_type: 'Pick-list',
    choices: 'Low | Normal | High',
    abnormal_values: 'Low | High',
    required: 'Yes',
  },
  { prompt: 'Scan the blowdown valve', input_type: 'Scan', required: 'Yes' },
];

const TEMPLATE_ROWS: Record<ImportKind, string[][]> = {
  assets: buildRows({ ...ASSET_COLUMNS, model: { heading: 'Model' } }, ASSET_EXAMPLES),
  procedure: buildRows(PROCEDURE_COLUMNS, PROCEDURE_EXAMPLES),
};

export function buildCsvTemplate(kind: ImportKind): string {
  return stringify(TEMPLATE_ROWS[kind], { bom: true, record_delimiter: 'windows' });
}

export function buildXlsxTemplate(kind: ImportKind): Promise<Buffer> {
  const rows = TEMPLATE_ROWS[kind];
  const [headings = []] = rows;
  const cells = Array.from({ length: XLSX_ROW_COUNT }, (_, rowIndex) =>
    headings.map((_heading, columnIndex) => ({
      type: String,
      format: '@',
      value: rows[rowIndex]?.[columnIndex] ?? '',
      fontWeight: rowIndex === 0 ? ('bold' as const) : undefined,
    })),
  );
  const columns = headings.map((_heading, index) => ({
    width: Math.max(...rows.map((row) => row[index]?.length ?? 0)) + 3,
  }));
  return writeExcelFile(cells, { columns, stickyRowsCount: 1 }).toBuffer();
}

function buildRows(
  columns: Record<string, Column>,
  examples: Partial<Record<string, string>>[],
): string[][] {
  return [
    Object.values(columns).map((column) => column.heading),
    ...examples.map((example) => Object.keys(columns).map((key) => example[key] ?? '')),
  ];
}
