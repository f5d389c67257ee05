import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getConsultationThreadPath } from '../../api/consultations';
import ChatThread from '../../components/chat/ChatThread';
import MessageBubble from '../../components/chat/MessageBubble';
import ReplyWait from '../../components/chat/ReplyWait';
import { Notice, Screen } from '../../components/common';
import ComplaintCard from '../../components/consult/ComplaintCard';
import ConsultationStatus from '../../components/consult/ConsultationStatus';
import EmergencyAdvice from '../../components/consult/EmergencyAdvice';
import EndConsultationButton from '../../components/consult/EndConsultationButton';
import PrescriptionCard from '../../components/consult/PrescriptionCard';
import {
  describeConsultation,
  describeDoctorReply,
} from '../../content/consultations';
import { useMarkRead } from '../../hooks/useConsultations';
import { useNow } from '../../hooks/useNow';
import { useReplyAnnouncement } from '../../hooks/useReplyAnnouncement';
import { useThread } from '../../hooks/useThread';
import { spacing, useDisplay } from '../../theme';
import { getShortDoctorName } from '../../utils/text';

const OPEN_STATES = ['waiting', 'active'];

/** Returns `messages` with an item for each prescription, newest first, after the unsent messages. */
const insertPrescriptions = (messages, prescriptions) => [
  ...messages.filter(({ status }) => status),
  ...[
    ...messages.filter(({ status }) => !status),
    ...prescriptions.map(prescription => ({
      id: prescription.id,
      sender: 'doctor',
      at: prescription.issuedAt,
      prescription,
    })),
  ].sort((first, second) => Date.parse(second.at) - Date.parse(first.at)),
];

/** Below the newest message, nothing may hide it while the consultation is open. */
const ThreadFooter = ({ consultation, thread }) => {
  const { doctor, emergencyAdvice, prescriptions } = consultation;
  const { isShort } = useDisplay();
  const hidesLastMessage = isShort || prescriptions.length > 0;
  if (thread.isClosed) {
    return (
      <>
        <ConsultationStatus consultation={consultation} />
        {hidesLastMessage && thread.messages[0]?.status === 'failed' && (
          <Notice
            tone="danger"
            message="The doctor did not get your last message. It is kept above."
          />
        )}
      </>
    );
  }
  if (emergencyAdvice) {
    return <EmergencyAdvice advice={emergencyAdvice} />;
  }
  return (
    <>
      {prescriptions.some(({ status }) => status === 'revoked') && (
        <Notice tone="danger" message="A prescription above was withdrawn." />
      )}
      {thread.isAwaitingReply && (
        <ReplyWait>{`We will tell you when ${getShortDoctorName(doctor.name)} replies.`}</ReplyWait>
      )}
    </>
  );
};

const ConsultationChat = ({ consultation }) => {
  const { id, doctor, emergencyAdvice, prescriptions, state } = consultation;
  const isOpen = OPEN_STATES.includes(state);
  const thread = useThread(getConsultationThreadPath(id), {
    isClosed: !isOpen,
  });
  const { isCompact, isShort, isTextOnly } = useDisplay();
  const doctorName = isCompact ? getShortDoctorName(doctor.name) : doctor.name;
  const now = useNow();
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  useMarkRead(consultation);
  useReplyAnnouncement(thread.threadPath, reply =>
    describeDoctorReply(doctor, reply),
  );

  // `ConsultationStatus` lists the prescriptions of a closed consultation.
  const messages = useMemo(
    () =>
      isOpen
        ? insertPrescriptions(thread.messages, prescriptions)
        : thread.messages,
    [isOpen, thread.messages, prescriptions],
  );
  const shownThread = {
    ...thread,
    messages,
    isAwaitingReply: thread.isAwaitingReply && !messages[0].prescription,
  };

  const renderMessage = message =>
    message.prescription ? (
      <View style={styles.prescription}>
        <PrescriptionCard prescription={message.prescription} />
      </View>
    ) : (
      <MessageBubble
        message={message}
        senderLabel={{ label: doctor.title, icon: 'stethoscope' }}
      />
    );

  return (
    <Screen
      title={isTextOnly ? 'Chat' : doctorName}
      scroll={false}
      // Without its button the header is one line, which leaves space above the keyboard.
      readAloudText={
        !isTyping && describeConsultation(consultation, thread.latestReply, now)
      }
      offlineMessage={
        isOpen && !isShort
          ? 'Messages will be sent when you’re back online.'
          : ''
      }
    >
      <ChatThread
        thread={shownThread}
        renderMessage={renderMessage}
        revealsReply={isOpen && !emergencyAdvice}
        header={
          <View style={styles.header}>
            <ComplaintCard consultation={consultation} />
            {state === 'waiting' && (
              <ConsultationStatus consultation={consultation} />
            )}
            {state === 'active' && (
              <EndConsultationButton consultation={consultation} />
            )}
          </View>
        }
        footer={
          <ThreadFooter consultation={consultation} thread={shownThread} />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  prescription: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default ConsultationChat;
