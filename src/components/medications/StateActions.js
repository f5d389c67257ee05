import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetMedicationState } from '../../hooks/useMedications';
import { getCurrentSchedule } from '../../utils/doses';
import { Button, ConfirmDialog, showErrorToast, showToast } from '../common';

const TOASTS = {
  active: 'Reminders are on again',
  paused: 'Reminders are paused',
};

/** Pause, resume and stop. */
const StateActions = ({ medication, onStopped }) => {
  const isOnline = useIsOnline();
  const toggle = useSetMedicationState(medication.id);
  const stop = useSetMedicationState(medication.id);
  const [isAsking, setIsAsking] = useState(false);
  const isPaused = medication.state === 'paused';
  const hasReminders = getCurrentSchedule(medication).doseTimes.length > 0;

  const handleToggle = () =>
    toggle.mutate(isPaused ? 'active' : 'paused', {
      onSuccess: ({ state }) => showToast(TOASTS[state]),
      onError: showErrorToast,
    });

  const handleCancel = () => {
    setIsAsking(false);
    stop.reset();
  };

  // A stopped medicine unmounts this component, after which `mutate` would drop its callbacks.
  // The dialog shows a failure.
  const handleStop = () =>
    stop.mutateAsync('stopped').then(onStopped, () => {});

  return (
    <>
      {(hasReminders || isPaused) && (
        <Button
          variant={isPaused ? 'primary' : 'outline'}
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume reminders' : 'Pause reminders'}
          loading={toggle.isPending}
          disabled={!isOnline}
          onPress={handleToggle}
        />
      )}
      <Button
        variant="dangerText"
        label="Stop this medicine"
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title="Stop this medicine?"
        message={`${medication.name} leaves your list, and its reminders end. Talk to your doctor before you stop a prescribed medicine.`}
        confirmLabel="Yes, stop it"
        cancelLabel="Keep it"
        loading={stop.isPending}
        error={stop.error}
        onConfirm={handleStop}
        onCancel={handleCancel}
      />
    </>
  );
};

export default StateActions;
