/** Maps `values` linearly so that the lowest is 0 and the highest is 1. Equal values map to 0.5. */
export function normalizeValues(values: readonly number[]): number[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return values.map((value) => (range === 0 ? 0.5 : (value - minimum) / range));
}
