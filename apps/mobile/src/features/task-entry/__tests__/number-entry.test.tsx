import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from '../../../../test/render-app';
import {
  GUARD_TASK,
  PRESSURE_TASK,
  renderTaskEntry,
  typeReading,
} from '../../../../test/render-task-entry';

describe('a number task', () => {
  it('saves the typed digits and opens the next task with one tap', async () => {
    const app = await renderTaskEntry();
    await typeReading('46.5');
    await app.tap('Next');
    expect(app.getResult()?.value).toBe('46.5');
    expect(screen.getByText('Is the guard secure?')).toBeOnTheScreen();
  });

  it('shows the previous value with its age', async () => {
    await renderTaskEntry({ history: ['43', '44.5'] });
    expect(screen.getByText(/^Previous 44\.5 psi\s+(· )?yesterday/)).toBeOnTheScreen();
  });

  it('does not pre-fill the previous value', async () => {
    await renderTaskEntry({ history: ['43', '44.5'] });
    expect(screen.getByLabelText('No reading yet')).toBeOnTheScreen();
  });

  it('removes the last digit on Backspace', async () => {
    const app = await renderTaskEntry();
    await typeReading('46');
    await app.tap('Backspace');
    expect(screen.getByTestId('reading')).toHaveTextContent('4');
  });

  it('clears the reading when Backspace is held', async () => {
    await renderTaskEntry();
    await typeReading('46');
    await runAndSettle(() => fireEvent(screen.getByLabelText('Backspace'), 'longPress'));
    expect(screen.getByLabelText('No reading yet')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a reading.'],
    ['-', '“-” is not a number.'],
  ])('refuses %j on Next and saves nothing', async (text, message) => {
    const app = await renderTaskEntry();
    await typeReading(text);
    await app.tap('Next');
    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(app.getResult()).toBeUndefined();
  });
});

describe('limits', () => {
  it.each([
    { min: 10, max: 50, text: '10' },
    { min: 10, max: 50, text: '50' },
    { min: 0, max: null, text: '5' },
    { min: null, max: 0, text: '-3' },
    { min: -0.9, max: -0.6, text: '-0.8' },
  ])('shows $text as in range for min $min and max $max', async ({ min, max, text }) => {
    await renderTaskEntry({ tasks: [{ min, max }] });
    await typeReading(text);
    expect(screen.getByText('In range')).toBeOnTheScreen();
  });

  it('says that −0.5 is above a maximum of −0.6', async () => {
    await renderTaskEntry({ tasks: [{ min: -0.9, max: -0.6 }] });
    await typeReading('-0.5');
    expect(screen.getByText('0.1 above max')).toBeOnTheScreen();
  });

  it('keeps the keypad while an out-of-limit value is typed', async () => {
    await renderTaskEntry();
    await typeReading('62.5');
    expect(screen.getByText('12.5 above max')).toBeOnTheScreen();
  });

  it('gives one haptic warning when the value leaves the limits', async () => {
    const app = await renderTaskEntry();
    await typeReading('62.5');
    expect(app.services.haptics.played.filter((name) => name === 'warning')).toHaveLength(1);
  });

  it('shows no limit violation for a value that more digits can bring into range', async () => {
    await renderTaskEntry();
    await typeReading('4');
    expect(screen.queryByText(/below min/)).toBeNull();
  });

  it('marks a value below the minimum on Next', async () => {
    const app = await renderTaskEntry();
    await typeReading('4');
    await app.tap('Next');
    expect(screen.getByText('6 below min')).toBeOnTheScreen();
  });

  it("shows the author's instructions when a blocked Next is tapped", async () => {
    const app = await renderTaskEntry();
    await typeReading('62');
    await app.tap('Next');
    expect(screen.getByText('Close the bypass valve.')).toBeOnTheScreen();
  });

  it('needs no note once the reading is changed to one in range', async () => {
    const app = await renderTaskEntry();
    await typeReading('4');
    await app.tap('Next');
    await app.tap('Change the reading');
    await typeReading('6');
    await app.tap('Next');
    expect(app.getResult()).toMatchObject({ value: '46', out_of_limit: false });
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });

  it('marks the task as needing a note when it is left by Back', async () => {
    const app = await renderTaskEntry();
    await typeReading('62');
    await app.tap('Back');
    expect(app.getStatus()).toBe('needs_note');
  });

  it('marks the task as needing a note when it is left by Previous', async () => {
    const app = await renderTaskEntry({
      tasks: [{ ...GUARD_TASK, required: false }, PRESSURE_TASK],
    });
    await app.tap('Next');
    await typeReading('62');
    await app.tap('Previous');
    expect(app.getStatus(1)).toBe('needs_note');
  });
});
