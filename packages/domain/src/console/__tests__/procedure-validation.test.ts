import { describe, expect, it } from 'vitest';

import { indexById } from '../../rules/collections';
import { DEFAULT_SCHEDULE, type DraftTask, type ProcedureDraft } from '../procedure-draft';
import { validateDraft, type ValidationContext } from '../procedure-validation';
import { buildAnswerCondition, buildDraft, buildNode, buildTask, PUMP } from './procedure-builders';

function getMessages(draft: ProcedureDraft, overrides?: Partial<ValidationContext>) {
  const context = { assetsById: indexById([PUMP]), isCodeTaken: false, ...overrides };
  return validateDraft(draft, context).map(({ field, message }) => `${field}: ${message}`);
}

const validDraft = buildDraft([buildTask('Pressure')]);

describe('a procedure', () => {
  it('has no issues when it is complete', () => {
    expect(getMessages(validDraft)).toEqual([]);
  });

  it.each<[string, Partial<ProcedureDraft>, string]>([
    ['a blank code', { code: ' ' }, 'code: Enter a code'],
    ['no nodes', { nodes: [] }, 'nodes: Add at least one node'],
    ['a node without tasks', { nodes: [buildNode([])] }, 'tasks: Add at least one task'],
    ['no weekday', { schedule: { ...DEFAULT_SCHEDULE, weekdays: [] } }, 'weekdays: Choose'],
    [
      'the time 24:00',
      { schedule: { ...DEFAULT_SCHEDULE, times: ['24:00'] } },
      'times: Enter a time',
    ],
    [
      'an empty window',
      { schedule: { ...DEFAULT_SCHEDULE, minutes_after: '' } },
      'minutes_after: Enter a whole',
    ],
  ])('is invalid with %s', (_name, overrides, expected) => {
    expect(getMessages({ ...validDraft, ...overrides })).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it('is invalid when its code is taken', () => {
    expect(getMessages(validDraft, { isCodeTaken: true })).toEqual([
      'code: Another procedure has this code.',
    ]);
  });

  it('is invalid with a retired asset', () => {
    const assetsById = indexById([{ ...PUMP, retired: true }]);

    expect(getMessages(validDraft, { assetsById })).toEqual([
      expect.stringContaining('is retired'),
    ]);
  });
});

describe('a task', () => {
  it.each<[string, Partial<DraftTask>]>([
    ['negative limits with decimal commas', { min: '-0,9', max: '-0,6' }],
    ['equal limits', { min: '0', max: '0' }],
    ['an invalid limit that its type does not use', { input_type: 'text', min: 'x' }],
  ])('is valid with %s', (_name, overrides) => {
    expect(getMessages(buildDraft([buildTask('Task', overrides)]))).toEqual([]);
  });

  it.each<[string, Partial<DraftTask>, string]>([
    ['a minimum above the maximum', { min: '10', max: '9' }, 'max: The maximum is below'],
    ['an ambiguous limit', { min: '1,234' }, 'min: “1,234” could mean'],
    ['an exponent', { max: '1e3' }, 'max: “1e3” is not a number'],
    ['more digits than a phone accepts', { max: '1234567890123456' }, 'at most 15 digits'],
    ['one choice', { input_type: 'choice', choices: ['Low', ' '] }, 'at least two choices'],
    ['a repeated choice', { input_type: 'choice', choices: ['Low', 'low'] }, 'listed twice'],
    [
      'only abnormal answers',
      { input_type: 'boolean', abnormal_values: ['true', 'false'] },
      'must be normal',
    ],
  ])('is invalid with %s', (_name, overrides, expected) => {
    const messages = getMessages(buildDraft([buildTask('Task', overrides)]));

    expect(messages).toEqual([expect.stringContaining(expected)]);
  });
});

describe('a condition', () => {
  const running = buildTask('Running', { input_type: 'boolean' });

  it('is valid on an earlier answer', () => {
    const pressure = buildTask('Pressure', buildAnswerCondition('Running', 'true'));

    expect(getMessages(buildDraft([running, pressure]))).toEqual([]);
  });

  it.each<[string, Partial<DraftTask>, string]>([
    ['a deleted task', buildAnswerCondition('Deleted', 'true'), 'no longer in this node'],
    ['its own task', buildAnswerCondition('Pressure', 'true'), 'cannot depend on itself'],
    ['no answer', buildAnswerCondition('Running'), 'at least one answer'],
    ['an impossible answer', buildAnswerCondition('Running', 'Maybe'), 'is not an answer'],
    [
      'a task without limits',
      { visibility_condition: { type: 'out_of_limit', task_id: 'Running' } },
      'never out of limit',
    ],
  ])('is invalid on %s', (_name, overrides, expected) => {
    const messages = getMessages(buildDraft([running, buildTask('Pressure', overrides)]));

    expect(messages).toEqual([expect.stringContaining(expected)]);
  });

  it('is invalid when it is circular', () => {
    const tasks = [
      { ...running, ...buildAnswerCondition('Open', 'true') },
      buildTask('Open', { input_type: 'boolean', ...buildAnswerCondition('Running', 'true') }),
    ];

    expect(getMessages(buildDraft(tasks))).toEqual([expect.stringContaining('must come before')]);
  });
});
