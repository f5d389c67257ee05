import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import {
  createExportUrl,
  deleteAccount,
  fetchAccessLog,
  fetchSignedInPhones,
  recordConsent,
  requestDeletionCode,
  signOutPhone,
} from '../api/privacy';
import { usePagedQuery } from './usePagedQuery';
import { useProfileMutation } from './useProfile';
import { useServices } from './useServices';

const SIGNED_IN_PHONES_QUERY_KEY = ['signedInPhones'];

export const useRecordConsent = () => useProfileMutation(recordConsent);

export const useAccessLog = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: ['accessLog'],
    fetchPage: cursor => fetchAccessLog(http, cursor),
    staleTime: 0,
  });
};

export const useSignedInPhones = () => {
  const { http } = useServices();
  return usePagedQuery({
    queryKey: SIGNED_IN_PHONES_QUERY_KEY,
    fetchPage: cursor => fetchSignedInPhones(http, cursor),
    staleTime: 0,
  });
};

export const useSignOutPhone = () => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: sessionId => signOutPhone(http, sessionId),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: SIGNED_IN_PHONES_QUERY_KEY });
    },
  });
};

/** Hands the download to the browser, which streams a file of any size. */
export const useDownloadExport = () => {
  const { http } = useServices();
  return useMutation({
    mutationFn: async () => Linking.openURL(await createExportUrl(http)),
  });
};

export const useRequestDeletionCode = () => {
  const { http } = useServices();
  return useMutation({ mutationFn: () => requestDeletionCode(http) });
};

export const useDeleteAccount = () => {
  const { http, session } = useServices();
  return useMutation({
    mutationFn: code => session.deleteAccount(() => deleteAccount(http, code)),
  });
};
