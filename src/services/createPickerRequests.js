import { useSyncExternalStore } from 'react';
import { createObservable } from './createObservable';

/**
 * Connects the promise-based `pickDate` and `pickTime` to a `Host` component.
 * `useRequest` returns the open request, or null; the host answers it by
 * calling `request.resolve` with a Date or null.
 * @returns {{pickDate: (options: object) => Promise<Date | null>, pickTime: (options: object) => Promise<Date | null>, useRequest: () => object | null}} The two methods and the host's hook.
 */
export const createPickerRequests = () => {
  const { getState, setState, subscribe } = createObservable({ request: null });
  let requestCount = 0;

  const openRequest = (mode, options) =>
    new Promise(resolve => {
      getState().request?.resolve(null);
      const closeRequest = date => {
        setState({ request: null });
        resolve(date);
      };
      requestCount += 1;
      setState({
        request: { ...options, id: requestCount, mode, resolve: closeRequest },
      });
    });

  return {
    pickDate: options => openRequest('date', options),
    pickTime: options => openRequest('time', options),
    useRequest: () => useSyncExternalStore(subscribe, getState).request,
  };
};
