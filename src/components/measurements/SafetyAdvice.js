import { StyleSheet } from 'react-native';
import { ALERT_KINDS } from '../../content/alerts';
import { SAFETY_STEPS } from '../../content/measurementSafety';
import { expandUnits, formatMeasurement } from '../../content/measures';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  Button,
  Card,
  Disclaimer,
  EmergencyCallButton,
  Notice,
  Screen,
  StatusPill,
} from '../common';
import MetricValue from '../home/MetricValue';
import SafetySteps from './SafetySteps';

/** The whole screen after a dangerous reading. `isSaved` is false when it did not reach the server. */
const SafetyAdvice = ({ measurement, alertKind, isSaved, onClose }) => {
  const { title, emergencyPrompt } = ALERT_KINDS[alertKind];
  const steps = SAFETY_STEPS[alertKind];
  const spokenText = `${title}: ${expandUnits(formatMeasurement(measurement))}. ${steps.join(' ')}`;
  useAnnouncement(spokenText);

  return (
    <Screen
      title="What to do now"
      readAloudText={spokenText}
      offlineMessage="You can still call for help."
      onBack={onClose}
      footer={
        <Button
          variant="outline"
          label={isSaved ? 'Done' : 'Back to the reading'}
          onPress={onClose}
        />
      }
    >
      <Card status="danger">
        <StatusPill
          tone="danger"
          icon="alert"
          label={title}
          style={styles.pill}
        />
        <MetricValue variant="title" text={formatMeasurement(measurement)} />
      </Card>
      <EmergencyCallButton prompt={emergencyPrompt} />
      {!isSaved && (
        <Notice
          title="Not saved, so nobody has been told"
          message="Check that this matches your meter, unit included. If it does, follow these steps now and save it afterwards."
        />
      )}
      <Card>
        <SafetySteps alertKind={alertKind} />
      </Card>
      {isSaved && (
        <Notice
          tone="primary"
          icon="check-circle"
          message="Saved as an alert for your health manager, and for family who follow your alerts. Don’t wait for them if you feel unwell."
        />
      )}
      <Disclaimer compact />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 0 },
});

export default SafetyAdvice;
