import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { findLastNight } from '../services/readings/latestReadings';
import { getDayOffset } from '../utils/dates';
import { useServices } from './useServices';

/** @returns {import('../services/ring/RingService').RingState} */
export const useRingState = () => {
  const { ring } = useServices();
  return useSyncExternalStore(ring.subscribe, ring.getState);
};

/**
 * Returns the newest heart rate and SpO2 that this phone has read, and last night's sleep while
 * any reading is unsent. Each is null when there is none; show it when it is newer than the server's.
 */
export const useLatestRingReadings = timeZone => {
  const { latestReadings, unsentCount } = useRingState();
  const { hr, spo2, sleepSegments } = latestReadings;
  const isToday = instant => getDayOffset(instant, timeZone) === 0;
  const sleep = unsentCount > 0 ? findLastNight(sleepSegments, isToday) : null;
  return { hr, spo2, sleep };
};

export const useUnpairRing = () => {
  const { ring } = useServices();
  return useMutation({ mutationFn: () => ring.unpair() });
};
