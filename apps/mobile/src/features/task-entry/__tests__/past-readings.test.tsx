import { screen } from '@testing-library/react-native';

import {
  GUARD_TASK,
  PRESSURE_TASK,
  renderTaskEntry,
  typeReading,
} from '../../../../test/render-task-entry';

const STEADY_READINGS = ['46.1', '46.8', '45.9', '46.5', '47.0', '46.2', '46.6', '46.4'];
const RISING_READINGS = ['36', '38', '40', '42', '44', '46'];
const TASKS_WITHOUT_LIMITS = [{ unit: 'psi' }, GUARD_TASK];

function buildHistoryInUnit(values: string[], unit: string): { value: string; unit: string }[] {
  return values.map((value) => ({ value, unit }));
}

describe('an unusual reading', () => {
  it('asks "Is this right?" before it is saved, also without limits', async () => {
    const app = await renderTaskEntry({ tasks: TASKS_WITHOUT_LIMITS, history: STEADY_READINGS });
    await typeReading('465');
    await app.tap('Next');
    expect(screen.getByText('Is this right?')).toBeOnTheScreen();
    expect(app.getResult()).toBeUndefined();
  });

  it('is saved when the operator confirms it', async () => {
    const app = await renderTaskEntry({ tasks: TASKS_WITHOUT_LIMITS, history: STEADY_READINGS });
    await typeReading('465');
    await app.tap('Next');
    await app.tap('Yes, it is right');
    expect(app.getResult()?.value).toBe('465');
  });

  it('is not asked about again after the dialog was dismissed', async () => {
    const app = await renderTaskEntry({ tasks: TASKS_WITHOUT_LIMITS, history: STEADY_READINGS });
    await typeReading('465');
    await app.tap('Next');
    await app.tap('Change it');
    await app.tap('Next');
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });

  it('is not asked about again on a return to the task', async () => {
    const app = await renderTaskEntry({ tasks: TASKS_WITHOUT_LIMITS, history: STEADY_READINGS });
    await typeReading('465');
    await app.tap('Next');
    await app.tap('Yes, it is right');
    await app.tap('Previous');
    await app.tap('Next');
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });

  it('is not compared with readings in another unit', async () => {
    const history = buildHistoryInUnit(STEADY_READINGS, 'bar');
    const app = await renderTaskEntry({ tasks: TASKS_WITHOUT_LIMITS, history });
    await typeReading('465');
    await app.tap('Next');
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });
});

describe('the drift warning', () => {
  it('says when the readings will reach the limit', async () => {
    await renderTaskEntry({ history: RISING_READINGS });
    expect(screen.getByLabelText(/reaches the 50 psi maximum in about 2 rounds/)).toBeOnTheScreen();
  });

  it('ignores readings in another unit', async () => {
    await renderTaskEntry({ history: buildHistoryInUnit(RISING_READINGS, 'bar') });
    expect(screen.queryByText(/^Rising/)).toBeNull();
  });
});

describe('the previous value', () => {
  it('keeps the unit that it was recorded in', async () => {
    await renderTaskEntry({ tasks: [PRESSURE_TASK], history: buildHistoryInUnit(['3.1'], 'bar') });
    expect(screen.getByText('3.1 bar')).toBeOnTheScreen();
  });

  it('is the last value before a skipped result', async () => {
    await renderTaskEntry({ history: ['41', { value: '', skipped: true }] });
    expect(screen.getByText('41 psi')).toBeOnTheScreen();
  });

  it("is never this run's own result", async () => {
    const app = await renderTaskEntry();
    await typeReading('30');
    await app.tap('Next');
    await app.tap('Previous');
    expect(screen.getByText('No previous value')).toBeOnTheScreen();
  });
});
