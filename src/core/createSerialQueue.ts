type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each operation after the earlier ones have settled. */
export function createSerialQueue(): SerialQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
