/** Returns a function that shares one call of `create`. After a rejection it calls `create` again. */
export function memoizeAsync<Value>(create: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | null = null;
  return () => {
    pendingValue ??= create().catch((error: unknown) => {
      pendingValue = null;
      throw error;
    });
    return pendingValue;
  };
}
