import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../../../../test/render-app';
import {
  GUARD_TASK,
  PRESSURE_TASK,
  REMARKS_TASK,
  renderTaskEntry,
  type TaskEntryApp,
  typeReading,
} from '../../../../test/render-task-entry';
import { selectDrafts, selectNotes } from '../../../state';

async function skipRequiredTask(app: TaskEntryApp): Promise<void> {
  await app.tap('Skip');
  await app.tap(/This task/);
  await app.tap('Gauge unreadable');
  await app.tap('Skip task');
}

describe('Next on the last task', () => {
  it('opens Scan for the next unfinished node', async () => {
    const app = await renderTaskEntry({ tasks: [PRESSURE_TASK], hasSecondNode: true });
    await typeReading('30');
    await app.tap('Next');
    expect(screen.getByTestId('scan-viewfinder')).toBeOnTheScreen();
  });

  it('opens the summary when no node is unfinished', async () => {
    const app = await renderTaskEntry({ tasks: [PRESSURE_TASK] });
    await typeReading('30');
    await app.tap('Next');
    expect(screen.getByText('Run summary')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('to a locked node opens Scan', async () => {
    await renderTaskEntry({ isLocked: true });
    expect(screen.getByTestId('scan-viewfinder')).toBeOnTheScreen();
  });

  it('to a run that is not on the phone says so', async () => {
    await renderSignedInApp({ url: '/runs/unknown/nodes/unknown' });
    expect(screen.getByText('This run isn’t on this phone')).toBeOnTheScreen();
  });
});

describe('Request', () => {
  it('saves the typed reading and links the request to it', async () => {
    const app = await renderTaskEntry();
    await typeReading('62');
    await app.tap('Request');
    expect(selectDrafts(app.store.getState(), 'work_order')).toMatchObject([
      { fields: { result_id: app.getResult()?.id ?? 'no result' } },
    ]);
  });
});

describe('Add note', () => {
  it('keeps a note that was written before the reading', async () => {
    const app = await renderTaskEntry();
    await app.tap('Add note');
    await app.fill('What did you find?', 'Needle is shaking.');
    await app.tap('Save note');
    await typeReading('62');
    await app.tap('Next');
    expect(app.getStatus()).toBe('out_of_limit');
  });
});

describe('Skip', () => {
  it('records the reason as the note of a required task', async () => {
    const app = await renderTaskEntry();
    await skipRequiredTask(app);
    const notes = selectNotes(app.store.getState(), app.getResult()?.id ?? '');
    expect(app.getStatus()).toBe('skipped');
    expect(notes).toMatchObject([{ text: 'Gauge unreadable' }]);
  });

  it('refuses a required task without a reason', async () => {
    const app = await renderTaskEntry();
    await app.tap('Skip');
    await app.tap(/This task/);
    await app.tap('Skip task');
    expect(app.getResult()).toBeUndefined();
  });

  it('needs no reason for an optional task', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK, GUARD_TASK] });
    await app.tap('Skip');
    await app.tap(/This task/);
    expect(app.getStatus()).toBe('skipped');
  });

  it('skips every open task of the node with one reason', async () => {
    const app = await renderTaskEntry();
    await app.tap('Skip');
    await app.tap(/The rest of P-12 inlet/);
    await app.tap('Out of service');
    await app.tap('Skip node');
    expect([app.getStatus(0), app.getStatus(1)]).toEqual(['skipped', 'skipped']);
  });

  it('warns before it skips a node that has a typed reading', async () => {
    const app = await renderTaskEntry();
    await typeReading('45');
    await app.tap('Skip');
    await app.tap(/The rest of P-12 inlet/);
    expect(screen.getByText(/What you typed for “.+” will be lost/)).toBeOnTheScreen();
  });

  it('does not count its reason as the note of a later out-of-limit reading', async () => {
    const app = await renderTaskEntry();
    await skipRequiredTask(app);
    await app.tap('Previous');
    await app.tap('Undo skip');
    await app.tap('Undo the skip');
    await typeReading('62');
    await app.tap('Next');
    expect(app.getStatus()).toBe('needs_note');
  });
});
