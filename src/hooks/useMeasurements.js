import { useMutation } from '@tanstack/react-query';
import {
  createMeasurement,
  deleteMeasurement,
  fetchMeasurements,
  updateMeasurement,
} from '../api/measurements';
import { getPatientQueryOptions } from '../api/patientPath';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const AFFECTED_QUERY_NAMES = ['measurements', 'trends', 'alerts', 'home'];

/** Lists the blood pressure or glucose readings of the patient, or those that `ownerId` shares. */
export const useMeasurements = (kind, ownerId) => {
  const { http } = useServices();
  return usePagedQuery({
    ...getPatientQueryOptions(['measurements', kind], ownerId),
    fetchPage: cursor => fetchMeasurements(http, { kind, cursor }, ownerId),
  });
};

const useMeasurementMutation = request => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: variables => request(http, variables),
    onSuccess: () =>
      AFFECTED_QUERY_NAMES.forEach(name =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      ),
  });
};

export const useSaveMeasurement = ({ isNew }) =>
  useMeasurementMutation(isNew ? createMeasurement : updateMeasurement);

export const useDeleteMeasurement = () =>
  useMeasurementMutation(deleteMeasurement);
