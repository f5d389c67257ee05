import { devApi } from '../devApi';
import { PanelButton, PanelSection } from '../PanelControls';

const VitalsPanel = ({ services: { session } }) => {
  const postForAccount = path =>
    devApi.post(path, { userId: session.getUserId() });
  return (
    <PanelSection title="Alerts">
      <PanelButton
        label="No readings for a day"
        onPress={() => postForAccount('/dev/ring-outage')}
      />
      <PanelButton
        label="Skip the wait for SMS"
        onPress={() => postForAccount('/dev/alert-escalation')}
      />
      <p>The ring simulator raises the heart-rate and oxygen alerts.</p>
    </PanelSection>
  );
};

export default VitalsPanel;
