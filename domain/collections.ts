import { sortBy } from 'es-toolkit/array/sortBy';

/** Caches `compute` by the identity of its argument, which is safe for immutable collections. */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}

/** Returns `records` with `replacement` in the position of the record that has its id. */
export function replaceById<Item extends { id: string }>(
  records: Item[],
  replacement: Item,
): Item[] {
  return records.map((record) => (record.id === replacement.id ? replacement : record));
}

/** Returns a sorted copy, ascending by `createdAt`. Equal timestamps keep their order. */
export function sortByCreation<Item extends { createdAt: string }>(records: Item[]): Item[] {
  // Stored timestamps share one UTC format, so string order is chronological order.
  return sortBy(records, ['createdAt']);
}
