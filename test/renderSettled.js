import { notifyManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { setTestTimeout } from './testTimers';

// With a cold cache, a render can wait for a library module to be transformed.
configure({ asyncUtilTimeout: 15_000 });

// Query results arrive outside any user event, so their renders need their own act().
notifyManager.setNotifyFunction(notify => act(notify));

// So do the updates that FlashList and the stack navigator make in an animation frame.
beforeEach(() => {
  global.requestAnimationFrame = callback =>
    setTestTimeout(() =>
      act(() => {
        callback(Date.now());
      }),
    );
});

/** Renders `element`, and resolves once the promises that its effects start have settled. */
export const renderSettled = async element => {
  render(element);
  await act(async () => {});
};
