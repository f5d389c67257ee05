import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createShareGrant,
  fetchEncouragements,
  fetchSharedPatients,
  fetchShareGrants,
  leaveSharedPatient,
  revokeShareGrant,
  sendEncouragement,
  updateShareGrant,
} from '../api/family';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export const SHARE_GRANTS_QUERY_KEY = ['shareGrants'];
export const SHARED_PATIENTS_QUERY_KEY = ['sharedPatients'];
export const ENCOURAGEMENTS_QUERY_KEY = ['encouragements'];

const STATUS_REFRESH_INTERVAL_MS = 60_000;

export const useShareGrants = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: SHARE_GRANTS_QUERY_KEY,
    fetchPage: cursor => fetchShareGrants(http, cursor),
    meta: { persist: true },
  });
};

/** The people who share with this account. Never persisted, since access can end at any time. */
export const useSharedPatients = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: SHARED_PATIENTS_QUERY_KEY,
    queryFn: () => fetchSharedPatients(http),
    refetchInterval: query =>
      query.state.data?.length > 0 && STATUS_REFRESH_INTERVAL_MS,
  });
};

/** The followed people who have an open alert. */
export const useAlertedPatients = () =>
  useSharedPatients().data?.filter(patient => patient.openAlertCount > 0) ?? [];

export const useEncouragements = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: ENCOURAGEMENTS_QUERY_KEY,
    fetchPage: cursor => fetchEncouragements(http, cursor),
    meta: { persist: true },
  });
};

/** Drops everything cached about `ownerId`; mounted screens then ask the server again. */
export const eraseSharedData = (queryClient, ownerId) => {
  queryClient.resetQueries({ queryKey: ['shared', ownerId] });
  queryClient.resetQueries({ queryKey: SHARED_PATIENTS_QUERY_KEY });
};

const useGrantMutation = request => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: variables => request(http, variables),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: SHARE_GRANTS_QUERY_KEY }),
  });
};

export const useCreateShareGrant = () => useGrantMutation(createShareGrant);

export const useUpdateShareGrant = () => useGrantMutation(updateShareGrant);

export const useRevokeShareGrant = () => useGrantMutation(revokeShareGrant);

export const useLeaveSharedPatient = () => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: ownerId => leaveSharedPatient(http, ownerId),
    onSuccess: (_, ownerId) => eraseSharedData(queryClient, ownerId),
  });
};

export const useSendEncouragement = () => {
  const { http } = useServices();
  return useMutation({
    mutationFn: message => sendEncouragement(http, message),
  });
};
