import { appendText } from '../append-text';

test.each([
  ['', 'Rechecked.'],
  ['Valve closed', 'Valve closed. Rechecked.'],
  ['Valve closed! ', 'Valve closed! Rechecked.'],
  ['Vanne fermé', 'Vanne fermé. Rechecked.'],
])('appending to %j gives %j', (text, expected) => {
  expect(appendText(text, 'Rechecked.')).toBe(expected);
});

test('an addition that would exceed 2,000 characters is refused', () => {
  expect(appendText('x'.repeat(1995), 'Rechecked.')).toBeNull();
});
