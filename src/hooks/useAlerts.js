// Every `ownerId` parameter is optional and selects the alerts that a patient shares with this viewer.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  acknowledgeAlert,
  fetchAlert,
  fetchAlertLimits,
  fetchAlerts,
  markAlertSeen,
} from '../api/alerts';
import { getPatientQueryOptions } from '../api/patientPath';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const BACKGROUND_STATES = ['background', 'inactive'];

export const useAlerts = ownerId => {
  const { http } = useServices();
  return usePagedQuery({
    ...getPatientQueryOptions(['alerts', 'list'], ownerId),
    fetchPage: cursor => fetchAlerts(http, cursor, ownerId),
  });
};

const findCachedAlert = (queryClient, alertId, ownerId) => {
  const getData = queryKey =>
    queryClient.getQueryData(
      getPatientQueryOptions(queryKey, ownerId).queryKey,
    );
  return [
    ...(getData(['home'])?.openAlerts ?? []),
    ...(getData(['alerts', 'list'])?.pages.flatMap(page => page.items) ?? []),
  ].find(alert => alert.id === alertId);
};

/** Until the detail loads, and offline, `data` is the alert's cached summary. */
export const useAlert = (alertId, ownerId) => {
  const { http, queryClient } = useServices();
  return useQuery({
    ...getPatientQueryOptions(['alerts', 'detail', alertId], ownerId),
    queryFn: () => fetchAlert(http, alertId, ownerId),
    placeholderData: () => findCachedAlert(queryClient, alertId, ownerId),
  });
};

export const useAlertLimits = () => {
  const { http } = useServices();
  return useQuery({
    ...getPatientQueryOptions(['alerts', 'limits']),
    queryFn: () => fetchAlertLimits(http),
  });
};

/** Returns a function that refetches every query that shows the alerts of `ownerId`. */
export const useInvalidateAlerts = () => {
  const { queryClient } = useServices();
  return ownerId =>
    Promise.all(
      [['alerts'], ['home']].map(queryKey =>
        queryClient.invalidateQueries({
          queryKey: getPatientQueryOptions(queryKey, ownerId).queryKey,
        }),
      ),
    );
};

export const useAcknowledgeAlert = alertId => {
  const { http } = useServices();
  const invalidateAlerts = useInvalidateAlerts();
  return useMutation({
    mutationFn: () => acknowledgeAlert(http, alertId),
    onSuccess: () => invalidateAlerts(),
  });
};

/**
 * Reports `alert` as seen, once per notification and only in the foreground: a viewer who has seen
 * an alert gets no SMS for it.
 */
export const useMarkAlertSeen = (alert, ownerId) => {
  const { http } = useServices();
  const { mutate } = useMutation({
    mutationFn: alertId => markAlertSeen(http, alertId, ownerId),
  });
  const { id: alertId, notifiedAt } = alert ?? {};

  useEffect(() => {
    if (!alertId) {
      return undefined;
    }
    const markIfVisible = appState => {
      if (!BACKGROUND_STATES.includes(appState)) {
        mutate(alertId);
      }
    };
    markIfVisible(AppState.currentState);
    const subscription = AppState.addEventListener('change', markIfVisible);
    return () => subscription.remove();
  }, [alertId, notifiedAt, mutate]);
};
