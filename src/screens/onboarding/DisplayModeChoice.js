import { ChoiceRow, RowGroup } from '../../components/common';
import { useDisplayMode } from '../../hooks/useDisplayMode';

const DisplayModeChoice = () => {
  const [displayMode, chooseDisplayMode] = useDisplayMode();
  return (
    <RowGroup>
      <ChoiceRow
        role="radio"
        icon="format-font"
        title="Standard"
        subtitle="More on each screen"
        checked={displayMode === 'standard'}
        onPress={() => chooseDisplayMode('standard')}
      />
      <ChoiceRow
        role="radio"
        icon="format-font-size-increase"
        tone="accent"
        title="Large"
        subtitle="Bigger text and buttons, and a simpler Home"
        checked={displayMode === 'large'}
        onPress={() => chooseDisplayMode('large')}
      />
    </RowGroup>
  );
};

export default DisplayModeChoice;
