/** Returns the sum, or null if `values` is empty or holds an unknown value. */
export function sumIfKnown(values: readonly (number | null)[]): number | null {
  if (values.length === 0) return null;
  let sum = 0;
  for (const value of values) {
    if (value === null) return null;
    sum += value;
  }
  return sum;
}

/** Returns the rounded quotient, or null if an operand is unknown or `divisor` is 0. */
export function divideIfKnown(
  dividend: number | null,
  divisor: number | null,
  decimalCount: number,
): number | null {
  if (dividend === null || divisor === null || divisor === 0) return null;
  const scale = 10 ** decimalCount;
  return Math.round((dividend * scale) / divisor) / scale;
}
