import { useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchHealthSummary,
  fetchHealthSummaryPdf,
} from '../api/healthSummary';
import { useServices } from './useServices';

export const useHealthSummary = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['health-summary'],
    queryFn: () => fetchHealthSummary(http),
    staleTime: 0,
    meta: { persist: true },
  });
};

export const useShareHealthSummary = () => {
  const { http, share } = useServices();
  return useMutation({
    mutationFn: async () =>
      share.shareFile({
        fileName: 'health-summary.pdf',
        mimeType: 'application/pdf',
        base64: await fetchHealthSummaryPdf(http),
      }),
  });
};
