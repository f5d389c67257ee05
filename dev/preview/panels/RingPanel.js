import { SCENARIOS } from '../../fakes/ringSimulator/scenarios';
import { PanelButton, PanelSection, useObservedState } from '../PanelControls';

const RingPanel = ({ services: { bluetooth } }) => {
  const scenario = useObservedState(bluetooth.scenario);
  return (
    <PanelSection title="Ring simulator">
      {Object.entries(SCENARIOS).map(([name, { label }]) => (
        <PanelButton
          key={name}
          label={label}
          selected={name === scenario.name}
          onPress={() => bluetooth.setScenario(name)}
        />
      ))}
      <p>{SCENARIOS[scenario.name].hint}</p>
    </PanelSection>
  );
};

export default RingPanel;
