const queueTails = new Map<string, Promise<unknown>>();

/**
 * Runs `work` after this instance's earlier calls with the same `key`. Concurrent transactions that read and then write
 * one document abort each other, and meanwhile hold their locks on everything else that they read.
 */
export function runExclusively<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const result = (queueTails.get(key) ?? Promise.resolve()).then(work, work).finally(() => {
    if (queueTails.get(key) === result) queueTails.delete(key);
  });
  queueTails.set(key, result);
  return result;
}
