import { useEffect, useEffectEvent } from 'react';
import { refreshQueries } from '../services/refreshQueries';
import { useServices } from './useServices';

/** Calls the latest `listener` with the payload of each `event` while the component is mounted. */
export const useSocketEvent = (event, listener) => {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.on(event, payload => handleEvent(payload)),
    [socket, event],
  );
};

/** Refetches the queries under each of `queryKeys` when `event` arrives. */
export const useSocketInvalidation = (event, queryKeys) => {
  const { queryClient } = useServices();
  useSocketEvent(event, () =>
    queryKeys.forEach(queryKey => refreshQueries(queryClient, queryKey)),
  );
};
