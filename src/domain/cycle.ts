/** The remainder in [0, divisor), also for a negative `value`. */
export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** The item at any integer `index`, wrapping at both ends of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[getModulo(index, items.length)];
  if (item === undefined) {
    throw new RangeError(`index ${index} selects no item in a cycle of length ${items.length}`);
  }
  return item;
}
