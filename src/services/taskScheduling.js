// Returns a function that runs its argument after every earlier one has settled.
export function createMutex() {
  let tail = Promise.resolve();
  return function runExclusive(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

// Runs `task`, which must not reject, at most once at a time. `run` joins a run in progress;
// `runAgain` starts after it, for a caller whose input that run may have missed.
export function createSingleFlight(task) {
  let current = null;

  function run() {
    current ??= task().finally(() => {
      current = null;
    });
    return current;
  }

  return {
    run,
    runAgain: () => (current ? current.then(run) : run()),
    waitUntilIdle: async () => current,
  };
}
