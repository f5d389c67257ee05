import { useEffect } from 'react';
import { showToast } from '../components/common';
import { useServices } from '../hooks/useServices';
import { openRoute } from '../utils/routes';
import { notificationTargets } from './areas';
import { navigationRef } from './navigationRef';

const openNotification = press => {
  const target = press && notificationTargets[press.data.kind]?.(press.data);
  if (target) {
    openRoute(navigationRef, target.name, target.params);
  }
};

/** Opens the target of a tapped notification, including the one that launched the app. */
export const useNotificationRouting = () => {
  const { notifications, push, reportError } = useServices();

  useEffect(() => {
    notifications.getInitialPress().then(openNotification).catch(reportError);
    return notifications.onPress(openNotification);
  }, [notifications, reportError]);

  useEffect(
    () =>
      push.onMessage(async ({ title }) => {
        // Without the permission, a toast is the only sign of the notification.
        if ((await notifications.getPermission()) !== 'granted') {
          showToast(title, { type: 'info' });
        }
      }),
    [notifications, push],
  );
};
