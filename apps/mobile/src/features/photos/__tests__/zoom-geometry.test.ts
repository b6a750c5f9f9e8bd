import { clampOffset, clampScale, getSwipeStep } from '../zoom-geometry';

test('the scale stays between 1 and 5', () => {
  expect([0.4, 2, 9].map(clampScale)).toEqual([1, 2, 5]);
});

test('content at scale 2 moves by at most half of its length', () => {
  expect([-500, 50, 500].map((offset) => clampOffset(offset, 400, 2))).toEqual([-200, 50, 200]);
});

test('a long drag steps against its direction', () => {
  expect([-120, 120].map(getSwipeStep)).toEqual([1, -1]);
});

test('a short drag does not step', () => {
  expect(getSwipeStep(20)).toBe(0);
});
