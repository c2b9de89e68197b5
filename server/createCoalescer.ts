type Coalescer<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

/** Returns a function through which concurrent calls with one `key` share one call of `load`. */
export function createCoalescer<Value>(): Coalescer<Value> {
  const pendingLoads = new Map<string, Promise<Value>>();
  return (key, load) => {
    const pendingLoad = pendingLoads.get(key) ?? load().finally(() => pendingLoads.delete(key));
    pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  };
}
