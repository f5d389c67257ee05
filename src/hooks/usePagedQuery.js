import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = data => data.pages.flatMap(page => page.items);

/**
 * Queries a `{items, nextCursor}` list. `fetchPage(cursor)` returns one page; the result's `data` is
 * the flat array of loaded items. Other options go to `useInfiniteQuery`.
 */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    ...options,
  });
