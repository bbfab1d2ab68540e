/** Returns a number from `min` up to, but not including, `max`. */
export type GetRandom = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that every load gives the same data. */
export function createRandom(seed: number): GetRandom {
  let state = seed;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
