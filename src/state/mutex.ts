/** Returns a function that runs each operation after the previous one has settled. */
export function createMutex() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
