import { useAcknowledgeAlert } from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { Button, showErrorToast } from '../common';

export const AcknowledgeButton = ({ alertId }) => {
  const { mutate, isPending } = useAcknowledgeAlert(alertId);
  const isOnline = useIsOnline();
  return (
    <Button
      icon="check"
      label="Acknowledge"
      disabled={!isOnline}
      loading={isPending}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
};

export const AskManagerButton = ({ alertId }) => {
  const openRoute = useOpenRoute();
  return (
    <Button
      variant="outline"
      icon="message-outline"
      label="Ask manager"
      onPress={() => openRoute('Care', { section: 'chat', alertId })}
    />
  );
};
