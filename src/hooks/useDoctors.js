import { useQuery } from '@tanstack/react-query';
import { fetchDoctor, fetchDoctors } from '../api/doctors';
import { findCachedItem } from '../services/findCachedItem';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const LIST_KEY = ['doctors', 'list'];

export const useDoctors = area => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: [...LIST_KEY, area],
    fetchPage: cursor => fetchDoctors(http, { area, cursor }),
    meta: { persist: true },
  });
};

export const useDoctor = doctorId => {
  const { http, queryClient } = useServices();
  return useQuery({
    queryKey: ['doctors', 'detail', doctorId],
    queryFn: () => fetchDoctor(http, doctorId),
    ...findCachedItem(queryClient, LIST_KEY, doctorId),
  });
};
