import { screen, within } from '@testing-library/react-native';

import { createStableId } from '../../../../test/builders';
import { renderSignedInApp } from '../../../../test/render-app';
import { GUARD_TASK, renderTaskEntry, typeReading } from '../../../../test/render-task-entry';

const ORIGINAL_ID = createStableId('original');
const HISTORY_WITH_CORRECTION = [
  '41',
  { id: ORIGINAL_ID, value: '465' },
  { value: '46.5', corrected_result_id: ORIGINAL_ID },
];
const HISTORY_IN_TWO_UNITS = [{ value: '2.8', unit: 'bar' }, '41', '43'];

function getValues(): string[] {
  return screen.getAllByTestId('history-value').map((text) => text.props.children);
}

describe('History', () => {
  it('says so when the task has no results', async () => {
    const app = await renderTaskEntry();
    await app.tap('History');
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('shows the author, time and notes of a result', async () => {
    const note = {
      id: createStableId('note'),
      text: 'Gauge sticks.',
      created_at: '2026-03-09T12:00:00.000Z',
      photo_ids: [],
    };
    const app = await renderTaskEntry({ history: [{ value: '41', notes: [note] }] });
    await app.tap('History');
    const row = within(screen.getByTestId('history-row'));
    expect(row.getByText(/^Night Operator · yesterday \d\d:\d\d$/)).toBeOnTheScreen();
    expect(row.getByText('Gauge sticks.')).toBeOnTheScreen();
  });

  it("puts this phone's unsynced result above the cached ones while offline", async () => {
    const app = await renderTaskEntry({
      history: ['41'],
      seed: async ({ services }) => services.setOnline(false),
    });
    await typeReading('30');
    await app.tap('Next');
    await app.tap('Previous');
    await app.tap('History');
    expect(getValues()).toEqual(['30 psi', '41 psi']);
  });

  it('lists a correction and its original', async () => {
    const app = await renderTaskEntry({ history: HISTORY_WITH_CORRECTION });
    await app.tap('History');
    expect(getValues()).toEqual(['46.5 psi', '465 psi', '41 psi']);
  });

  it('charts a correction instead of its original', async () => {
    const app = await renderTaskEntry({ history: HISTORY_WITH_CORRECTION });
    await app.tap('History');
    expect(screen.getByLabelText('Last 2 readings, from 41 psi to 46.5 psi')).toBeOnTheScreen();
  });

  it('lists a reading in another unit', async () => {
    const app = await renderTaskEntry({ history: HISTORY_IN_TWO_UNITS });
    await app.tap('History');
    expect(getValues()).toEqual(['43 psi', '41 psi', '2.8 bar']);
  });

  it('does not chart a reading in another unit', async () => {
    const app = await renderTaskEntry({ history: HISTORY_IN_TWO_UNITS });
    await app.tap('History');
    expect(screen.getByText('Last 2 readings')).toBeOnTheScreen();
  });

  it('marks a value whose task was hidden as not applicable', async () => {
    const app = await renderTaskEntry({ history: [{ value: '41', not_applicable: true }] });
    await app.tap('History');
    expect(screen.getByText('Not applicable')).toBeOnTheScreen();
  });

  it('shows yes/no answers in words, also after the task changed its type', async () => {
    const app = await renderTaskEntry({ tasks: [GUARD_TASK], history: ['Loose', 'false', 'true'] });
    await app.tap('History');
    expect(getValues()).toEqual(['Yes', 'No', 'Loose']);
  });

  it('reads the cache again on "Try again" after a failed read', async () => {
    const app = await renderTaskEntry({ history: ['41'] });
    app.services.databaseFiles.failNextRead(/FROM history/);
    await app.tap('History');
    await app.tap('Try again');
    expect(getValues()).toEqual(['41 psi']);
  });

  it('says so when a link names a task that is not on the phone', async () => {
    await renderSignedInApp({ url: '/tasks/unknown/history' });
    expect(screen.getByText('This procedure isn’t on this phone')).toBeOnTheScreen();
  });
});
