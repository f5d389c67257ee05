import { checkHealth } from '../../../src/api/config';
import {
  PanelButton,
  PanelSection,
  PanelToggle,
  useObservedState,
} from '../PanelControls';

const PhonePanel = ({ services, network }) => {
  const {
    http,
    notifications,
    permissions,
    queryClient,
    ring,
    session,
    socket,
  } = services;
  const { isOffline } = useObservedState(network);
  const { bluetooth, camera } = useObservedState(permissions);
  const { permission, displayed } = useObservedState(notifications);

  const handleOfflineChange = async nextIsOffline => {
    network.setState({ isOffline: nextIsOffline });
    if (nextIsOffline) {
      socket.disconnect();
      // The failure makes the app notice at once.
      await checkHealth(http).catch(() => {});
    } else if (session.getUserId()) {
      socket.connect();
    }
  };

  // A phone's permissions change in Settings, and the app reads them again when it returns.
  const changePermission = (adapter, changes) => {
    adapter.setState(changes);
    queryClient.invalidateQueries();
    ring.sync();
  };

  return (
    <>
      <PanelSection title="Phone">
        <PanelToggle
          label="Offline"
          checked={isOffline}
          onChange={handleOfflineChange}
        />
        <PanelToggle
          label="Deny Bluetooth permission"
          checked={bluetooth !== 'granted'}
          onChange={isDenied =>
            changePermission(permissions, {
              bluetooth: isDenied ? 'blocked' : 'granted',
            })
          }
        />
        <PanelToggle
          label="Deny camera permission"
          checked={camera !== 'granted'}
          onChange={isDenied =>
            changePermission(permissions, {
              camera: isDenied ? 'blocked' : 'granted',
            })
          }
        />
        <PanelToggle
          label="Deny notifications"
          checked={permission !== 'granted'}
          onChange={isDenied =>
            changePermission(notifications, {
              permission: isDenied ? 'denied' : 'granted',
            })
          }
        />
      </PanelSection>
      <PanelSection title="Notifications">
        {displayed.length === 0 && (
          <p>Notifications appear here. Click one to open it.</p>
        )}
        {displayed
          .slice(-5)
          .reverse()
          .map(({ id, title, body }) => (
            <PanelButton
              key={id}
              label={`${title}: ${body}`}
              onPress={() => notifications.pressNotification(id)}
            />
          ))}
      </PanelSection>
    </>
  );
};

export default PhonePanel;
