import { useQuery } from '@tanstack/react-query';
import { fetchPrescription } from '../api/prescriptions';
import { useServices } from './useServices';

/** Stays idle without a `prescriptionId`. */
export const usePrescription = prescriptionId => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['prescriptions', prescriptionId],
    queryFn: () => fetchPrescription(http, prescriptionId),
    enabled: Boolean(prescriptionId),
  });
};
