import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/dates';
import AppText from './AppText';

/** States the age of `query.data` while it cannot be refreshed. */
const CachedAge = ({ query }) => {
  const isOnline = useIsOnline();
  const now = useNow();
  if (!query.dataUpdatedAt || (isOnline && !query.isRefetchError)) {
    return null;
  }
  return (
    <AppText variant="caption" align="center">
      {isOnline ? 'We couldn’t refresh this. ' : ''}Last updated{' '}
      {formatAge(query.dataUpdatedAt, undefined, now)}
    </AppText>
  );
};

export default CachedAge;
