import { useDoseReminders } from '../../hooks/useMedications';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSocketInvalidation } from '../../hooks/useSocketEvent';

const RENEWALS_KEY = ['medications', 'renewal'];

const MedicationsEffects = () => {
  useSocketInvalidation('medication:update', [['medications']]);
  useSocketInvalidation('order:state', [RENEWALS_KEY]);
  useSocketInvalidation('consultation:changed', [RENEWALS_KEY]);
  useDoseReminders(useNotificationPermission().permission);
  return null;
};

export default MedicationsEffects;
