import { MAX_READING_DIGIT_COUNT } from '../constants';

type ParsedReading =
  | { isValid: true; value: string }
  | { isValid: false; reason: 'empty' | 'malformed' | 'ambiguous' | 'too_long'; message: string };

const PLAIN_DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const DECIMAL_PATTERN = /^([+\-−]?)(\d*)(?:[.,](\d*))?$/;

/** A comma that could be a decimal mark or a thousands separator, as in `1,234`. */
const AMBIGUOUS_COMMA_PATTERN = /^[+\-−]?[1-9]\d{0,2},\d{3}$/;

/**
 * Parses typed or scanned input into a plain decimal string such as `-0.8`.
 * Trailing zeros are kept, because they state the precision of the reading.
 */
export function parseReading(input: string): ParsedReading {
  const text = input.trim();
  if (text === '') {
    return { isValid: false, reason: 'empty', message: 'Enter a reading.' };
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    const message = `“${text}” could mean ${text.replace(',', '.')} or ${text.replace(',', '')}. Enter it without the comma.`;
    return { isValid: false, reason: 'ambiguous', message };
  }

  const [, sign = '', integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { isValid: false, reason: 'malformed', message: `“${text}” is not a number.` };
  }

  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  if (integerPart.length + fractionDigits.length > MAX_READING_DIGIT_COUNT) {
    const message = `A reading has at most ${MAX_READING_DIGIT_COUNT} digits.`;
    return { isValid: false, reason: 'too_long', message };
  }

  const magnitude = fractionDigits === '' ? integerPart : `${integerPart}.${fractionDigits}`;
  const isNegative = sign !== '' && sign !== '+' && Number(magnitude) !== 0;
  return { isValid: true, value: isNegative ? `-${magnitude}` : magnitude };
}

export function isPlainDecimal(value: string): boolean {
  return PLAIN_DECIMAL_PATTERN.test(value);
}

export function countDecimals(plainDecimal: string): number {
  return plainDecimal.split('.')[1]?.length ?? 0;
}

/** Returns `0.0000001` where `String` returns `1e-7`. */
export function formatPlainDecimal(value: number): string {
  const [mantissa = '', negativeExponent] = String(value).split('e-');
  if (negativeExponent === undefined) return mantissa;
  const leadingZeros = '0'.repeat(Number(negativeExponent) - 1);
  return `${value < 0 ? '-' : ''}0.${leadingZeros}${mantissa.replace(/[-.]/g, '')}`;
}
