export interface Random {
  /** Returns a number in [min, max). */
  drawFloat: (min: number, max: number) => number;
  /** Returns an integer in [min, max]. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (probability: number) => boolean;
  drawItem: <T>(items: readonly T[]) => T;
  drawWeighted: <T extends {weight: number}>(items: readonly T[]) => T;
}

/** Mulberry32: equal seeds give equal sequences on every platform. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFloat(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  function drawInteger(min: number, max: number): number {
    return Math.floor(drawFloat(min, max + 1));
  }

  return {
    drawFloat,
    drawInteger,
    drawBoolean: probability => drawFloat(0, 1) < probability,
    drawItem: items => requireItem(items[drawInteger(0, items.length - 1)]),
    drawWeighted: items => {
      const totalWeight = items.reduce((sum, {weight}) => sum + weight, 0);
      let remainingWeight = drawFloat(0, totalWeight);
      return requireItem(items.find(({weight}) => (remainingWeight -= weight) < 0));
    },
  };
}

function requireItem<T>(item: T | undefined): T {
  if (item === undefined) throw new RangeError('items must not be empty.');
  return item;
}
