import { Screen } from '../../components/common';
import PairingHero from '../../components/ring/PairingHero';
import { useDisplay } from '../../theme';

/** The layout that every pairing step shares. `progress` goes under the message. */
const PairingFrame = ({ footer, progress, children, ...hero }) => {
  const { isVeryNarrow } = useDisplay();
  return (
    <Screen
      title={isVeryNarrow ? 'Pairing' : 'Pair your ring'}
      readAloudText={`${hero.title}. ${hero.message}`}
      offlineMessage="You need a connection to pair a ring."
      footer={footer}
    >
      <PairingHero {...hero}>{progress}</PairingHero>
      {children}
    </Screen>
  );
};

export default PairingFrame;
