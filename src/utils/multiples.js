/** Every multiple of `step` from `low` to `high`, both included. */
export function multiplesBetween(low, high, step) {
  const multiples = [];
  for (let value = Math.ceil(low / step) * step; value <= high; value += step) multiples.push(value);
  return multiples;
}
