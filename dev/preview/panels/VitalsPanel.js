import { AccountButtons, PanelSection } from '../PanelControls';

const ALERT_LABELS = {
  '/dev/ring-outage': 'No readings for a day',
  '/dev/alert-escalation': 'Skip the wait for SMS',
};

const VitalsPanel = ({ services: { session } }) => (
  <PanelSection title="Alerts">
    <AccountButtons session={session} labelsByPath={ALERT_LABELS} />
    <p>The ring simulator raises the heart-rate and oxygen alerts.</p>
  </PanelSection>
);

export default VitalsPanel;
