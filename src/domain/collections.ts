export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export type NonEmptyArray<T> = [T, ...T[]];

export function isNonEmpty<T>(items: T[]): items is NonEmptyArray<T> {
  return items.length > 0;
}

export function getLastItem<T>(items: NonEmptyArray<T>): T {
  return items.at(-1) ?? items[0];
}

/** Equivalent to `Map.groupBy`, which Hermes does not implement. */
export function groupByKey<T, Key>(
  items: readonly T[],
  getKey: (item: T) => Key,
): Map<Key, NonEmptyArray<T>> {
  const groups = new Map<Key, NonEmptyArray<T>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
