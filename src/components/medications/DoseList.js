import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  describeShortInterval,
  formatAmount,
  formatDoseTime,
  formatDueTime,
  formatInterval,
  getDayPart,
} from '../../content/medications';
import { useServices } from '../../hooks/useServices';
import { spacing, useDisplay } from '../../theme';
import { formatSpokenDuration, getDeviceTimeZone } from '../../utils/dates';
import { findShortInterval } from '../../utils/doseIntervals';
import { getMinutesUntil, isEarly, isSuperseded } from '../../utils/doses';
import { toZonedInstant } from '../../utils/zonedTime';
import {
  Button,
  ConfirmDialog,
  ListRow,
  RowGroup,
  StatusPill,
} from '../common';
import ActionRow, { actionStyles } from './ActionRow';

const STATUS_PILLS = {
  taken: { label: 'Taken', icon: 'check', tone: 'primary' },
  skipped: { label: 'Skipped', icon: 'minus', tone: 'accent' },
};

const describeDose = ({ medication, time }) =>
  `${medication.name}, ${formatDoseTime(time)}`;

/** Returns the dialog props to show before `dose` is taken at `now`, or null when it is on time. */
const buildTakeQuestion = (dose, records, now) => {
  const { name } = dose.medication;
  const shortInterval = findShortInterval(dose, records, now);
  const minutesUntil = getMinutesUntil(dose, now);
  if (shortInterval) {
    return {
      destructive: true,
      title: 'This is soon after your last dose',
      message: `You took ${name} about ${formatInterval(shortInterval.elapsedMinutes)} ago, and your plan leaves ${formatInterval(shortInterval.plannedMinutes)} between these doses. Ask your doctor or a pharmacist before you take it.`,
    };
  }
  return isEarly(dose, now)
    ? {
        title: 'This dose is not due yet',
        message: `${name} is due at ${formatDoseTime(dose.time)}, in ${formatSpokenDuration(minutesUntil)}. If you mark it now, we won’t remind you then.`,
      }
    : null;
};

const DoseRow = ({ dose, records, now, isPast, onTake, onSkip, onUndo }) => {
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
  const isDue = !isPast && !isEarly(dose, now);
  const warning = !isPast && describeShortInterval(dose, records, now);
  return (
    <ActionRow {...rowProps} warning={warning}>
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
        variant={isDue && !warning ? 'dark' : 'outline'}
        label={takeLabel}
        aria-label={`${takeLabel}: ${describeDose(dose)}`}
        haptic="success"
        onPress={onTake}
        style={actionStyles.button}
      />
    </ActionRow>
  );
};

/** One day's doses. Taking a dose early or soon after the last of `records` asks first, as does an undo. */
const DoseList = ({ doses, records, now, isPastDay = false }) => {
  const { doseLog } = useServices();
  // The question outlives `isAsking`, so that the dialog keeps its text while it fades out.
  const [question, setQuestion] = useState({});
  const [isAsking, setIsAsking] = useState(false);

  const isPast = dose => isPastDay || isSuperseded(dose, doses, now);

  const recordDose = (dose, status, takenAt) => {
    setIsAsking(false);
    doseLog.recordDose(dose, status, takenAt);
  };

  const askQuestion = nextQuestion => {
    setQuestion(nextQuestion);
    setIsAsking(true);
  };

  const handleTake = dose => {
    if (isPast(dose)) {
      const dueAt = toZonedInstant(dose.date, dose.time, getDeviceTimeZone());
      recordDose(dose, 'taken', dueAt);
      return;
    }
    const takeQuestion = buildTakeQuestion(dose, records, Date.now());
    if (!takeQuestion) {
      recordDose(dose, 'taken');
      return;
    }
    askQuestion({
      ...takeQuestion,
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
            records={records}
            now={now}
            isPast={isPast(dose)}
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
