import { isUnusualReading } from '../unusual-reading';

type Random = () => number;

/** Returns the next value of a series as a multiple of its level. */
type SeriesFactory = (random: Random, noise: number) => (index: number) => number;

const SERIES_COUNT = 2000;

/** The thresholds were designed for `gaussian`. The other families only evaluate them. */
export const SERIES_FAMILIES: Record<string, SeriesFactory> = {
  gaussian: (random, noise) => () => 1 + noise * sampleGaussian(random),
  uniform: (random, noise) => () => 1 + noise * (random() * 4 - 2),
  lognormal: (random, noise) => () => Math.exp(2 * noise * sampleGaussian(random)),
  laplace: (random, noise) => () => 1 + noise * Math.log(random() / random()),
  negative: (random, noise) => () => -1 + noise * (random() + random() - 1) * 3,
  seasonal: (random, noise) => (index) => 1 + 0.25 * Math.sin(index) + noise * (random() - 0.5),
  trending: (random, noise) => (index) => 1 + 0.02 * index + (0.05 + noise) * (random() - 0.5),
  bimodal: (random, noise) => () => (random() < 0.3 ? 0.6 : 1) + noise * (random() - 0.5),
  quantized: (random, noise) => () => Math.round(4 + 4 * noise * sampleGaussian(random)) / 4,
  constant: () => () => 1,
  autocorrelated: (random, noise) => {
    let deviation = 0;
    return () => {
      deviation = 0.85 * deviation + 0.5 * noise * sampleGaussian(random);
      return 1 + deviation;
    };
  },
};

/**
 * Draws series of 8 to 20 readings with a level from 1 to 10,000 and noise from 1% to 20%, then
 * checks the next reading as drawn, times ten and divided by ten.
 */
export function measurePromptRates(createSeries: SeriesFactory, seed: number) {
  const random = createRandom(seed);
  let falsePromptCount = 0;
  let detectionCount = 0;
  for (let seriesIndex = 0; seriesIndex < SERIES_COUNT; seriesIndex += 1) {
    const level = 10 ** (4 * random());
    const decimalCount = level < 100 ? 1 : 0;
    const getNextValue = createSeries(random, 0.01 + 0.19 * random());
    const history = Array.from({ length: 9 + Math.floor(13 * random()) }, (_, index) =>
      (level * getNextValue(index)).toFixed(decimalCount),
    );
    const reading = Number(history.pop());

    falsePromptCount += Number(isUnusualReading(reading.toFixed(decimalCount), history));
    detectionCount += Number(isUnusualReading((reading * 10).toFixed(0), history));
    detectionCount += Number(isUnusualReading((reading / 10).toFixed(decimalCount + 1), history));
  }
  return {
    falsePromptRate: falsePromptCount / SERIES_COUNT,
    detectionRate: detectionCount / (2 * SERIES_COUNT),
  };
}

/** The Park-Miller generator. Returns values between 0 and 1, both exclusive. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function sampleGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
