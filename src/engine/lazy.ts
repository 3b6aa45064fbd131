/** An uncaught error makes the host replace the engine, which is the cure for a broken library. */
export function crash(cause: unknown): void {
  reportError(new Error('The page engine cannot go on.', { cause }));
}

/** Loads a library on first use, and once. */
export function lazy<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () => {
    if (!loading) {
      loading = load();
      loading.catch(crash);
    }
    return loading;
  };
}
