import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common';
import Composer from './Composer';
import ThreadHeader from './ThreadHeader';
import UnsentAdvice from './UnsentAdvice';
import { useMessageReveal } from './useMessageReveal';

disableMaintenanceNotice();

const PATIENT = { _id: 'patient' };
const KEYBOARD_AVOIDANCE = { automaticOffset: true, keyboardVerticalOffset: 0 };

const toGiftedMessage = message => ({
  _id: message.id,
  text: message.text,
  createdAt: new Date(message.at),
  user: { _id: message.sender },
  message,
});

const renderDay = ({ createdAt }) => (
  <AppText variant="caption" align="center" style={styles.day}>
    {formatDay(createdAt)}
  </AppText>
);

// GiftedChat passes its own props on to the toolbar, and its `onSend` scrolls to the newest message.
const Toolbar = ({ composerProps, onSend }) =>
  composerProps && (
    <Composer {...composerProps} onSend={content => onSend({ content })} />
  );

/**
 * A chat with older pages, delivery states and a composer, inside `<Screen scroll={false}>`.
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useThread').useThread>} props.thread
 * @param {(message: object) => import('react').ReactElement} props.renderMessage
 * @param {boolean} [props.revealsReply] Scrolls to the start of the newest message, if it is a reply.
 * @param {import('react').ReactNode} [props.header] Scrolls above the oldest message.
 * @param {import('react').ReactNode} [props.footer] Scrolls below the newest message.
 * @param {import('react').ReactNode} [props.accessory] Stays above the text box.
 * @param {string} [props.prefillText] Fills the text box if it is empty.
 * @param {string} [props.fallbackText] Is sent when nothing is typed.
 * @param {(content: {text: string, photoUri?: string}) => void} [props.onSend] Defaults to `thread.sendMessage`.
 */
const ChatThread = ({
  thread,
  renderMessage,
  revealsReply = false,
  header,
  footer,
  accessory,
  prefillText,
  fallbackText,
  onSend = thread.sendMessage,
}) => {
  const { threadPath, isClosed, latestReply, query, messages } = thread;
  const revealedId =
    revealsReply && latestReply === messages[0] ? latestReply?.id : undefined;
  const reveal = useMessageReveal(revealedId);
  const giftedMessages = useMemo(
    () => messages.map(toGiftedMessage),
    [messages],
  );
  const hasWaitingMessage = messages.some(({ status }) => status === 'waiting');

  return (
    <GiftedChat
      messages={giftedMessages}
      messagesContainerRef={reveal.listRef}
      user={PATIENT}
      colorScheme="light"
      isAlignedTop="auto"
      isDayAnimationEnabled={false}
      disableKeyboardProvider
      keyboardAvoidingViewProps={KEYBOARD_AVOIDANCE}
      loadEarlierMessagesProps={{
        isAvailable: query.hasNextPage && !query.isFetchNextPageError,
        isLoading: query.isFetching,
        isInfiniteScrollEnabled: true,
        onPress: query.fetchNextPage,
      }}
      listProps={{
        onLayout: reveal.onListLayout,
        // The list is inverted, so its footer is at the top.
        ListFooterComponent: (
          <ThreadHeader query={query}>{header}</ThreadHeader>
        ),
        ListHeaderComponent: (
          <View
            onLayout={reveal.onFooterLayout}
            style={(footer || hasWaitingMessage) && styles.footer}
          >
            {footer}
            {hasWaitingMessage && <UnsentAdvice />}
          </View>
        ),
        ListEmptyComponent: null,
      }}
      renderDay={renderDay}
      renderMessage={({ currentMessage: { message } }) => (
        <View onLayout={event => reveal.onMessageLayout(message.id, event)}>
          {renderMessage(message)}
        </View>
      )}
      renderInputToolbar={Toolbar}
      composerProps={
        isClosed ? null : { threadPath, accessory, prefillText, fallbackText }
      }
      onSend={([{ content }]) => onSend(content)}
    />
  );
};

const styles = StyleSheet.create({
  day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

export default ChatThread;
