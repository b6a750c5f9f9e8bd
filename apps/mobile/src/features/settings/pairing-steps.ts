export type PhonePlatform = 'ios' | 'android';

interface PairingStep {
  title: string;
  description: string;
}

const KEYBOARD_MODE_STEP: PairingStep = {
  title: 'Put the scanner in keyboard mode',
  description:
    'Scan the “Bluetooth keyboard” or “HID” barcode in its manual, then the one that adds Enter after each scan.',
};

export const PAIRING_STEPS: Record<PhonePlatform, PairingStep[]> = {
  ios: [
    KEYBOARD_MODE_STEP,
    {
      title: 'Pair it',
      description: 'On the iPhone, open Settings, then Bluetooth, and tap the scanner’s name.',
    },
    {
      title: 'Get the on-screen keyboard back',
      description:
        'A paired scanner hides it. On many scanners a double press of the trigger shows it; others have a barcode for this. Or switch the scanner off while you type.',
    },
  ],
  android: [
    KEYBOARD_MODE_STEP,
    {
      title: 'Pair it',
      description:
        'Open Settings, then Connected devices, then Pair new device, and tap the scanner’s name. For a built-in scanner, turn on keystroke output instead.',
    },
    {
      title: 'Keep the on-screen keyboard',
      description: 'Search Settings for “Physical keyboard” and turn on “Use on-screen keyboard”.',
    },
  ],
};
