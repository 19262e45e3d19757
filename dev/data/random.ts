export interface Random {
  /** From 0, inclusive, to 1, exclusive. */
  nextFraction(): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
  nextId(): string;
}

/** A Park–Miller generator, so that a seed always gives the same data. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = (seed * 7919 + 104_729) % modulus;

  function nextFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }
  return {
    nextFraction,
    nextInteger,
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
    nextId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
