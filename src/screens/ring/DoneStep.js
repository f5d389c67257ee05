import { useEffect, useState } from 'react';
import { Button } from '../../components/common';
import FirstReadings from '../../components/ring/FirstReadings';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRingState } from '../../hooks/useRing';
import PairingFrame from './PairingFrame';

const getDoneMessage = ({ lastSyncAt, hasRecordedNothing }) => {
  if (lastSyncAt === null) {
    return 'We couldn’t fetch all its readings yet. Keep it nearby and the rest will follow by itself.';
  }
  return hasRecordedNothing
    ? 'It has no recent readings yet. Put it on, and the first ones arrive in about 10 minutes.'
    : 'Just wear it. It measures day and night, and your readings arrive by themselves.';
};

const DoneStep = () => {
  const openRoute = useOpenRoute();
  const ringState = useRingState();
  const { permission, enable } = useNotificationPermission();
  const [isAsking, setIsAsking] = useState(false);
  const openHome = () => openRoute('Home');

  useEffect(() => {
    if (isAsking && permission !== 'undetermined') {
      openRoute('Home');
    }
  }, [isAsking, openRoute, permission]);

  if (isAsking) {
    return (
      <PairingFrame
        icon="bell-ring-outline"
        title="Know when a reading needs attention"
        message="Allow notifications, and we’ll tell you if your heart rate or blood oxygen goes out of range."
        footer={
          <>
            <Button label="Turn on notifications" onPress={enable} />
            <Button label="Not now" variant="text" onPress={openHome} />
          </>
        }
      />
    );
  }

  return (
    <PairingFrame
      icon="check"
      title="Your ring is paired"
      message={getDoneMessage(ringState)}
      footer={
        permission === 'undetermined' ? (
          <Button label="Continue" onPress={() => setIsAsking(true)} />
        ) : (
          <Button label="See my readings" onPress={openHome} />
        )
      }
    >
      <FirstReadings ringState={ringState} />
    </PairingFrame>
  );
};

export default DoneStep;
