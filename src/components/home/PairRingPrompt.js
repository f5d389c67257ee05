import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useDisplay } from '../../theme';
import { EmptyState, RingIllustration } from '../common';

const PairRingPrompt = () => {
  const { isLarge, isShort } = useDisplay();
  const regularSize = isLarge ? 96 : 140;
  const openRoute = useOpenRoute();
  return (
    <EmptyState
      illustration={<RingIllustration size={isShort ? 56 : regularSize} />}
      title="Let your ring do the work"
      message="It measures your heart rate, blood oxygen and sleep, day and night."
      actionLabel="Pair your ring"
      actionIcon="bluetooth"
      onAction={() => openRoute('RingPairing')}
    />
  );
};

export default PairRingPrompt;
