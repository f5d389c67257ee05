import { fetchCreditEntries } from '../api/credits';
import { PROFILE_QUERY_KEY } from '../api/profile';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export const useCreditEntries = () => {
  const { http, queryClient } = useServices();
  const fetchPage = cursor => {
    // The balance is in the profile, and must not lag behind the ledger.
    queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    return fetchCreditEntries(http, cursor);
  };
  return usePagedQuery({
    queryKey: ['credits'],
    fetchPage,
    staleTime: 0,
    meta: { persist: true },
  });
};
