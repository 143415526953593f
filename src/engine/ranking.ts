/** Orders items by their keys, lowest first: a later key only decides ties of the earlier ones. */
export function rankBy<T>(items: readonly T[], keysOf: (item: T) => (number | boolean)[]): T[] {
  return items
    .map((item) => ({ item, keys: keysOf(item).map(Number) }))
    .sort((a, b) => a.keys.reduce((order, key, index) => order || key - (b.keys[index] ?? 0), 0))
    .map(({ item }) => item);
}
