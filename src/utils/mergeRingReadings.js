const isLater = (instant, otherInstant) =>
  !otherInstant || new Date(instant) > new Date(otherInstant);

const getStatus = (value, low, high = Infinity) => {
  if (value > high) {
    return 'high';
  }
  return value < low ? 'low' : 'in_range';
};

const mergeValue = (latest, reading, low, high) =>
  reading && isLater(reading.startAt, latest?.at)
    ? {
        value: reading.value,
        at: reading.startAt,
        status: getStatus(reading.value, low, high),
        sparkline: latest?.sparkline ?? [],
      }
    : latest;

/** Returns the server's `vitals`, with each value replaced by a newer one read on this phone. */
export const mergeRingReadings = (vitals, { hr, spo2, sleep }, limits) => ({
  ...vitals,
  hr: mergeValue(vitals.hr, hr, limits.hrLow, limits.hrHigh),
  spo2: mergeValue(vitals.spo2, spo2, limits.spo2Low),
  lastNight:
    sleep && isLater(sleep.endAt, vitals.lastNight?.endAt)
      ? { ...sleep, minutesAsleep: sleep.asleepMinutes }
      : vitals.lastNight,
});
