import { useHasExactAlarmPermission } from '../../hooks/useMedications';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import NotificationPrompt from '../account/NotificationPrompt';
import { Button, Notice } from '../common';

/** Says when a phone setting blocks or delays reminders. */
const ReminderNotices = () => {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const hasExactAlarmPermission = useHasExactAlarmPermission();

  if (permission === 'granted' && hasExactAlarmPermission === false) {
    return (
      <Notice
        icon="alarm"
        title="Reminders may come late"
        message="Allow “Alarms & reminders” for Ringwell, so that they arrive on the minute."
      >
        <Button
          compact
          variant="outline"
          label="Open Settings"
          onPress={() => notifications.openExactAlarmSettings()}
        />
      </Notice>
    );
  }
  return (
    <NotificationPrompt message="Without them, we can’t remind you when a dose is due." />
  );
};

export default ReminderNotices;
