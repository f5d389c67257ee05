import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchDrug,
  fetchDrugCategories,
  fetchOrderedDrugs,
  searchDrugs,
} from '../api/drugs';
import { MINUTE_MS } from '../utils/timeUnits';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const SEARCH_CACHE_TIME_MS = 5 * MINUTE_MS;

const selectSearchResult = ({ pages }) => {
  // An import between two pages can move an item onto both.
  const drugsById = new Map(
    pages.flatMap(page => page.items).map(drug => [drug.id, drug]),
  );
  return { ...pages[0], items: [...drugsById.values()] };
};

/** Returns a paged query of drugs, with the `correctedQuery` and `isPartialMatch` of the search. */
export const useDrugSearch = ({ searchText, category }) => {
  const { http } = useServices();
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: ['drugs', 'search', searchText, category],
    fetchPage: cursor => searchDrugs(http, { q: searchText, category, cursor }),
    select: selectSearchResult,
    // Offline, the previous results would stay on screen as the answer to another search.
    placeholderData: isOnline ? keepPreviousData : undefined,
    gcTime: SEARCH_CACHE_TIME_MS,
    meta: { persist: !searchText && !category },
  });
  return {
    ...query,
    data: query.data?.items,
    correctedQuery: query.data?.correctedQuery,
    isPartialMatch: query.data?.isPartialMatch,
  };
};

export const useDrug = drugId => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['drugs', 'detail', drugId],
    queryFn: () => fetchDrug(http, drugId),
    // Choosing another pack shows it at once, from the pack list that is already loaded.
    placeholderData: previous => {
      const pack = previous?.packs.find(({ id }) => id === drugId);
      return pack && { ...previous, drug: { ...previous.drug, ...pack } };
    },
  });
};

export const useDrugCategories = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['drugCategories'],
    queryFn: () => fetchDrugCategories(http),
    meta: { persist: true },
  });
};

export const useOrderedDrugs = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: ['orders', 'drugs'],
    queryFn: () => fetchOrderedDrugs(http),
    meta: { persist: true },
  });
};
