import { useEffect, useEffectEvent, useState } from 'react';
import RecordRow from '../../components/care/RecordRow';
import {
  Button,
  ConfirmDialog,
  Notice,
  RowGroup,
  Screen,
} from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecords } from '../../hooks/useRecords';

/** A record `request` whose result is unknown. `onFound` is called if the record list has it. */
const UnconfirmedRecord = ({
  title,
  request,
  isSending,
  onRetry,
  onFound,
  onDiscard,
}) => {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isListed = useRecords().data?.some(({ id }) => id === request.id);

  const handleFound = useEffectEvent(onFound);
  useEffect(() => {
    if (isListed && !isSending) {
      handleFound();
    }
  }, [isListed, isSending]);

  return (
    <Screen
      title={title}
      offlineMessage="You can try again when you’re back online."
      footer={
        <>
          <Button
            icon="refresh"
            label="Try again"
            loading={isSending}
            disabled={!isOnline}
            onPress={onRetry}
          />
          <Button
            variant="dangerText"
            label="Discard it"
            disabled={isSending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Notice
        role="alert"
        icon="clock-outline"
        title="Not saved yet"
        message="We couldn’t confirm that this record arrived. It is kept on your phone, and it won’t be saved twice."
      />
      <RowGroup>
        <RecordRow record={{ ...request, images: request.imageIds }} />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Discard this record?"
        message="We will stop trying to save it, and empty the form."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default UnconfirmedRecord;
