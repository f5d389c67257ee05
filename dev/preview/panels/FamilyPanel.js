import { AccountButtons, PanelSection } from '../PanelControls';

const VIEWER_LABELS = { '/dev/encouragements': 'A viewer sends encouragement' };

const FamilyPanel = ({ services: { session } }) => (
  <PanelSection title="Family">
    <AccountButtons session={session} labelsByPath={VIEWER_LABELS} />
  </PanelSection>
);

export default FamilyPanel;
