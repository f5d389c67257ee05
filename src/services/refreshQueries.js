/**
 * Refetches the queries under `queryKey` after a change on the server. Invalidation alone lets a
 * query's first request finish, although that request may have read the state before the change.
 */
export const refreshQueries = async (queryClient, queryKey) => {
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
};
