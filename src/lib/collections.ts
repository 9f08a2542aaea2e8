export type NonEmptyArray<Value> = [Value, ...Value[]];

/** Groups `values` by key, in order of first appearance. Hermes has no Map.groupBy. */
export function groupBy<Value>(
  values: Value[],
  getKey: (value: Value) => unknown,
): NonEmptyArray<Value>[] {
  const groups = new Map<unknown, NonEmptyArray<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return [...groups.values()];
}
