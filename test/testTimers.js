// Timeouts that a library gives no way to cancel, and that must not fire during a later test.
const pendingCancellations = new Set();

/** Like `setTimeout`, but `clearTestTimeouts` cancels it. */
export const setTestTimeout = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  // A test can switch between real and fake timers, and each clears only its own.
  const clearTimer = clearTimeout;
  pendingCancellations.add(() => clearTimer(timer));
  return timer;
};

export const clearTestTimeouts = () => {
  pendingCancellations.forEach(cancelTimeout => cancelTimeout());
  pendingCancellations.clear();
};
