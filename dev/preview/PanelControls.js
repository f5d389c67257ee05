import { useState, useSyncExternalStore } from 'react';
import { devApi } from './devApi';

/** Returns the current state of a stand-in or service that has `subscribe` and `getState`. */
export const useObservedState = observable =>
  useSyncExternalStore(observable.subscribe, observable.getState);

/** Returns `runAction`, which resolves to whether `action` succeeded, and the alert of its failure. */
const useReportedAction = action => {
  const [errorMessage, setErrorMessage] = useState(null);

  const runAction = async (...parameters) => {
    setErrorMessage(null);
    try {
      await action(...parameters);
      return true;
    } catch (error) {
      setErrorMessage(error.response?.data?.message ?? error.message);
      return false;
    }
  };

  return {
    runAction,
    errorAlert: errorMessage && <p role="alert">{errorMessage}</p>,
  };
};

export const PanelSection = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

/** Is disabled while an asynchronous `onPress` runs, and shows its error or a check mark. */
export const PanelButton = ({ label, onPress, selected }) => {
  const { runAction, errorAlert } = useReportedAction(onPress);
  const [isRunning, setIsRunning] = useState(false);
  const [isDone, setIsDone] = useState(false);

  const handleClick = async () => {
    setIsRunning(true);
    setIsDone(await runAction());
    setIsRunning(false);
  };

  return (
    <>
      <button
        type="button"
        className={isDone ? 'done' : undefined}
        aria-pressed={selected}
        disabled={isRunning}
        onClick={handleClick}
        onMouseLeave={() => setIsDone(false)}
      >
        {label}
      </button>
      {errorAlert}
    </>
  );
};

/** One button per entry of `labelsByPath`, which posts the signed-in `userId` to that route. */
export const AccountButtons = ({ session, labelsByPath }) =>
  Object.entries(labelsByPath).map(([path, label]) => (
    <PanelButton
      key={path}
      label={label}
      onPress={() => devApi.post(path, { userId: session.getUserId() })}
    />
  ));

export const PanelToggle = ({ label, checked = false, onChange }) => {
  const { runAction, errorAlert } = useReportedAction(onChange);
  return (
    <>
      <label>
        <input
          type="checkbox"
          checked={checked}
          onChange={event => runAction(event.target.checked)}
        />{' '}
        {label}
      </label>
      {errorAlert}
    </>
  );
};
