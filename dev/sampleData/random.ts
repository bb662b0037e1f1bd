import { sortBy } from 'es-toolkit/array';

const UINT32_RANGE = 2 ** 32;

export interface Random {
  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  getFraction: () => number;
  pickItem: <Item>(items: Item[]) => Item;
  shuffleItems: <Item>(items: Item[]) => Item[];
  /** Returns a version 4 UUID. */
  createId: () => string;
}

/** Creates a linear congruential generator. Its period is 2^32, so no id repeats. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUint32(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state;
  }

  const getFraction = (): number => getUint32() / UINT32_RANGE;
  const getHexWord = (): string => getUint32().toString(16).padStart(8, '0');

  return {
    getFraction,
    pickItem: <Item>(items: Item[]) => items[Math.floor(getFraction() * items.length)] as Item,
    shuffleItems: (items) =>
      sortBy(
        items.map((item) => ({ item, rank: getFraction() })),
        ['rank'],
      ).map(({ item }) => item),
    createId: () =>
      (getHexWord() + getHexWord() + getHexWord() + getHexWord()).replace(
        /^(.{8})(.{4}).(.{3}).(.{3})/,
        '$1-$2-4$3-8$4-',
      ),
  };
}
