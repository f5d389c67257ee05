import {
  describeManagerReply,
  getSenderLabel,
  offersEmergencyCall,
  splitDisclaimer,
} from '../../content/managerChat';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { colors, useDisplay } from '../../theme';
import MessageBubble from '../chat/MessageBubble';
import {
  AppText,
  Button,
  Disclaimer,
  Divider,
  EmergencyCallButton,
} from '../common';
import { QuotedAlert } from './AttachedAlert';

const AiContent = ({ message: { text, replyKind } }) => {
  const openRoute = useOpenRoute();
  const { body, disclaimer } = splitDisclaimer(text);
  const isEmergency = replyKind === 'emergency';
  const hasCallButton = offersEmergencyCall(replyKind);
  return (
    <>
      <AppText selectable weight={isEmergency ? 'medium' : undefined}>
        {body}
      </AppText>
      {replyKind === 'referral' && (
        <Button
          compact
          variant="outline"
          icon="stethoscope"
          label="Ask a doctor"
          onPress={() => openRoute('Consult')}
        />
      )}
      {disclaimer && <Divider />}
      {/* The thread opens at its end: the button is last, and the short form keeps the advice near. */}
      {disclaimer &&
        (hasCallButton ? (
          <Disclaimer compact />
        ) : (
          <AppText variant="caption">{disclaimer}</AppText>
        ))}
      {hasCallButton && (
        <EmergencyCallButton
          prompt=""
          variant={isEmergency ? 'danger' : 'dangerOutline'}
        />
      )}
    </>
  );
};

const AlertQuestion = ({ message: { alert, alertId, text } }) => (
  <>
    <QuotedAlert alert={alert} alertId={alertId} />
    <AppText selectable color={colors.onPrimary}>
      {text}
    </AppText>
  </>
);

const renderContent = message => {
  if (message.sender === 'ai') {
    return <AiContent message={message} />;
  }
  return (
    (message.alert || message.alertId) && <AlertQuestion message={message} />
  );
};

/** @param {{message: import('../../api/schema').ManagerMessage}} props */
const ManagerMessage = ({ message }) => {
  // A short screen has no title bar for the speaker button.
  const { isShort } = useDisplay();
  return (
    <MessageBubble
      message={message}
      senderLabel={getSenderLabel(message)}
      readAloudText={isShort && describeManagerReply(message)}
      isUrgent={message.replyKind === 'emergency'}
    >
      {renderContent(message)}
    </MessageBubble>
  );
};

export default ManagerMessage;
