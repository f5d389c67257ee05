import axios, { AxiosError } from 'axios';
import { createObservable } from '../../src/services/createObservable';

/** The real transports behind a switch: while `isOffline` is set, every request fails as it does without a network. */
export const createSwitchableNetwork = () => {
  const state = createObservable({ isOffline: false });
  const sendRequest = axios.getAdapter(axios.defaults.adapter);

  const httpAdapter = async request => {
    if (state.getState().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return sendRequest(request);
  };

  return { ...state, transports: { httpAdapter } };
};
