import { Screen } from '../../components/common';
import PairingHero from '../../components/ring/PairingHero';

/** The layout that every pairing step shares. `progress` goes under the message. */
const PairingFrame = ({ footer, progress, children, ...hero }) => (
  <Screen
    title="Pair your ring"
    readAloudText={`${hero.title}. ${hero.message}`}
    offlineMessage="You need a connection to pair a ring."
    footer={footer}
  >
    <PairingHero {...hero}>{progress}</PairingHero>
    {children}
  </Screen>
);

export default PairingFrame;
