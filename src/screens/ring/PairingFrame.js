import { Screen } from '../../components/common';
import PairingHero from '../../components/ring/PairingHero';
import TipList from '../../components/ring/TipList';
import { describeNotices } from '../../content/ring';
import { useDisplay } from '../../theme';

/** The layout that every pairing step shares. `progress` goes under the message, and `tips` below it. */
const PairingFrame = ({ footer, progress, tips = [], children, ...hero }) => {
  const { isVeryNarrow } = useDisplay();
  return (
    <Screen
      title={isVeryNarrow ? 'Pairing' : 'Pair your ring'}
      readAloudText={describeNotices([hero, ...tips])}
      offlineMessage="You need a connection to pair a ring."
      footer={footer}
    >
      <PairingHero {...hero}>{progress}</PairingHero>
      <TipList tips={tips} />
      {children}
    </Screen>
  );
};

export default PairingFrame;
