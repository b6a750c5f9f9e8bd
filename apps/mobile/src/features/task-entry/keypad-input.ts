import { MAX_READING_DIGIT_COUNT } from '@gaugewalk/domain';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = DigitKey | 'sign' | 'decimal' | 'backspace' | 'clear';

/** Returns `text` after a press of `key`, or unchanged when the key does not apply. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  const sign = text.startsWith('-') ? '-' : '';
  const magnitude = text.slice(sign.length);

  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'sign':
      return sign === '' ? `-${magnitude}` : magnitude;
    case 'decimal':
      return magnitude.includes('.') ? text : `${sign}${magnitude || '0'}.`;
    default:
      if (magnitude.replace('.', '').length >= MAX_READING_DIGIT_COUNT) return text;
      return magnitude === '0' ? `${sign}${key}` : `${text}${key}`;
  }
}
