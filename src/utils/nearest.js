/** The item with the least `distance(item)`: the first of them on a tie, or null with none. */
export const nearest = (items, distance) =>
  items.reduce((best, item) => (best && distance(best) <= distance(item) ? best : item), null);
