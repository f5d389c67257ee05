/**
 * Returns the query options that start a detail query from the item `id` of a cached paged list
 * under `listKey`, so that the detail opens at once and offline.
 */
export const findCachedItem = (queryClient, listKey, id) => {
  for (const [queryKey, data] of queryClient.getQueriesData({
    queryKey: listKey,
  })) {
    const item = data?.pages
      .flatMap(page => page.items)
      .find(candidate => candidate.id === id);
    if (item) {
      const { dataUpdatedAt, isInvalidated } =
        queryClient.getQueryState(queryKey);
      return {
        initialData: item,
        initialDataUpdatedAt: dataUpdatedAt,
        refetchOnMount: isInvalidated ? 'always' : true,
      };
    }
  }
  return {};
};
