/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** The mulberry32 generator: equal seeds give equal sequences on every platform. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function drawUniform(random: RandomSource, min: number, max: number): number {
  return min + random() * (max - min);
}

export function drawElement<T>(random: RandomSource, elements: readonly T[]): T {
  return elements[Math.floor(random() * elements.length)];
}

/** Correlated noise with mean 0 and standard deviation 1. Each call advances it by one second. */
export function createCorrelatedNoise(random: RandomSource, timeConstantSec: number): () => number {
  const retention = Math.exp(-1 / timeConstantSec);
  const amplitude = Math.sqrt(3 * (1 - retention ** 2));
  let value = 0;
  return () => {
    value = value * retention + drawUniform(random, -amplitude, amplitude);
    return value;
  };
}
