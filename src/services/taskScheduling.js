// Returns a function that runs its argument after every earlier one has settled.
export const createMutex = () => {
  let tail = Promise.resolve();
  return function runExclusive(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
};

// Runs `task`, which must not reject, at most once at a time. `run` joins a run in progress;
// `runAgain` starts after it, for a caller whose input that run may have missed.
export const createSingleFlight = task => {
  let current = null;

  const runTask = () => {
    current ??= task().finally(() => {
      current = null;
    });
    return current;
  };

  return {
    run: runTask,
    runAgain: () => (current ? current.then(runTask) : runTask()),
    waitUntilIdle: async () => current,
  };
};
