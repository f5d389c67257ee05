// Every `ownerId` parameter is optional and selects the reports that a patient shares with this viewer.
import { useMutation, useQuery } from '@tanstack/react-query';
import { getPatientQueryOptions } from '../api/patientPath';
import { fetchReport, fetchReports, shareReport } from '../api/reports';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const EXPLANATION_POLL_INTERVAL_MS = 30_000;

/** Lists every report, or those of one `period`. */
export const useReports = ({ period, ownerId }) => {
  const { http } = useServices();
  return usePagedQuery({
    ...getPatientQueryOptions(['reports', 'list', period ?? 'all'], ownerId),
    fetchPage: cursor => fetchReports(http, { period, cursor }, ownerId),
  });
};

export const useReport = (reportId, ownerId) => {
  const { http } = useServices();
  return useQuery({
    ...getPatientQueryOptions(['reports', 'detail', reportId], ownerId),
    queryFn: () => fetchReport(http, reportId, ownerId),
    refetchInterval: query =>
      Boolean(query.state.data?.isExplanationPending) &&
      EXPLANATION_POLL_INTERVAL_MS,
  });
};

export const useShareReport = reportId => {
  const { http } = useServices();
  return useMutation({ mutationFn: () => shareReport(http, reportId) });
};
