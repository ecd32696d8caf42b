/** Returns a getter that calls `create` on first use and keeps the result. */
export function createLazyGetter<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
