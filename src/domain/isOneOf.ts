/** `includes` that narrows `value` to the list's type. */
export function isOneOf<Item>(items: readonly Item[], value: unknown): value is Item {
  return items.some((item) => item === value);
}
