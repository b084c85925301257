/** Caches `compute` by its argument. Statement cells repeat, and a lookup is far cheaper than a parse. */
export function memoize<Value extends NonNullable<unknown> | null>(
  compute: (text: string) => Value,
): (text: string) => Value {
  const valueByText = new Map<string, Value>();
  return (text) => {
    let value = valueByText.get(text);
    if (value === undefined) valueByText.set(text, (value = compute(text)));
    return value;
  };
}
