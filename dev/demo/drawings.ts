const GAUGE_START_DEGREES = -135;
const GAUGE_SWEEP_DEGREES = 270;
const GAUGE_TICK_COUNT = 41;

/** Returns an SVG of a pressure gauge whose needle is at `scaleFraction`, from 0 to 1. */
export function drawGauge(scaleFraction: number): string {
  const ticks = Array.from({ length: GAUGE_TICK_COUNT }, (_, index) => {
    const isMajor = index % 5 === 0;
    const rotation = getDialRotation(index / (GAUGE_TICK_COUNT - 1));
    return `<path d="M0 -92v${isMajor ? 15 : 7}" stroke-width="${isMajor ? 2.6 : 1.2}" transform="${rotation}"/>`;
  });
  return drawScene(`
    <rect x="191" y="220" width="18" height="34" fill="#b8923f"/>
    <rect x="183" y="240" width="34" height="14" rx="2" fill="#d2ad58"/>
    <rect y="254" width="400" height="46" fill="url(#steel)"/>
    <g transform="translate(200 124)">
      <circle cx="5" cy="7" r="108" fill="#000" opacity="0.25"/>
      <circle r="108" fill="url(#steel)"/>
      <circle r="97" fill="#f6f4ec"/>
      <path d="M74 -12A75 75 0 0 1 53 53" fill="none" stroke="#c62828" stroke-width="5"/>
      <g stroke="#20262d">${ticks.join('')}</g>
      <path d="M-4 20L0 -82L4 20Z" fill="#c62828" transform="${getDialRotation(scaleFraction)}"/>
      <circle r="8" fill="#20262d"/>
      <path d="M-88 -20A90 90 0 0 1 30 -85Q-45 -70 -88 -20" fill="#fff" opacity="0.45"/>
    </g>`);
}

/** Returns an SVG of a bolted pipe flange that drips. */
export function drawDrippingFlange(): string {
  const bolts = [62, 98, 152, 188].map(
    (y) => `<rect x="160" y="${y - 7}" width="80" height="14" rx="3" fill="#5c6670"/>`,
  );
  return drawScene(`
    <rect y="85" width="400" height="80" fill="url(#steel)"/>
    ${bolts.join('')}
    <rect x="196" y="50" width="8" height="150" fill="#7a4a2b"/>
    <rect x="172" y="42" width="25" height="166" rx="5" fill="url(#steel)"/>
    <rect x="203" y="42" width="25" height="166" rx="5" fill="url(#steel)"/>
    <path d="M186 208q4 -34 14 -52q10 18 14 52z" fill="#9a5a2a" opacity="0.55"/>
    <g fill="#a9d6f5">
      <path d="M200 206q8 13 0 16q-8 -3 0 -16"/>
      <path d="M200 234q14 23 0 26q-14 -3 0 -26"/>
      <ellipse cx="200" cy="286" rx="64" ry="8" opacity="0.55"/>
    </g>`);
}

function getDialRotation(scaleFraction: number): string {
  return `rotate(${GAUGE_START_DEGREES + scaleFraction * GAUGE_SWEEP_DEGREES})`;
}

function drawScene(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 400 300">
    <linearGradient id="steel" x2="0" y2="1">
      <stop stop-color="#8d99a3"/><stop offset="0.3" stop-color="#d5dde3"/><stop offset="1" stop-color="#5f6b75"/>
    </linearGradient>
    <radialGradient id="wall" r="0.8">
      <stop stop-color="#55636f"/><stop offset="1" stop-color="#2b343d"/>
    </radialGradient>
    <rect width="400" height="300" fill="url(#wall)"/>
    ${content}
  </svg>`;
}
