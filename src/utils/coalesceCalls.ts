/** Runs `task` once at a time per key. Calls made during a run become one more run after it. */
export function coalesceCalls<Key>(
  task: (key: Key) => Promise<unknown>,
): (key: Key) => Promise<void> {
  const runningKeys = new Set<Key>();
  const requestedKeys = new Set<Key>();

  return async function requestRun(key) {
    requestedKeys.add(key);
    if (runningKeys.has(key)) return;
    runningKeys.add(key);
    try {
      while (requestedKeys.delete(key)) await task(key);
    } finally {
      runningKeys.delete(key);
    }
  };
}
