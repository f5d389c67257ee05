import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../api/config';
import { formatMoney } from '../utils/money';
import { HOUR_MS } from '../utils/timeUnits';
import { useServices } from './useServices';

export const useConfigQuery = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => fetchConfig(http),
    staleTime: HOUR_MS,
    meta: { persist: true },
  });
};

/**
 * Returns the server's `GET /config`. Signed-in screens mount only after it has loaded or been
 * restored from the cache, so it is always defined there, offline too.
 */
export const useConfig = () => useConfigQuery().data;

/** Returns a function that formats cents in the server's currency. */
export const useFormatMoney = () => {
  const { currency } = useConfig();
  return cents => formatMoney(cents, currency);
};
