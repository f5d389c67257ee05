import { useSelector } from 'react-redux';
import { fetchMeasurements } from '../api/measurements';
import { getPatientQueryOptions } from '../api/patientPath';
import {
  applyMeasurementChange,
  getMeasurementsKey,
} from '../services/measurementCache';
import { selectMeasurementChanges } from '../store/measurementChangesSlice';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

/**
 * Lists the blood pressure or glucose readings that `ownerId` shares, or else the patient's own with
 * the changes that the server has not confirmed yet.
 */
export const useMeasurements = (kind, ownerId) => {
  const { http } = useServices();
  const query = usePagedQuery({
    ...getPatientQueryOptions(getMeasurementsKey(kind), ownerId),
    fetchPage: cursor => fetchMeasurements(http, { kind, cursor }, ownerId),
  });
  const changes = useSelector(selectMeasurementChanges).filter(
    ({ measurement }) => measurement.kind === kind,
  );
  if (ownerId || changes.length === 0) {
    return query;
  }
  const data = changes.reduce(applyMeasurementChange, query.data ?? []);
  // An empty result would claim that a list which never loaded has no readings.
  return data.length > 0 || query.data ? { ...query, data } : query;
};

/** Returns the patient's unconfirmed changes, each with a `status`: "sending", "waiting" or "refused". */
export const useMeasurementChanges = () => {
  const isOnline = useIsOnline();
  const getStatus = ({ refusal, isDelayed }) => {
    if (refusal) {
      return 'refused';
    }
    return isDelayed || !isOnline ? 'waiting' : 'sending';
  };
  return useSelector(selectMeasurementChanges).map(change => ({
    ...change,
    status: getStatus(change),
  }));
};

/** Returns the unconfirmed change to the reading `measurementId`, if it has one. */
export const useMeasurementChange = measurementId =>
  useMeasurementChanges().find(
    ({ measurement }) => measurement.id === measurementId,
  );
