import { describe, expect, it } from 'vitest';

import { duplicateNode, editChoice } from '../procedure-edits';
import { buildAnswerCondition, buildNode, buildTask } from './procedure-builders';

const level = buildTask('Level', {
  input_type: 'choice',
  choices: ['Low', 'High'],
  abnormal_values: ['Low'],
});
const topUp = buildTask('Top up', buildAnswerCondition('Level', 'Low'));

it('duplicateNode gives new ids and points conditions at the copies', () => {
  let idCount = 0;

  const duplicate = duplicateNode(buildNode([level, topUp]), () => `id-${++idCount}`);

  expect(duplicate).toMatchObject({
    id: 'id-1',
    tasks: [{ id: 'id-2' }, { id: 'id-3', visibility_condition: { task_id: 'id-2' } }],
  });
});

describe('editChoice', () => {
  it('renames the abnormal answers and conditions that refer to a choice', () => {
    expect(editChoice([level, topUp], { taskId: 'Level', index: 0, text: 'Empty' })).toMatchObject([
      { choices: ['Empty', 'High'], abnormal_values: ['Empty'] },
      { visibility_condition: { values: ['Empty'] } },
    ]);
  });

  it('removes the references to a removed choice', () => {
    expect(editChoice([level, topUp], { taskId: 'Level', index: 0, text: null })).toMatchObject([
      { choices: ['High'], abnormal_values: [] },
      { visibility_condition: { values: [] } },
    ]);
  });

  it('leaves the references of another choice that briefly has the same text', () => {
    const withEqualChoices = { ...level, choices: ['Low', 'Low'] };

    const [edited] = editChoice([withEqualChoices], { taskId: 'Level', index: 1, text: 'Lower' });

    expect(edited?.abnormal_values).toEqual(['Low']);
  });
});
