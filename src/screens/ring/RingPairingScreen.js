import { ActivityIndicator } from 'react-native';
import { Button, ProgressBar, Screen } from '../../components/common';
import { BLUETOOTH_USES } from '../../content/ring';
import { useRingState } from '../../hooks/useRing';
import { useRingPairing } from '../../hooks/useRingPairing';
import { colors } from '../../theme';
import DoneStep from './DoneStep';
import FailedStep from './FailedStep';
import PairingFrame from './PairingFrame';
import ScanStep from './ScanStep';

const CheckingStep = () => <Screen title="Pair your ring" />;

const ExplainingStep = ({ requestPermission }) => (
  <PairingFrame
    icon="bluetooth"
    title="Your ring uses Bluetooth"
    message="Your phone will ask whether Ringwell may use Bluetooth. Choose Allow."
    footer={<Button label="Continue" onPress={requestPermission} />}
    tips={BLUETOOTH_USES}
  />
);

const ConnectingStep = () => (
  <PairingFrame
    title="Connecting to your ring…"
    message="Keep it close to your phone. This takes a few seconds."
    progress={
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label="Connecting"
      />
    }
  />
);

const SyncingStep = () => {
  const { progress } = useRingState();
  return (
    <PairingFrame
      title="Fetching your readings…"
      message="Your ring keeps up to a week of them. This usually takes less than a minute."
      progress={<ProgressBar label="First sync" progress={progress} />}
    />
  );
};

const STEP_COMPONENTS = {
  checking: CheckingStep,
  explaining: ExplainingStep,
  scanning: ScanStep,
  scanned: ScanStep,
  connecting: ConnectingStep,
  syncing: SyncingStep,
  done: DoneStep,
  failed: FailedStep,
};

const RingPairingScreen = () => {
  const pairing = useRingPairing();
  const Step = STEP_COMPONENTS[pairing.step];
  return <Step {...pairing} />;
};

export default RingPairingScreen;
