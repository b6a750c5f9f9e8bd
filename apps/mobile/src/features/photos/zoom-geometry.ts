const MAX_ZOOM_SCALE = 5;
export const STEP_ZOOM_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export function clampScale(scale: number): number {
  'worklet';
  return Math.min(Math.max(scale, 1), MAX_ZOOM_SCALE);
}

/** Limits `offset` so that content of `length`, scaled about its centre, still covers the frame. */
export function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns 1 for a drag to the left (next photo), -1 for one to the right, and 0 for a short one. */
export function getSwipeStep(translationX: number): number {
  'worklet';
  return Math.abs(translationX) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(translationX);
}
