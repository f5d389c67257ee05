import { useAlertedPatients } from '../../hooks/useFamily';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { IconButton } from '../common';

/** The bell. With no open alert of the user's own, it counts and opens those of a followed relative. */
const AlertsButton = ({ ownAlertCount }) => {
  const openRoute = useOpenRoute();
  const [alertedPatient] = useAlertedPatients();
  const relative = ownAlertCount ? undefined : alertedPatient;
  return (
    <IconButton
      icon="bell-outline"
      label="Alerts"
      variant="glass"
      badgeCount={relative?.openAlertCount ?? ownAlertCount}
      onPress={() =>
        openRoute('Alerts', relative && { ownerId: relative.ownerId })
      }
    />
  );
};

export default AlertsButton;
