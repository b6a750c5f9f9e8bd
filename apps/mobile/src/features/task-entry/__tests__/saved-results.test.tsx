import { screen } from '@testing-library/react-native';

import { failUploads } from '../../../../test/fail-uploads';
import { runAndSettle } from '../../../../test/render-app';
import {
  PRESSURE_TASK,
  REMARKS_TASK,
  renderTaskEntry,
  type TaskEntryApp,
  typeReading,
} from '../../../../test/render-task-entry';
import { abandonRun, completeRun, saveResult, selectNotes, skipNode } from '../../../state';

function renderSavedResult({
  value = '30',
  isSynced = true,
  isRunCompleted = false,
}): Promise<TaskEntryApp> {
  return renderTaskEntry({
    tasks: [PRESSURE_TASK],
    async seed({ account, execute, reference, runId, services }) {
      services.setOnline(isSynced);
      await execute(saveResult({ ...reference, value }));
      if (isRunCompleted) await execute(completeRun(runId));
      await account.sync.syncNow();
    },
  });
}

async function correctReading(app: TaskEntryApp, text: string): Promise<void> {
  await app.tap('Correct');
  await typeReading(text);
  await app.tap('Save correction');
  await app.tap('Typing mistake');
  await app.tap('Confirm correction');
}

describe('a pending result', () => {
  it('is changed in place', async () => {
    const app = await renderSavedResult({ isSynced: false });
    const resultId = app.getResult()?.id;
    await typeReading('.5');
    await app.tap('Next');
    expect(app.getResult()).toMatchObject({ id: resultId, value: '30.5' });
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderSavedResult({ isSynced: false });
    await app.tap('Delete');
    await app.tap('Delete result');
    expect(app.getStatus()).toBe('open');
  });

  it('leaves an empty text field when it is deleted', async () => {
    const app = await renderTaskEntry({
      tasks: [REMARKS_TASK],
      async seed({ execute, reference, services }) {
        services.setOnline(false);
        await execute(saveResult({ ...reference, value: 'Rattle' }));
      },
    });
    await app.tap('Delete');
    await app.tap('Delete result');
    expect(screen.queryByDisplayValue('Rattle')).toBeNull();
  });

  it('is left out of automatic sync while its node is open', async () => {
    const app = await renderSavedResult({ isSynced: false });
    await runAndSettle(() => app.services.setOnline(true));
    await runAndSettle(() => app.session.getSnapshot().account?.sync.waitUntilIdle());
    expect(app.getResult()?.sync_state).toBe('pending');
  });
});

describe('a result whose upload has failed', () => {
  it('is sent by Retry once the server accepts it', async () => {
    const app = await renderTaskEntry({
      tasks: [PRESSURE_TASK],
      async seed(seedApp) {
        const result = await seedApp.execute(saveResult({ ...seedApp.reference, value: '30' }));
        await failUploads(seedApp, [result.id]);
        seedApp.services.server.acceptRecord(result.id);
      },
    });
    await app.tap('Retry');
    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });
});

describe('a synced result', () => {
  it('is read-only', async () => {
    await renderSavedResult({});
    expect(screen.getByTestId('reading')).toHaveTextContent('30');
    expect(screen.queryByLabelText('Decimal point')).toBeNull();
  });

  it('still blocks Next when it is out of limit without a note', async () => {
    const app = await renderSavedResult({ value: '62' });
    await app.tap('Next');
    expect(screen.getByRole('button', { name: 'Add note to continue' })).toBeOnTheScreen();
  });

  it('is corrected by a linked entry with the reason as its note', async () => {
    const app = await renderSavedResult({});
    const originalId = app.getResult()?.id;
    await correctReading(app, '35');
    const notes = selectNotes(app.store.getState(), app.getResult()?.id ?? '');
    expect(app.getResult()).toMatchObject({ value: '35', corrected_result_id: originalId });
    expect(notes).toMatchObject([{ text: 'Typing mistake' }]);
  });

  it('asks for a value before the reason of a correction', async () => {
    const app = await renderSavedResult({});
    await app.tap('Correct');
    await app.tap('Save correction');
    expect(screen.getByText('Enter a reading.')).toBeOnTheScreen();
  });

  it("shows the author's instructions for an out-of-limit correction", async () => {
    const app = await renderSavedResult({});
    await app.tap('Correct');
    await typeReading('62');
    await app.tap('Save correction');
    expect(screen.getByText('62 psi is out of limit. Close the bypass valve.')).toBeOnTheScreen();
  });

  it('is shown again when its correction is cancelled', async () => {
    const app = await renderSavedResult({});
    await app.tap('Correct');
    await typeReading('35');
    await app.tap('Cancel');
    expect(screen.getByTestId('reading')).toHaveTextContent('30');
  });

  it('asks before Back discards a typed correction', async () => {
    const app = await renderSavedResult({});
    await app.tap('Correct');
    await typeReading('35');
    await app.tap('Back');
    expect(screen.getByText('Discard the correction?')).toBeOnTheScreen();
  });
});

describe('a finished run', () => {
  it.each([true, false])('takes a correction when isSynced is %s', async (isSynced) => {
    const app = await renderSavedResult({ isRunCompleted: true, isSynced });
    await correctReading(app, '35');
    expect(app.getResult()?.value).toBe('35');
  });

  it('uploads on reconnection while its node is open', async () => {
    const app = await renderSavedResult({ isRunCompleted: true, isSynced: false });
    await runAndSettle(() => app.services.setOnline(true));
    await runAndSettle(() => app.session.getSnapshot().account?.sync.waitUntilIdle());
    expect(app.getResult()?.sync_state).toBe('synced');
  });

  it('takes a note', async () => {
    const app = await renderSavedResult({ isRunCompleted: true });
    await app.tap('Add note');
    await app.fill('What did you find?', 'Gauge glass is cracked.');
    await app.tap('Save note');
    expect(screen.getByText('Gauge glass is cracked.')).toBeOnTheScreen();
  });

  it('shows a task without a result as not recorded', async () => {
    await renderTaskEntry({
      seed: ({ execute, runId }) => execute(abandonRun({ runId, reason: 'Called away' })),
    });
    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  it('offers no correction on a node that was skipped while locked', async () => {
    await renderTaskEntry({
      isLocked: true,
      async seed({ execute, procedure, runId }) {
        await execute(skipNode({ runId, nodeId: procedure.nodes[0]?.id ?? '', reason: 'Flooded' }));
        await execute(completeRun(runId));
      },
    });
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Correct')).toBeNull();
  });
});
