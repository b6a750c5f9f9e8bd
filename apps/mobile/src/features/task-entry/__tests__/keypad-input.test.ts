import { parseReading } from '@gaugewalk/domain';
import fc from 'fast-check';

import { applyKeypadKey, type KeypadKey } from '../keypad-input';

const KEYS: KeypadKey[] = ['0', '1', '5', '9', 'sign', 'decimal', 'backspace'];

describe('applyKeypadKey', () => {
  it.each<[string, KeypadKey, string]>([
    ['4', '6', '46'],
    ['0', '5', '5'],
    ['-0', '5', '-5'],
    ['', 'decimal', '0.'],
    ['-', 'decimal', '-0.'],
    ['1.2', 'decimal', '1.2'],
    ['0.8', 'sign', '-0.8'],
    ['-5', 'sign', '5'],
    ['46', 'backspace', '4'],
    ['46', 'clear', ''],
    ['12345678901234.5', '6', '12345678901234.5'],
  ])('turns %j and the key %s into %j', (text, key, expectedText) => {
    expect(applyKeypadKey(text, key)).toBe(expectedText);
  });

  it('gives a valid reading for any sequence of keys that leaves a digit', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...KEYS), { size: 'medium' }), (keys) => {
        const text = keys.reduce(applyKeypadKey, '');
        expect(parseReading(text).isValid).toBe(/\d/.test(text));
      }),
      { seed: 1 },
    );
  });
});
