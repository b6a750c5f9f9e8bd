import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from './render-app';

/** Sends `code` and Enter to a field as a keyboard-wedge scanner does: one key at a time. */
export async function sendScannerInput(code: string, label = 'Handheld scanner'): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => {
    for (let length = 1; length <= code.length; length += 1) {
      fireEvent.changeText(field, code.slice(0, length));
    }
    fireEvent(field, 'submitEditing', { nativeEvent: { text: code } });
  });
}
