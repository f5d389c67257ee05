import { Button } from '../../components/common';
import { PAIRING_PROBLEMS } from '../../content/ring';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useServices } from '../../hooks/useServices';
import { RingError } from '../../services/ring/RingError';
import { getErrorMessage } from '../../utils/errors';
import PairingFrame from './PairingFrame';

const describeProblem = error =>
  error instanceof RingError
    ? (PAIRING_PROBLEMS[error.code] ?? PAIRING_PROBLEMS.connectionFailed)
    : {
        icon: 'cloud-alert-outline',
        title: 'We couldn’t save your ring',
        message: getErrorMessage(error),
      };

const FailedStep = ({
  error,
  ring,
  startScan,
  requestPermission,
  pairRing,
}) => {
  const { permissions } = useServices();
  const openRoute = useOpenRoute();

  const renderActions = () => {
    if (error.code === 'bluetoothUnsupported') {
      return <Button label="Back to Home" onPress={() => openRoute('Home')} />;
    }
    if (error.code === 'permissionDenied') {
      return (
        <>
          <Button
            label="Open Settings"
            icon="cog-outline"
            onPress={permissions.openSettings}
          />
          <Button label="Retry" variant="outline" onPress={requestPermission} />
        </>
      );
    }
    if (error.code === 'unsupportedRing') {
      return <Button label="Choose another ring" onPress={startScan} />;
    }
    if (!ring) {
      return <Button label="Retry" icon="refresh" onPress={startScan} />;
    }
    return (
      <>
        <Button label="Retry" icon="refresh" onPress={() => pairRing(ring)} />
        <Button
          label="Choose another ring"
          variant="outline"
          onPress={startScan}
        />
      </>
    );
  };

  return (
    <PairingFrame
      {...describeProblem(error)}
      tone="accent"
      footer={renderActions()}
    />
  );
};

export default FailedStep;
