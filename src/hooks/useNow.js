import { useEffect, useState } from 'react';

/** Returns the current epoch milliseconds, and re-renders every `intervalMs` so that ages stay true. */
export const useNow = (intervalMs = 30_000) => {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
};
