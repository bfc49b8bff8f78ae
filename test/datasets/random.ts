export interface Random {
  /** Returns a number from 0 up to, but excluding, 1. */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The same `seed` gives the same sequence on every JavaScript engine. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % MODULUS, 1) || 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getFraction,
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getFraction() * items.length)] as Item,
  };
}
