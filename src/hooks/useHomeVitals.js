import { mergeRingReadings } from '../utils/mergeRingReadings';
import { useLatestRingReadings } from './useRing';

/** Returns the vitals of `home`, updated with readings that this phone has not uploaded yet. */
export const useHomeVitals = (home, timeZone) => {
  const ringReadings = useLatestRingReadings(timeZone);
  return home && mergeRingReadings(home.vitals, ringReadings, home.alertLimits);
};
