import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatPlainDecimal, parseReading } from '../reading';
import { isValidResultValue } from '../result-value';
import { buildTask, PROPERTY_PARAMETERS } from './builders';

const keyedInput = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ '), maxLength: 8 });

describe('parseReading', () => {
  it.each([
    ['46.5', '46.5'],
    ['2,5', '2.5'],
    ['0,123', '0.123'],
    ['-0.8', '-0.8'],
    ['−0.8', '-0.8'],
    ['+7', '7'],
    ['007', '7'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['46.50', '46.50'],
    ['-0.0', '0.0'],
    [' 12\r\n', '12'],
  ])('parses %j as %j', (input, value) => {
    expect(parseReading(input)).toEqual({ isValid: true, value });
  });

  it.each(['1.2.3', '--5', '12 3', '-', '.', 'P-12', '1e3', '0x10', 'Infinity', '1,234.5', '5-'])(
    'refuses %j as malformed',
    (input) => {
      expect(parseReading(input)).toMatchObject({ isValid: false, reason: 'malformed' });
    },
  );

  it.each(['', '  '])('refuses %j as empty', (input) => {
    expect(parseReading(input)).toMatchObject({ isValid: false, reason: 'empty' });
  });

  it('names both meanings of an ambiguous comma', () => {
    expect(parseReading('1,234')).toMatchObject({
      reason: 'ambiguous',
      message: expect.stringContaining('1.234 or 1234'),
    });
  });

  it('refuses more digits than a double holds', () => {
    expect(parseReading('1234567890123456')).toMatchObject({ reason: 'too_long' });
  });

  it('returns any canonical decimal unchanged', () => {
    const decimal = fc.stringMatching(/^-?[1-9]\d{0,6}(\.\d{1,7})?$/);
    fc.assert(
      fc.property(decimal, (value) => {
        expect(parseReading(value)).toEqual({ isValid: true, value });
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('keeps the numeric value of any input that it accepts', () => {
    fc.assert(
      fc.property(keyedInput, (input) => {
        const reading = parseReading(input);
        fc.pre(reading.isValid);
        expect(Number(reading.value)).toBeCloseTo(Number(input.replace(',', '.')), 10);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('returns only values that are valid to store', () => {
    fc.assert(
      fc.property(keyedInput, (input) => {
        const reading = parseReading(input);
        fc.pre(reading.isValid);
        expect(isValidResultValue(buildTask(), reading.value)).toBe(true);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('refuses any input that contains a letter', () => {
    fc.assert(
      fc.property(keyedInput, fc.stringMatching(/^[a-zA-Z]$/), keyedInput, (...parts) => {
        expect(parseReading(parts.join('')).isValid).toBe(false);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('formatPlainDecimal', () => {
  it.each([
    [46.5, '46.5'],
    [1e-7, '0.0000001'],
    [-2.5e-8, '-0.000000025'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatPlainDecimal(value)).toBe(expected);
  });
});

describe('isValidResultValue', () => {
  it.each([
    ['number', '-0.8', true],
    ['number', '2,5', false],
    ['number', '', false],
    ['boolean', 'false', true],
    ['boolean', 'No', false],
    ['choice', 'Dry', true],
    ['choice', 'dry', false],
    ['text', ' ', false],
    ['scan', 'VLV-7', true],
  ] as const)('for a %s task and %j returns %s', (input_type, value, expected) => {
    expect(isValidResultValue({ input_type, choices: ['Dry'] }, value)).toBe(expected);
  });
});
