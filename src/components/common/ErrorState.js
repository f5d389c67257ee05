import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import EmptyState from './EmptyState';

const ErrorState = ({
  title = 'We couldn’t load this',
  error,
  message = getErrorMessage(error),
  onRetry,
  retrying,
}) => {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      actionLabel={onRetry && 'Try again'}
      actionIcon="refresh"
      actionLoading={retrying}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
