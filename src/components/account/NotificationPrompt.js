import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button, Notice } from '../common';

/** Explains why notifications matter and asks for the permission; renders nothing once it is granted. */
const NotificationPrompt = ({
  message = 'Ringwell needs them to tell you about an alert or a reply straight away.',
}) => {
  const { permission, enable } = useNotificationPermission();
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="bell-off-outline"
      title="Notifications are off"
      message={message}
    >
      <Button
        compact
        variant="outline"
        label={
          permission === 'undetermined'
            ? 'Turn on notifications'
            : 'Open Settings'
        }
        onPress={enable}
      />
    </Notice>
  );
};

export default NotificationPrompt;
