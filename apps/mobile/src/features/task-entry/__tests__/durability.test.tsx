import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from '../../../../test/render-app';
import {
  GUARD_TASK,
  PRESSURE_TASK,
  REMARKS_TASK,
  renderTaskEntry,
  selectAnswer,
  typeReading,
} from '../../../../test/render-task-entry';
import { completeRun, saveResult, selectRunResults } from '../../../state';

describe('after a kill', () => {
  it('resumes at the same task with the typed reading', async () => {
    const app = await renderTaskEntry({ tasks: [GUARD_TASK, PRESSURE_TASK] });
    await selectAnswer('Yes');
    await app.tap('Next');
    await typeReading('42.5');

    await app.restart();
    await app.tap('Resume Pump round');

    expect(screen.getByTestId('reading')).toHaveTextContent('42.5');
  });

  it('resumes with the typed text', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK] });
    await app.fill('Answer', 'Rattle at the coupling');

    await app.restart();
    await app.tap('Resume Pump round');

    expect(screen.getByDisplayValue('Rattle at the coupling')).toBeOnTheScreen();
  });
});

describe('with a full disk', () => {
  it('says "Not saved" on Next and keeps the reading', async () => {
    const app = await renderTaskEntry();
    await typeReading('42.5');
    app.services.databaseFiles.isDiskFull = true;
    await app.tap('Next');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('reading')).toHaveTextContent('42.5');
  });

  it('says "Not saved" on a keypress and keeps the digit', async () => {
    const app = await renderTaskEntry();
    app.services.databaseFiles.isDiskFull = true;
    await typeReading('4');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('reading')).toHaveTextContent('4');
  });

  it('says "Not saved" on a yes/no answer and keeps it selected', async () => {
    const app = await renderTaskEntry({ tasks: [GUARD_TASK] });
    app.services.databaseFiles.isDiskFull = true;
    await selectAnswer('Yes');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
  });

  it('saves on the next tap once there is space', async () => {
    const app = await renderTaskEntry();
    await typeReading('42.5');
    app.services.databaseFiles.failNextWrite();
    await app.tap('Next');
    await app.tap('Next');
    expect(app.getResult()?.value).toBe('42.5');
  });

  it('keeps three pending results through a failed fourth and a restart', async () => {
    const app = await renderTaskEntry({ tasks: [{}, {}, {}, {}] });
    app.services.setOnline(false);
    for (const text of ['1', '2', '3']) {
      await typeReading(text);
      await app.tap('Next');
    }
    await typeReading('4');
    app.services.databaseFiles.failNextWrite();
    await app.tap('Next');

    await app.restart();

    const values = selectRunResults(app.store.getState(), app.runId).map(({ value }) => value);
    expect(values.sort()).toEqual(['1', '2', '3']);
  });
});

describe('repeated taps on Next', () => {
  async function tapNextThreeTimes(advanceClock: (durationMs: number) => void): Promise<void> {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await runAndSettle(() => fireEvent.press(screen.getByLabelText('Next')));
      await runAndSettle(() => advanceClock(150));
    }
  }

  it('advance one step when the following tasks could be passed', async () => {
    const app = await renderTaskEntry({
      tasks: [PRESSURE_TASK, { required: false }, { required: false }, { required: false }],
    });
    await typeReading('30');
    await tapNextThreeTimes((durationMs) => app.services.clock.advance(durationMs));
    expect(screen.getByText(/^Task 2 of 4/)).toBeOnTheScreen();
  });

  it('do not answer "Is this right?"', async () => {
    const app = await renderTaskEntry({ tasks: [{}], history: Array<string>(8).fill('46.5') });
    await typeReading('465');
    await tapNextThreeTimes((durationMs) => app.services.clock.advance(durationMs));
    expect(app.getResult()).toBeUndefined();
  });
});

describe('leaving with a typed value', () => {
  it('keeps it as a draft on Previous', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK, PRESSURE_TASK] });
    await app.tap('Next');
    await typeReading('4');
    await app.tap('Previous');
    await app.tap('Next');
    expect(screen.getByTestId('reading')).toHaveTextContent('4');
  });

  it('does not record a half-typed reading on Back', async () => {
    const app = await renderTaskEntry();
    await typeReading('4');
    await app.tap('Back');
    expect(app.getResult()).toBeUndefined();
  });

  it('keeps the run from completing while the value differs from the saved one', async () => {
    const app = await renderTaskEntry({
      tasks: [PRESSURE_TASK],
      async seed({ execute, reference, services }) {
        services.setOnline(false);
        await execute(saveResult({ ...reference, value: '30' }));
      },
    });
    await typeReading('.5');
    await app.tap('Back');

    const outcome = await runAndSettle(() => app.store.dispatch(completeRun(app.runId)));

    expect(outcome).toMatchObject({ isOk: false, error: { code: 'run_incomplete' } });
  });
});
