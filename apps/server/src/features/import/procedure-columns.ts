import type { Column } from './spreadsheet/read-table';

export const PROCEDURE_COLUMNS = {
  code: { heading: 'Procedure code', aliases: ['Procedure'], isRequired: true },
  title: { heading: 'Procedure title', aliases: ['Procedure name'], isRequired: true },
  description: { heading: 'Description', aliases: ['Procedure description'] },
  times: { heading: 'Schedule times' },
  weekdays: { heading: 'Schedule days', aliases: ['Days', 'Schedule weekdays'] },
  minutes_before: { heading: 'Minutes before' },
  minutes_after: { heading: 'Minutes after' },
  asset_tag: { heading: 'Asset tag', aliases: ['Tag', 'Tag code'], isRequired: true },
  asset_name: { heading: 'Asset name', aliases: ['Asset', 'Name'] },
  node_title: { heading: 'Node', aliases: ['Node name'] },
  node_tag: { heading: 'Node tag', aliases: ['Node tag code'] },
  prompt: { heading: 'Task', aliases: ['Task prompt'], isRequired: true },
  input_type: { heading: 'Type', aliases: ['Task type'] },
  unit: { heading: 'Unit', aliases: ['Units'] },
  min: { heading: 'Min', aliases: ['Minimum', 'Low limit', 'Lower limit'] },
  max: { heading: 'Max', aliases: ['Maximum', 'High limit', 'Upper limit'] },
  choices: { heading: 'Choices', aliases: ['Options'] },
  abnormal_values: { heading: 'Abnormal answers' },
  required: { heading: 'Required' },
  out_of_limit_instructions: { heading: 'Out-of-limit instructions', aliases: ['Instructions'] },
  condition_task: { heading: 'Show when task' },
  condition_answer: { heading: 'Show when answer' },
} satisfies Record<string, Column>;

export type ProcedureColumnKey = keyof typeof PROCEDURE_COLUMNS;
export type ProcedureCells = Partial<Record<ProcedureColumnKey, string>>;

/** Records an error in one column of the row being parsed. */
export type ReportError = (key: ProcedureColumnKey, message: string) => void;

export function splitList(cell = '', separators = /[|;\n]/): string[] {
  return cell
    .split(separators)
    .map((value) => value.trim())
    .filter((value) => value !== '');
}
