import { useState, useSyncExternalStore } from 'react';

/** Returns the current state of a stand-in or service that has `subscribe` and `getState`. */
export const useObservedState = observable =>
  useSyncExternalStore(observable.subscribe, observable.getState);

export const PanelSection = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

/** Is disabled while an asynchronous `onPress` runs, and shows its error or a check mark. */
export const PanelButton = ({ label, onPress, selected, disabled = false }) => {
  const [isRunning, setIsRunning] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const handleClick = async () => {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await onPress();
      setIsDone(true);
    } catch (error) {
      setErrorMessage(error.response?.data?.message ?? error.message);
    } finally {
      setIsRunning(false);
    }
  };

  return (
    <>
      <button
        type="button"
        className={isDone ? 'done' : undefined}
        aria-pressed={selected}
        disabled={disabled || isRunning}
        onClick={handleClick}
        onMouseLeave={() => setIsDone(false)}
      >
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
};

export const PanelToggle = ({ label, checked, onChange }) => (
  <label>
    <input
      type="checkbox"
      checked={checked}
      onChange={event => onChange(event.target.checked)}
    />{' '}
    {label}
  </label>
);
