import { useState } from 'react';
import { Button, Notice } from '../../components/common';
import FoundRings from '../../components/ring/FoundRings';
import RingHelpSheet from '../../components/ring/RingHelpSheet';
import ScanProgress from '../../components/ring/ScanProgress';
import { RING_HELP_STEPS } from '../../content/ring';
import { useRingState } from '../../hooks/useRing';
import PairingFrame from './PairingFrame';

const SCANNING = {
  title: 'Looking for your ring…',
  message: 'Keep it close to your phone.',
};
const FOUND = {
  title: 'Choose your ring below',
  message: 'It is usually the one with the strongest signal.',
};
const NONE_FOUND = {
  icon: 'magnify-close',
  tone: 'accent',
  title: 'No ring found',
  message: 'Make sure the ring is charged and nearby.',
  tips: RING_HELP_STEPS,
};

const ScanStep = ({ step, rings, startScan, pairRing }) => {
  const { device } = useRingState();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const isScanning = step === 'scanning';
  const hasFoundNone = !isScanning && rings.length === 0;
  const emptyContent = isScanning ? SCANNING : NONE_FOUND;

  const handleSearchAgain = () => {
    setIsHelpVisible(false);
    if (!isScanning) {
      startScan();
    }
  };

  return (
    <PairingFrame
      {...(rings.length > 0 ? FOUND : emptyContent)}
      progress={isScanning && <ScanProgress />}
      footer={
        hasFoundNone ? (
          <Button label="Retry" icon="refresh" onPress={startScan} />
        ) : (
          <Button
            label="I can’t see my ring"
            variant="outline"
            onPress={() => setIsHelpVisible(true)}
          />
        )
      }
    >
      {rings.length > 0 && <FoundRings rings={rings} onSelect={pairRing} />}
      {rings.length > 0 && device && (
        <Notice
          message={`Your ring is ${device.name ?? device.model}. Choosing another one replaces it, and keeps your history.`}
        />
      )}
      <RingHelpSheet
        visible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
        onSearchAgain={handleSearchAgain}
      />
    </PairingFrame>
  );
};

export default ScanStep;
