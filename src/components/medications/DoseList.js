import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatAmount,
  formatDoseTime,
  formatDueTime,
  getDayPart,
} from '../../content/medications';
import { useServices } from '../../hooks/useServices';
import { spacing, useDisplay } from '../../theme';
import { formatSpokenDuration } from '../../utils/dates';
import { getMinutesUntil, isSuperseded } from '../../utils/doses';
import {
  Button,
  ConfirmDialog,
  ListRow,
  RowGroup,
  StatusPill,
} from '../common';
import ActionRow, { actionStyles } from './ActionRow';

const EARLY_MINUTES = 120;

const STATUS_PILLS = {
  taken: { label: 'Taken', icon: 'check', tone: 'primary' },
  skipped: { label: 'Skipped', icon: 'minus', tone: 'accent' },
};

const describeDose = ({ medication, time }) =>
  `${medication.name}, ${formatDoseTime(time)}`;

const DoseRow = ({ dose, now, isPast, onTake, onSkip, onUndo }) => {
  const { isCompact } = useDisplay();
  const { icon, tone } = getDayPart(dose.time);
  const dueTime = isPast ? formatDoseTime(dose.time) : formatDueTime(dose, now);
  const rowProps = {
    icon,
    tone,
    title: dose.medication.name,
    subtitle: `${formatAmount(dose.units, dose.medication.unit)} · ${dueTime}`,
  };

  if (dose.status !== 'open') {
    const pill = STATUS_PILLS[dose.status];
    return (
      <ListRow
        {...rowProps}
        value={!isCompact && <StatusPill {...pill} />}
        aria-label={`${describeDose(dose)}: ${pill.label}. Undo`}
        showChevron={false}
        onPress={onUndo}
      >
        {isCompact && <StatusPill {...pill} style={styles.stackedPill} />}
      </ListRow>
    );
  }
  // A past dose is only logged afterwards: "Take" would invite a double dose.
  const [skipLabel, takeLabel] = isPast
    ? ['Missed', 'Took it']
    : ['Skip', 'Take'];
  return (
    <ActionRow {...rowProps}>
      <Button
        compact
        variant="text"
        label={skipLabel}
        aria-label={`${skipLabel}: ${describeDose(dose)}`}
        onPress={onSkip}
        style={[actionStyles.button, styles.skipButton]}
      />
      <Button
        compact
        variant={
          !isPast && getMinutesUntil(dose, now) < EARLY_MINUTES
            ? 'dark'
            : 'outline'
        }
        label={takeLabel}
        aria-label={`${takeLabel}: ${describeDose(dose)}`}
        haptic="success"
        onPress={onTake}
        style={actionStyles.button}
      />
    </ActionRow>
  );
};

/** One day's doses. Taking a dose two hours or more early asks first, and so does an undo. */
const DoseList = ({ doses, now, isPastDay = false }) => {
  const { doseLog } = useServices();
  // The question outlives `isAsking`, so that the dialog keeps its text while it fades out.
  const [question, setQuestion] = useState({});
  const [isAsking, setIsAsking] = useState(false);

  const recordDose = (dose, status) => {
    setIsAsking(false);
    doseLog.recordDose(dose, status);
  };

  const askQuestion = nextQuestion => {
    setQuestion(nextQuestion);
    setIsAsking(true);
  };

  const handleTake = dose => {
    const minutesUntil = getMinutesUntil(dose, Date.now());
    if (minutesUntil < EARLY_MINUTES) {
      recordDose(dose, 'taken');
      return;
    }
    askQuestion({
      title: 'This dose is not due yet',
      message: `${dose.medication.name} is due at ${formatDoseTime(dose.time)}, in ${formatSpokenDuration(minutesUntil)}. If you mark it now, we won’t remind you then.`,
      confirmLabel: 'I have taken it',
      cancelLabel: 'Not yet',
      onConfirm: () => recordDose(dose, 'taken'),
    });
  };

  const handleUndo = dose =>
    askQuestion({
      title: `Undo “${STATUS_PILLS[dose.status].label}”?`,
      message: `${describeDose(dose)} will no longer be marked as ${dose.status}.`,
      confirmLabel: 'Yes, undo',
      cancelLabel: 'Keep it',
      onConfirm: () => recordDose(dose, 'undone'),
    });

  return (
    <>
      <RowGroup>
        {doses.map(dose => (
          <DoseRow
            key={dose.key}
            dose={dose}
            now={now}
            isPast={isPastDay || isSuperseded(dose, doses, now)}
            onTake={() => handleTake(dose)}
            onSkip={() => recordDose(dose, 'skipped')}
            onUndo={() => handleUndo(dose)}
          />
        ))}
      </RowGroup>
      <ConfirmDialog
        {...question}
        visible={isAsking}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  stackedPill: { marginTop: spacing.xs },
  skipButton: { paddingHorizontal: spacing.sm },
});

export default DoseList;
