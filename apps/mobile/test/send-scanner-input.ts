import { fireEvent, screen } from '@testing-library/react-native';

import { fireTextChange, runAndSettle } from './render-app';

/** Sends `code` and Enter to a field as a keyboard-wedge scanner does: one key at a time. */
export async function sendScannerInput(
  code: string,
  label = 'Handheld scanner',
  keyIntervalMs = 10,
): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => {
    for (let length = 1; length <= code.length; length += 1) {
      fireTextChange(field, code.slice(0, length), length * keyIntervalMs);
    }
    const timeStamp = (code.length + 1) * keyIntervalMs;
    fireEvent(field, 'submitEditing', { nativeEvent: { text: code }, timeStamp });
  });
}
