export interface Random {
  getNumber: (minimum: number, maximum: number) => number;
  getBoolean: (probability: number) => boolean;
}

const PARK_MILLER_MULTIPLIER = 48_271;
const PARK_MILLER_MODULUS = 2_147_483_647;

/** A seeded generator, so that a scenario is the same on every run. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state * PARK_MILLER_MULTIPLIER) % PARK_MILLER_MODULUS;
    return state / PARK_MILLER_MODULUS;
  }
  return {
    getNumber: (minimum, maximum) => minimum + getFraction() * (maximum - minimum),
    getBoolean: (probability) => getFraction() < probability,
  };
}
