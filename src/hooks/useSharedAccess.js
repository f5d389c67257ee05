import { useEffect, useEffectEvent } from 'react';
import { eraseSharedData, SHARE_GRANTS_QUERY_KEY } from './useFamily';
import { useServices } from './useServices';
import { useSocketEvent } from './useSocketEvent';

/** Whether `error` says that the grant was revoked or its owner's account is gone. */
export const isAccessEnded = error =>
  error?.code === 'grant_revoked' || error?.code === 'not_found';

/**
 * Erases what is cached about a patient as soon as her grant changes. The socket usually tells;
 * a phone that missed the event learns it from the next refused request.
 * @param {(ownerId: string) => void} onAccessChanged
 */
export const useSharedAccess = onAccessChanged => {
  const { queryClient } = useServices();

  const handleAccessChange = ownerId => {
    eraseSharedData(queryClient, ownerId);
    onAccessChanged(ownerId);
  };

  useSocketEvent('grant:changed', ({ ownerId }) => {
    queryClient.invalidateQueries({ queryKey: SHARE_GRANTS_QUERY_KEY });
    handleAccessChange(ownerId);
  });

  const handleQueryError = useEffectEvent(({ action, query }) => {
    const [rootKey, ownerId] = query.queryKey;
    const isRefusal = [403, 404].includes(action.error.status);
    // After the reset the query has no data, so its next refusal does not reset again.
    if (rootKey === 'shared' && isRefusal && query.state.data !== undefined) {
      handleAccessChange(ownerId);
    }
  });
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        // Other cache events fire during rendering, where an effect event must not be called.
        if (event.action?.type === 'error') {
          handleQueryError(event);
        }
      }),
    [queryClient],
  );
};
