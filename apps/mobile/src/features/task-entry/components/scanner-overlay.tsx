import type { ReactNode } from 'react';
import { type TextInputProps, TextInput } from 'react-native';

/** An invisible field over its parent. It receives a handheld scanner, and a tap focuses it. */
export function ScannerOverlay(props: TextInputProps): ReactNode {
  return (
    <TextInput
      {...props}
      caretHidden
      // iOS sends no touches to a view with an opacity below 0.01.
      className="absolute inset-0 h-full w-full text-transparent opacity-2 outline-0"
    />
  );
}
