/** Returns `path` for the signed-in patient, or its family-viewer form when `ownerId` is given. */
export const getPatientPath = (path, ownerId) =>
  ownerId ? `/shared-patients/${ownerId}${path}` : path;

/** Returns the query key and cache policy of `queryKey`. A viewer's data is never persisted. */
export const getPatientQueryOptions = (queryKey, ownerId) => ({
  queryKey: ownerId ? ['shared', ownerId, ...queryKey] : queryKey,
  meta: { persist: !ownerId },
});
