import { v4 as createUuid } from 'uuid';
import { deleteMeasurement, postMeasurement } from '../api/measurements';
import {
  measurementChangeQueued,
  measurementChangeRemoved,
  measurementChangeUpdated,
  selectMeasurementChanges,
} from '../store/measurementChangesSlice';
import { getErrorMessage } from '../utils/errors';
import { MINUTE_MS } from '../utils/timeUnits';
import { cacheMeasurementChange } from './measurementCache';
import { createSendQueue } from './sendQueue';

/**
 * Returns `measuredAt` moved from the phone's clock to the server's. Returns undefined when the
 * clocks agree, since the phone's clock was then corrected by an unknown amount.
 */
const convertToServerClock = (measuredAt, serverTime) => {
  const offsetMs = serverTime - Date.now();
  const instant = Math.min(Date.parse(measuredAt) + offsetMs, serverTime);
  return Math.abs(offsetMs) > MINUTE_MS
    ? new Date(instant).toISOString()
    : undefined;
};

/**
 * Stores new, edited and deleted blood pressure and glucose readings on the phone, and sends them
 * when it can. A reading that the server refuses stays until the patient edits or deletes it.
 */
export const createMeasurementLog = ({
  http,
  store,
  persistor,
  queryClient,
  reportError,
}) => {
  const listChanges = () => selectMeasurementChanges(store.getState());

  // The form has validated `measuredAt`, so its refusal means that the phone's clock is wrong.
  const sendMeasurement = measurement =>
    postMeasurement(http, measurement).catch(error => {
      if (!error.details?.fields?.measuredAt) {
        throw error;
      }
      const measuredAt = convertToServerClock(
        measurement.measuredAt,
        error.serverTime,
      );
      return postMeasurement(http, { ...measurement, measuredAt });
    });

  // An unsent reading is deleted on the server too, since only the response to it may have been lost.
  const sendDeletion = measurement =>
    deleteMeasurement(http, measurement.id).catch(error => {
      if (error.status !== 404) {
        throw error;
      }
    });

  const sendChange = async ({ changeId, measurement, isDeletion }) => {
    if (isDeletion) {
      await sendDeletion(measurement);
      cacheMeasurementChange(queryClient, { measurement, isDeletion });
    } else {
      const stored = await sendMeasurement(measurement);
      cacheMeasurementChange(queryClient, { measurement: stored });
    }
    store.dispatch(measurementChangeRemoved(changeId));
  };

  const handleRefused = ({ changeId, isDeletion }, error) =>
    store.dispatch(
      isDeletion
        ? measurementChangeRemoved(changeId)
        : measurementChangeUpdated({
            changeId,
            refusal: getErrorMessage(error),
          }),
    );

  const { enqueue, flush, start, stop } = createSendQueue({
    store,
    persistor,
    reportError,
    listPending: () => listChanges().filter(({ refusal }) => !refusal),
    sendItem: sendChange,
    onDelayed: ({ changeId }) =>
      store.dispatch(measurementChangeUpdated({ changeId, isDelayed: true })),
    onRefused: handleRefused,
  });

  const queueChange = (measurement, isDeletion) =>
    enqueue(
      measurementChangeQueued({
        changeId: createUuid(),
        measurement,
        isDeletion,
      }),
    );

  return {
    flush,
    start,
    stop,
    saveMeasurement: measurement => queueChange(measurement, false),
    deleteMeasurement: ({ id, kind }) => queueChange({ id, kind }, true),
    countUnsent: () => listChanges().length,
  };
};
