import { PendingAlert } from '../../components/care/AttachedAlert';
import ChatWelcome from '../../components/care/ChatWelcome';
import ManagerMessage from '../../components/care/ManagerMessage';
import SuggestedQuestions from '../../components/care/SuggestedQuestions';
import ChatThread from '../../components/chat/ChatThread';
import ReplyWait from '../../components/chat/ReplyWait';
import {
  ALERT_QUESTION,
  describeManagerReply,
  offersEmergencyCall,
} from '../../content/managerChat';
import { useMarkChatRead } from '../../hooks/useManagerChat';
import { useReplyAnnouncement } from '../../hooks/useReplyAnnouncement';
import { useDisplay } from '../../theme';

const renderMessage = message => <ManagerMessage message={message} />;

// Suggestions would distract from an unsent message or from emergency advice.
const allowsSuggestions = newestMessage =>
  !newestMessage ||
  (newestMessage.sender !== 'patient' &&
    !offersEmergencyCall(newestMessage.replyKind));

const ChatSection = ({ thread, alertId, prefillText, onClearParams }) => {
  const { threadPath, isAwaitingReply, query, messages, sendMessage } = thread;
  useMarkChatRead(query.data?.[0]?.id);
  useReplyAnnouncement(threadPath, describeManagerReply);

  const { isCompact, isShort, isTextOnly } = useDisplay();
  const isEmpty = messages.length === 0;
  const showsSuggestions =
    Boolean(query.data) &&
    !alertId &&
    !isTextOnly &&
    (isEmpty || !isShort) &&
    allowsSuggestions(messages[0]);

  const handleSend = content => {
    sendMessage({ ...content, alertId });
    onClearParams();
  };

  return (
    <ChatThread
      thread={thread}
      renderMessage={renderMessage}
      // A call button is at the end of its reply.
      revealsReply={!offersEmergencyCall(messages[0]?.replyKind)}
      header={isEmpty && query.data && <ChatWelcome />}
      footer={
        isAwaitingReply ? (
          <ReplyWait>A reply is on its way…</ReplyWait>
        ) : (
          showsSuggestions && (
            <SuggestedQuestions
              scroll={!isEmpty || isCompact}
              onAsk={text => sendMessage({ text })}
            />
          )
        )
      }
      accessory={
        alertId && <PendingAlert alertId={alertId} onRemove={onClearParams} />
      }
      prefillText={prefillText}
      fallbackText={alertId && ALERT_QUESTION}
      onSend={handleSend}
    />
  );
};

export default ChatSection;
