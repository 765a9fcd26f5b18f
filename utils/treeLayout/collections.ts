export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    appendToGroup(groups, getKey(value), value);
  }
  return groups;
}

/** Reads an entry that an earlier stage is known to have written. */
export function getRequired<Value>(entries: ReadonlyMap<string, Value>, key: string): Value {
  const value = entries.get(key);
  if (value === undefined) {
    throw new Error(`Tree layout has no entry for key ${key}`);
  }
  return value;
}

export function computeMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}
