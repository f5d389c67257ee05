/**
 * Creates an immutable state holder that `useSyncExternalStore` can read.
 * @template {object} State
 * @param {State} initialState The first snapshot.
 * @returns {{getState: () => State, setState: (changes: Partial<State>) => void, subscribe: (listener: () => void) => () => void}} The holder.
 */
export const createObservable = initialState => {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState: changes => {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
