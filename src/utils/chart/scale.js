/** Maps `[from, to]` onto `[fromPx, toPx]`. Hot loops use `slope` and `offset` rather than calling `at`. */
export function linearScale([from, to], [fromPx, toPx]) {
  const slope = (toPx - fromPx) / (to - from);
  const offset = fromPx - from * slope;
  return { slope, offset, at: value => offset + value * slope, invert: px => (px - offset) / slope };
}

export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));
