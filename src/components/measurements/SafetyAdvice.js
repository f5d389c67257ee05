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
  Screen,
  StatusPill,
} from '../common';
import MetricValue from '../home/MetricValue';
import DeliveryNotice from './DeliveryNotice';
import SafetySteps from './SafetySteps';

/** The whole screen after a dangerous reading. */
const SafetyAdvice = ({ measurement, alertKind, onClose }) => {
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
      footer={<Button variant="outline" label="Done" onPress={onClose} />}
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
      <Card>
        <SafetySteps alertKind={alertKind} />
      </Card>
      <DeliveryNotice measurementId={measurement.id} />
      <Disclaimer compact />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 0 },
});

export default SafetyAdvice;
