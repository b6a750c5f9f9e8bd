import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { ReasonSheet } from '../reason-sheet';

function renderSheet(): Omit<ComponentProps<typeof ReasonSheet>, 'visible'> {
  const props = {
    title: 'Skip this task',
    reasons: ['Out of service', 'Gauge unreadable'],
    submitLabel: 'Skip task',
    onSubmit: jest.fn(),
    onClose: jest.fn(),
  };
  render(<ReasonSheet visible {...props} />);
  return props;
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeReason(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
}

describe('ReasonSheet', () => {
  it('submits the last preset that was pressed', () => {
    const { onSubmit } = renderSheet();

    pressButton('Out of service');
    pressButton('Gauge unreadable');
    pressButton('Skip task');

    expect(onSubmit).toHaveBeenCalledWith('Gauge unreadable');
  });

  it('keeps typed text when a preset is pressed', () => {
    const { onSubmit } = renderSheet();

    typeReason('Tagged out');
    pressButton('Out of service');
    pressButton('Skip task');

    expect(onSubmit).toHaveBeenCalledWith('Tagged out\nOut of service');
  });

  it('rejects a blank reason with an error', () => {
    const { onSubmit } = renderSheet();

    typeReason('   ');
    pressButton('Skip task');

    expect(screen.getByRole('alert', { name: 'Choose a reason or write one.' })).toBeTruthy();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('asks before it discards typed text', () => {
    const { onClose } = renderSheet();

    typeReason('Tagged out');
    pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeTruthy();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('starts empty when it is opened again', () => {
    const props = renderSheet();
    typeReason('Tagged out');

    screen.rerender(<ReasonSheet visible={false} {...props} />);
    screen.rerender(<ReasonSheet visible {...props} />);

    expect(screen.getByLabelText('Reason').props.value).toBe('');
  });
});
