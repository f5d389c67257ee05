import { useState } from 'react';
import {
  Button,
  ConfirmDialog,
  Notice,
  showToast,
} from '../../components/common';
import RingSummary from '../../components/ring/RingSummary';
import {
  NOTHING_RECORDED_NOTICE,
  RING_STATUSES,
  SLEEP_UNAVAILABLE_NOTICE,
} from '../../content/ring';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnpairRing } from '../../hooks/useRing';
import { useServices } from '../../hooks/useServices';

const PairedRing = ({ ringState, onPair }) => {
  const { status, hasRecordedNothing, isSleepUnavailable } = ringState;
  const { ring } = useServices();
  const isOnline = useIsOnline();
  const unpairing = useUnpairRing();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, title, message, needsPairingScreen } = RING_STATUSES[status];

  const handleSync = async () => {
    await ring.sync();
    const result = ring.getState().status;
    if (result === 'synced') {
      showToast('Your ring is up to date');
    } else if (RING_STATUSES[result]?.title) {
      showToast(RING_STATUSES[result].title, { type: 'error' });
    }
  };

  const handleCancel = () => {
    setIsConfirming(false);
    unpairing.reset();
  };

  return (
    <>
      <RingSummary ringState={ringState}>
        {title && <Notice icon={icon} title={title} message={message} />}
        {hasRecordedNothing && <Notice {...NOTHING_RECORDED_NOTICE} />}
        {isSleepUnavailable && <Notice {...SLEEP_UNAVAILABLE_NOTICE} />}
      </RingSummary>
      {needsPairingScreen ? (
        <Button label="Reconnect" icon="bluetooth-connect" onPress={onPair} />
      ) : (
        <>
          <Button
            label="Sync now"
            icon="sync"
            loading={status === 'connecting' || status === 'syncing'}
            onPress={handleSync}
          />
          <Button
            label={
              status === 'outOfRange'
                ? 'Search for my ring'
                : 'Pair a different ring'
            }
            variant="outline"
            disabled={!isOnline}
            onPress={onPair}
          />
        </>
      )}
      <Button
        label="Unpair this ring"
        variant={isOnline ? 'dangerText' : 'dangerOutline'}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Unpair this ring?"
        message="New readings and alerts stop until you pair a ring again. Your history is kept."
        confirmLabel="Unpair"
        cancelLabel="Keep my ring"
        destructive
        loading={unpairing.isPending}
        error={unpairing.error}
        onConfirm={() => unpairing.mutate()}
        onCancel={handleCancel}
      />
    </>
  );
};

export default PairedRing;
