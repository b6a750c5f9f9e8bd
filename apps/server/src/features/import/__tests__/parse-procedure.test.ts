import { describe, expect, it } from 'vitest';

import { parseProcedure } from '../parse-procedure';
import { PROCEDURE_COLUMNS, type ProcedureCells } from '../procedure-columns';

const FIRST_ROW: ProcedureCells = {
  code: 'PR-1',
  title: 'Round',
  asset_tag: 'P-12',
  asset_name: 'Pump',
  prompt: 'Running',
  input_type: 'Yes/no',
};
const READING: ProcedureCells = { prompt: 'Pressure', input_type: 'Number' };

/** Parses rows 2 and onwards, the first of which overrides `FIRST_ROW`. */
function parseRows(firstRow: ProcedureCells, ...otherRows: ProcedureCells[]) {
  const rows = [{ ...FIRST_ROW, ...firstRow }, ...otherRows].map((cells, index) => ({
    rowNumber: index + 2,
    cells,
    otherCells: [],
  }));
  return parseProcedure(
    {
      rows,
      otherHeadings: [],
      delimiter: ';',
      errors: [],
      getHeading: (key) => PROCEDURE_COLUMNS[key].heading,
    },
    new Map(),
  );
}

describe('nodes', () => {
  it.each<[string, ProcedureCells, number[]]>([
    ['empty node cells continue the node', {}, [2]],
    ['a repeated tag continues the node', { asset_tag: 'p-12' }, [2]],
    ['another title starts a node', { node_title: 'Outlet' }, [1, 1]],
    ['another tag starts a node', { asset_tag: 'B-1', asset_name: 'Boiler' }, [1, 1]],
  ])('%s', (_name, cells, expectedTaskCounts) => {
    const { content } = parseRows({}, { ...READING, ...cells });

    expect(content.nodes.map((node) => node.tasks.length)).toEqual(expectedTaskCounts);
  });

  it('a node with more than 500 tasks is refused', () => {
    expect(() => parseRows({}, ...Array(500).fill(READING))).toThrow('From row 502');
  });
});

describe('a limit', () => {
  it.each([
    ['-8E-01', '-0.8'],
    ['1,200.5', '1200.5'],
    ['1.200,5', '1200.5'],
    ['12 000', '12000'],
    ['85%', '85'],
  ])('written as %s is read as %s', (max, expected) => {
    const { content } = parseRows({ ...READING, unit: '%', max });

    expect(content.nodes[0]?.tasks[0]?.max).toBe(expected);
  });

  it('written as 2.500 is ambiguous in a file with decimal commas', () => {
    const { errors } = parseRows({ ...READING, min: '0,5', max: '2.500' });

    expect(errors).toMatchObject([{ column: 'Max', message: expect.stringContaining('2500 or') }]);
  });

  it('written as 2.500 is a decimal in a file with decimal points', () => {
    expect(parseRows({ ...READING, min: '0.5', max: '2.500' }).errors).toEqual([]);
  });
});

describe('a schedule', () => {
  it('reads 24-hour and 12-hour times', () => {
    const { content } = parseRows({ times: '6:00, 14:00:00; 12:30 AM | 10:00 pm' });

    expect(content.schedule?.times).toEqual(['06:00', '14:00', '00:30', '22:00']);
  });

  it.each([
    ['Mon-Fri', [1, 2, 3, 4, 5]],
    ['Sat–Mon, wednesday', [6, 7, 1, 3]],
    ['', [1, 2, 3, 4, 5, 6, 7]],
  ])('reads the days “%s”', (weekdays, expected) => {
    expect(parseRows({ times: '06:00', weekdays }).content.schedule?.weekdays).toEqual(expected);
  });
});

describe('a condition', () => {
  it('refers to an earlier answer by its wording', () => {
    const { content } = parseRows(
      {},
      { ...READING, condition_task: 'running', condition_answer: 'YES' },
    );

    const [running, pressure] = content.nodes[0]?.tasks ?? [];
    expect(pressure?.visibility_condition).toEqual({
      type: 'answer',
      task_id: running?.id,
      values: ['true'],
    });
  });

  it('can be that an earlier task is out of limit', () => {
    const { content } = parseRows(
      { abnormal_values: 'No' },
      { ...READING, condition_task: 'Running', condition_answer: 'out-of-limit' },
    );

    expect(content.nodes[0]?.tasks[1]?.visibility_condition?.type).toBe('out_of_limit');
  });
});

it.each<[ProcedureCells, string, string]>([
  [{ max: '1,234' }, 'Max', 'could mean 1.234 or 1234'],
  [{ min: '5', max: '1' }, 'Max', 'below the minimum'],
  [{ max: '85%', unit: 'bar' }, 'Max', 'not a number'],
  [{ input_type: 'Gauge' }, 'Type', 'Enter one of'],
  [{ input_type: 'Text', max: '5' }, 'Max', 'does not use this column'],
  [{ required: 'Maybe' }, 'Required', 'Yes or No'],
  [{ input_type: 'Pick-list', choices: 'A|B', abnormal_values: 'C' }, 'Abnormal answers', '“C”'],
  [{ condition_task: 'Pressure', condition_answer: 'Yes' }, 'Show when task', 'earlier task'],
  [{ condition_task: 'Running' }, 'Show when answer', 'at least one answer'],
  [{ asset_tag: 'X-1' }, 'Asset tag', 'No asset has the tag “X-1”'],
  [{ asset_name: 'Boiler' }, 'Asset tag', 'Enter a tag'],
  [{ code: 'PR-2' }, 'Procedure code', 'differs from row 2'],
  [{ times: '25:00' }, 'Schedule times', 'Enter a time'],
  [{ times: '06:00', weekdays: '1-5' }, 'Schedule days', 'is not a day'],
])('a row with %o has an error in the column %s', (cells, column, message) => {
  const { errors } = parseRows({}, { ...READING, ...cells });

  expect(errors[0]).toEqual({ row: 3, column, message: expect.stringContaining(message) });
});
