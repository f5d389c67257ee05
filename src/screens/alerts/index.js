import { useInvalidateAlerts } from '../../hooks/useAlerts';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import AlertDetailScreen from './AlertDetailScreen';
import AlertsScreen from './AlertsScreen';

const AlertEffects = () => {
  const invalidateAlerts = useInvalidateAlerts();
  const handleAlertEvent = alert => invalidateAlerts(alert.ownerId);
  useSocketEvent('alert:new', handleAlertEvent);
  useSocketEvent('alert:updated', handleAlertEvent);
  return null;
};

export default {
  screens: { Alerts: AlertsScreen, AlertDetail: AlertDetailScreen },
  notificationTargets: {
    alert: ({ alertId, ownerId }) => ({
      name: 'AlertDetail',
      params: { alertId, ownerId },
    }),
  },
  Effects: AlertEffects,
};
