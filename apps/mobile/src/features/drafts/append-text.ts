import { MAX_TEXT_LENGTH } from '@gaugewalk/domain';

/** Adds `addition` as a new sentence. Returns null if the result would exceed the text limit. */
export function appendText(text: string, addition: string): string | null {
  const trimmedText = text.trimEnd();
  const punctuation = /[\p{L}\p{N}]$/u.test(trimmedText) ? '.' : '';
  const result = trimmedText === '' ? addition : `${trimmedText}${punctuation} ${addition}`;
  return result.length > MAX_TEXT_LENGTH ? null : result;
}
