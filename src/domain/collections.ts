/** Files each item under each of its keys, keeping the items' order. */
export function groupInto<T, K>(
  items: readonly T[],
  keysOf: (item: T) => readonly K[],
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  items.forEach((item) =>
    keysOf(item).forEach((key) => {
      const group = groups.get(key);
      if (group) {
        group.push(item);
      } else {
        groups.set(key, [item]);
      }
    }),
  );
  return groups;
}

export function indexById<T extends { id: string }>(
  records: readonly T[],
): Map<string, T> {
  const index = new Map<string, T>();
  records.forEach((record) => index.set(record.id, record));
  return index;
}

/** Works a value out on first use, and keeps it. */
export function lazy<T extends object>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
