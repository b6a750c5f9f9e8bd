import '../src/main';

const SAMPLE_INTERVAL_MS = 20;

// `resourceUsage().maxRSS` would be exact, but on Linux it starts at the parent's size.
let peakMemoryBytes = 0;
function sampleMemory(): void {
  peakMemoryBytes = Math.max(peakMemoryBytes, process.memoryUsage.rss());
}
setInterval(sampleMemory, SAMPLE_INTERVAL_MS);

process.on('message', () => {
  sampleMemory();
  process.send?.(peakMemoryBytes);
});
process.on('disconnect', () => process.exit());
