import { MINUTE_MS } from '../../../utils/timeUnits';
import { createSpotReading, isPlausible } from '../../readings/createReading';

export const getMinuteStart = instant =>
  Math.floor(instant / MINUTE_MS) * MINUTE_MS;

const getMedian = values => {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)];
};

// Reduces a stream to one reading per kind and minute. The median keeps warm-up values
// and single glitches out of the reading.
export const createMinuteReducer = onReadings => {
  let minuteStart = null;
  let valuesByKind = {};
  let timer;

  const flushMinute = () => {
    clearTimeout(timer);
    const readings = Object.entries(valuesByKind).map(([kind, values]) =>
      createSpotReading(kind, getMedian(values), minuteStart),
    );
    minuteStart = null;
    valuesByKind = {};
    if (readings.length > 0) {
      onReadings(readings);
    }
  };

  const addValue = (kind, value) => {
    if (value === null || !isPlausible({ kind, value })) {
      return;
    }
    const now = Date.now();
    // Timers do not run in a suspended app, so a new minute also flushes the previous one.
    if (getMinuteStart(now) !== minuteStart) {
      flushMinute();
      minuteStart = getMinuteStart(now);
      timer = setTimeout(flushMinute, minuteStart + MINUTE_MS - now);
    }
    valuesByKind[kind] ??= [];
    valuesByKind[kind].push(value);
  };

  return { addValue, flushMinute };
};
