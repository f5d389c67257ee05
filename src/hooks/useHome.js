import { useQuery } from '@tanstack/react-query';
import { fetchHome } from '../api/home';
import { getPatientQueryOptions } from '../api/patientPath';
import { useServices } from './useServices';

/** Queries the patient's Home, or the dashboard that `ownerId` shares with this viewer. */
export const useHome = (ownerId, options) => {
  const { http } = useServices();
  return useQuery({
    ...getPatientQueryOptions(['home'], ownerId),
    queryFn: () => fetchHome(http, ownerId),
    ...options,
  });
};
