const MIN_COLUMN_COUNT = 2;

/** Marks every cell that holds the best known value of a comparison row. */
export function highlightBest(
  values: readonly (number | null)[],
  best: 'lowest' | 'highest',
): boolean[] {
  const knownValues = values.filter(value => value !== null);
  const bestValue = best === 'lowest' ? Math.min(...knownValues) : Math.max(...knownValues);
  return values.map(value => values.length >= MIN_COLUMN_COUNT && value === bestValue);
}

/** Marks every "Yes" cell of a comparison row. */
export function highlightYes(values: readonly (boolean | null)[]): boolean[] {
  return values.map(value => values.length >= MIN_COLUMN_COUNT && value === true);
}
