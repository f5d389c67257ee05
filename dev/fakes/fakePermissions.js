import { createObservable } from '../../src/services/createObservable';

/** @import {Permissions} from '../../src/services/interfaces' */

/**
 * `bluetooth` and `camera` are the statuses that checks and requests return.
 * @returns {Permissions} The stand-in.
 */
export const createFakePermissions = () => {
  const state = createObservable({
    bluetooth: 'granted',
    camera: 'granted',
    requests: [],
    openSettingsCount: 0,
  });
  const { getState, setState } = state;

  const requestPermission = async name => {
    setState({ requests: [...getState().requests, name] });
    return getState()[name];
  };

  return {
    ...state,
    checkBluetooth: async () => getState().bluetooth,
    requestBluetooth: () => requestPermission('bluetooth'),
    requestCamera: () => requestPermission('camera'),
    openSettings: async () =>
      setState({ openSettingsCount: getState().openSettingsCount + 1 }),
  };
};
