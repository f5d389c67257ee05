import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createRecord,
  deleteRecord,
  fetchRecord,
  fetchRecords,
} from '../api/records';
import { findCachedItem } from '../services/findCachedItem';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const LIST_KEY = ['records', 'list'];

/** The patient's records, latest date first; `type` selects one type. */
export const useRecords = type => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: [...LIST_KEY, type ?? 'all'],
    fetchPage: cursor => fetchRecords(http, { type, cursor }),
    meta: { persist: true },
  });
};

export const useRecord = recordId => {
  const { http, queryClient } = useServices();
  return useQuery({
    queryKey: ['records', 'detail', recordId],
    queryFn: () => fetchRecord(http, recordId),
    ...findCachedItem(queryClient, LIST_KEY, recordId),
  });
};

const useRecordMutation = request => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: argument => request(http, argument),
    // A request whose response was lost may have changed the list too.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
};

export const useCreateRecord = () => useRecordMutation(createRecord);

export const useDeleteRecord = () => useRecordMutation(deleteRecord);
