const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** Returns a number from `min` up to, but not including, `max`. */
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<const Item>(items: readonly [Item, ...Item[]]): Item;
}

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getNumber(min: number, max: number) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }
  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))] ?? items[0],
  };
}
