import type { Task } from '@gaugewalk/domain';
import { screen } from '@testing-library/react-native';

import { createStableId } from '../../../../test/builders';
import {
  GUARD_TASK,
  PRESSURE_TASK,
  REMARKS_TASK,
  renderTaskEntry,
  selectAnswer,
  typeReading,
} from '../../../../test/render-task-entry';

const SEAL_TASK: Partial<Task> = {
  prompt: 'Check the seal',
  input_type: 'choice',
  choices: ['Dry', 'Dripping'],
  abnormal_values: ['Dripping'],
};

describe('yes/no and pick-list tasks', () => {
  it('save an answer when it is tapped', async () => {
    const app = await renderTaskEntry({ tasks: [GUARD_TASK] });
    await selectAnswer('Yes');
    expect(app.getResult()?.value).toBe('true');
  });

  it('ask for an answer when Next is tapped without one', async () => {
    const app = await renderTaskEntry({ tasks: [GUARD_TASK] });
    await app.tap('Next');
    expect(screen.getByText('Enter an answer.')).toBeOnTheScreen();
  });

  it.each([
    { task: GUARD_TASK, answer: 'No' },
    { task: SEAL_TASK, answer: 'Dripping' },
  ])('block Next on the abnormal answer $answer', async ({ task, answer }) => {
    const app = await renderTaskEntry({ tasks: [task, PRESSURE_TASK] });
    await selectAnswer(answer);
    await app.tap('Next');
    expect(screen.getByRole('button', { name: 'Add note to continue' })).toBeOnTheScreen();
  });

  it('open a long pick-list as a list', async () => {
    const choices = ['A', 'B', 'C', 'D', 'E'];
    const app = await renderTaskEntry({ tasks: [{ input_type: 'choice', choices }] });
    await app.tap('Answer: Choose');
    await selectAnswer('E');
    expect(app.getResult()?.value).toBe('E');
  });
});

describe('an optional task', () => {
  it('lets Next advance without a result', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK, GUARD_TASK] });
    await app.tap('Next');
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
    expect(app.getResult()).toBeUndefined();
  });

  it('asks before it deletes a saved answer that was emptied', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK, GUARD_TASK] });
    await app.fill('Answer', 'Rattle');
    await app.tap('Next');
    await app.tap('Previous');
    await app.fill('Answer', '');
    await app.tap('Next');
    expect(screen.getByText('Delete this result?')).toBeOnTheScreen();
  });
});

describe('conditional tasks', () => {
  const controllingId = createStableId('controlling task');
  const tasks: Partial<Task>[] = [
    { id: controllingId, prompt: 'Is the pump running?', input_type: 'boolean' },
    {
      ...PRESSURE_TASK,
      visibility_condition: { type: 'answer', task_id: controllingId, values: ['true'] },
    },
    GUARD_TASK,
  ];

  it('are counted as soon as the answer reveals them', async () => {
    await renderTaskEntry({ tasks });
    expect(screen.getByText('Task 1 of 2')).toBeOnTheScreen();
    await selectAnswer('Yes');
    expect(screen.getByText('Task 1 of 3')).toBeOnTheScreen();
  });

  it('are not opened by Next while hidden', async () => {
    const app = await renderTaskEntry({ tasks });
    await selectAnswer('No');
    await app.tap('Next');
    expect(screen.getByText('Is the guard secure?')).toBeOnTheScreen();
  });

  it('keep their value as not applicable when the answer changes', async () => {
    const app = await renderTaskEntry({ tasks });
    await selectAnswer('Yes');
    await app.tap('Next');
    await typeReading('30');
    await app.tap('Next');
    await app.tap('Previous');
    await app.tap('Previous');
    await selectAnswer('No');
    expect(screen.getByText('Read the pressure: 30 psi')).toBeOnTheScreen();
    expect(app.getResult(1)?.value).toBe('30');
  });

  it('follow an out-of-limit reading once it has its note', async () => {
    const app = await renderTaskEntry({
      tasks: [
        { ...PRESSURE_TASK, id: controllingId },
        { ...GUARD_TASK, visibility_condition: { type: 'out_of_limit', task_id: controllingId } },
      ],
    });
    await typeReading('62');
    await app.tap('Add note');
    await app.fill('What did you find?', 'Strainer blocked.');
    await app.tap('Save note');
    await app.tap('Next');
    expect(screen.getByText('Is the guard secure?')).toBeOnTheScreen();
  });
});
