/** Remembers the result for each argument, for as long as that object lives. */
export function memoize<Key extends object, Value>(compute: (key: Key) => Value) {
  const results = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Value;
  };
}

/** The same, for a result that also depends on some plain values. A change of any one renews it. */
export function memoizeWith<Key extends object, Inputs extends object, Value>(
  compute: (key: Key, inputs: Inputs) => Value,
) {
  const results = new WeakMap<Key, { inputs: Inputs; value: Value }>();
  return (key: Key, inputs: Inputs): Value => {
    const last = results.get(key);
    if (last && haveSameValues(last.inputs, inputs)) return last.value;
    const value = compute(key, inputs);
    results.set(key, { inputs, value });
    return value;
  };
}

function haveSameValues<Inputs extends object>(one: Inputs, other: Inputs): boolean {
  for (const name in one) if (one[name] !== other[name]) return false;
  return true;
}
