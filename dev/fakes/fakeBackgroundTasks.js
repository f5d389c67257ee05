import { createObservable } from '../../src/services/createObservable';

/** @import {BackgroundTasks} from '../../src/services/interfaces' */

/**
 * `runPeriodicTask()` calls the registered task, as the system's scheduler does.
 * @returns {BackgroundTasks} The stand-in.
 */
export const createFakeBackgroundTasks = () => {
  const state = createObservable({
    periodicTask: null,
    foregroundNotice: null,
  });
  const { getState, setState } = state;

  return {
    ...state,
    registerPeriodicTask: async periodicTask => setState({ periodicTask }),
    startForegroundService: async foregroundNotice =>
      setState({ foregroundNotice }),
    stopForegroundService: async () => setState({ foregroundNotice: null }),
    runPeriodicTask: () => getState().periodicTask(),
  };
};
