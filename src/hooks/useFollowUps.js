import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchFollowUp,
  fetchPastFollowUps,
  fetchPlannedFollowUps,
  markArticleRead,
} from '../api/followUps';
import { findCachedItem } from '../services/findCachedItem';
import { scheduleFollowUpReminders } from '../services/followUpReminders';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const LIST_KEY = ['followUps', 'list'];

const getDetailKey = followUpId => ['followUps', 'detail', followUpId];

export const usePlannedFollowUps = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: [...LIST_KEY, 'planned'],
    fetchPage: () => fetchPlannedFollowUps(http),
    meta: { persist: true },
  });
};

export const usePastFollowUps = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: [...LIST_KEY, 'past'],
    fetchPage: cursor => fetchPastFollowUps(http, cursor),
    meta: { persist: true },
  });
};

export const useFollowUp = followUpId => {
  const { http, queryClient } = useServices();
  return useQuery({
    queryKey: getDetailKey(followUpId),
    queryFn: () => fetchFollowUp(http, followUpId),
    ...findCachedItem(queryClient, LIST_KEY, followUpId),
  });
};

export const useMarkArticleRead = followUpId => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: () => markArticleRead(http, followUpId),
    onSuccess: followUp => {
      queryClient.setQueryData(getDetailKey(followUpId), followUp);
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
      queryClient.invalidateQueries({ queryKey: ['home'] });
    },
  });
};

/** Synchronizes the phone's reminders with the planned follow-ups. */
export const useFollowUpReminders = () => {
  const services = useServices();
  const { data: followUps, dataUpdatedAt } = usePlannedFollowUps();
  useEffect(() => {
    if (followUps) {
      scheduleFollowUpReminders(services, followUps).catch(
        services.reportError,
      );
    }
  }, [services, followUps, dataUpdatedAt]);
};
