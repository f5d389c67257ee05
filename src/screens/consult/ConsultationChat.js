import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getConsultationThreadPath } from '../../api/consultations';
import ChatThread from '../../components/chat/ChatThread';
import { Screen } from '../../components/common';
import ComplaintCard from '../../components/consult/ComplaintCard';
import ConsultationStatus from '../../components/consult/ConsultationStatus';
import EmergencyAdvice from '../../components/consult/EmergencyAdvice';
import EndConsultationButton from '../../components/consult/EndConsultationButton';
import { useMarkRead } from '../../hooks/useConsultations';
import { useThread } from '../../hooks/useThread';
import { spacing, useDisplay } from '../../theme';
import { getShortDoctorName } from '../../utils/text';

const OPEN_STATES = ['waiting', 'active'];

const ConsultationChat = ({ consultation }) => {
  const { id, doctor, emergencyAdvice, state } = consultation;
  const thread = useThread(getConsultationThreadPath(id));
  const { isCompact } = useDisplay();
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const isOpen = OPEN_STATES.includes(state);
  const latestReply = thread.messages.find(({ sender }) => sender === 'doctor');
  useMarkRead(consultation);

  return (
    <Screen
      title={isCompact ? getShortDoctorName(doctor.name) : doctor.name}
      scroll={false}
      // Without its button the header is one line, which leaves space above the keyboard.
      readAloudText={
        !isTyping && latestReply && `${doctor.name} wrote: ${latestReply.text}`
      }
      offlineMessage={
        isOpen ? 'Your messages are sent when you’re back online.' : undefined
      }
    >
      <ChatThread
        thread={thread}
        readOnly={!isOpen}
        getSenderLabel={() => ({ label: doctor.title, icon: 'stethoscope' })}
        header={
          <View style={styles.header}>
            <ComplaintCard consultation={consultation} />
            {state === 'active' && (
              <EndConsultationButton consultation={consultation} />
            )}
          </View>
        }
        footer={
          <>
            <ConsultationStatus consultation={consultation} />
            {emergencyAdvice ? (
              <EmergencyAdvice advice={emergencyAdvice} />
            ) : null}
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.sm },
});

export default ConsultationChat;
