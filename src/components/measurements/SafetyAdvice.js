import { StyleSheet } from 'react-native';
import { ALERT_KINDS } from '../../content/alerts';
import { SAFETY_STEPS } from '../../content/measurementSafety';
import { expandUnits, formatMeasurement } from '../../content/measures';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMeasurementChange } from '../../hooks/useMeasurements';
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

const DELIVERY_NOTICES = {
  sending: {
    icon: 'clock-outline',
    title: 'Sending to your health manager',
    message: 'Don’t wait for an answer if you feel unwell.',
  },
  waiting: {
    icon: 'cloud-off-outline',
    title: 'Nobody has been told yet',
    message:
      'It’s saved on this phone and will be sent as soon as it can be. Call for help if you feel unwell.',
  },
  refused: {
    tone: 'danger',
    title: 'Nobody has been told',
    message: 'This reading couldn’t be sent. Call for help if you feel unwell.',
  },
  sent: {
    tone: 'primary',
    icon: 'check-circle',
    title: 'Sent as an alert',
    message:
      'It went to your health manager, and to family who follow your alerts. Don’t wait for them if you feel unwell.',
  },
};

/** The whole screen after a dangerous reading. */
const SafetyAdvice = ({ measurement, alertKind, onEdit, onClose }) => {
  const { title, emergencyPrompt } = ALERT_KINDS[alertKind];
  const steps = SAFETY_STEPS[alertKind];
  const spokenText = `${title}: ${expandUnits(formatMeasurement(measurement))}. ${steps.join(' ')}`;
  useAnnouncement(spokenText);
  const change = useMeasurementChange(measurement.id);
  const notice = DELIVERY_NOTICES[change?.status ?? 'sent'];

  return (
    <Screen
      title="What to do now"
      readAloudText={`${spokenText} ${notice.title}. ${notice.message}`}
      offlineMessage={`${change ? 'Not sent yet. ' : ''}You can still call.`}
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
      <Notice {...notice} />
      <Button
        variant="text"
        icon="pencil-outline"
        label="Typed it wrong? Change it"
        onPress={onEdit}
      />
      <Disclaimer compact />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 0 },
});

export default SafetyAdvice;
