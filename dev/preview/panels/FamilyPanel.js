import { devApi } from '../devApi';
import { PanelButton, PanelSection } from '../PanelControls';

const FamilyPanel = ({ services }) => (
  <PanelSection title="Family">
    <PanelButton
      label="A viewer sends encouragement"
      onPress={() =>
        devApi.post('/dev/encouragements', {
          userId: services.session.getUserId(),
        })
      }
    />
  </PanelSection>
);

export default FamilyPanel;
