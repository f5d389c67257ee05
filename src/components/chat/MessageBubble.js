import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { formatTime } from '../../utils/dates';
import { AppText, ReadAloudButton, StatusPill } from '../common';
import MessagePhoto, { PHOTO_SIZE } from './MessagePhoto';
import MessageStatus from './MessageStatus';

const TAIL_RADIUS = 6;

/**
 * One message. `senderLabel` holds `StatusPill` props and an optional `name`, for a message that is not the patient's.
 * `readAloudText` adds a speaker button beside it, and `children` replace the plain text.
 */
const MessageBubble = ({
  message,
  senderLabel,
  readAloudText,
  isUrgent,
  children,
}) => {
  const { isNarrow, isVeryNarrow } = useDisplay();
  const isOwn = message.sender === 'patient';
  const hasPhoto = Boolean(message.image || message.photoUri);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && (
        <View style={styles.header}>
          <View style={styles.sender}>
            <StatusPill {...senderLabel} />
            <AppText variant="caption">
              {[senderLabel.name, formatTime(message.at)]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          {readAloudText ? <ReadAloudButton text={readAloudText} /> : null}
        </View>
      )}
      <View
        style={[
          styles.bubble,
          isNarrow && styles.wideBubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          isUrgent && styles.urgentBubble,
          hasPhoto && styles.photoBubble,
        ]}
      >
        {hasPhoto && <MessagePhoto message={message} />}
        {Boolean(children || message.text) && (
          <View
            style={[
              styles.content,
              hasPhoto && styles.caption,
              hasPhoto && !isVeryNarrow && styles.narrowCaption,
            ]}
          >
            {children || (
              <AppText selectable color={isOwn ? colors.onPrimary : undefined}>
                {message.text}
              </AppText>
            )}
          </View>
        )}
      </View>
      {isOwn && <MessageStatus message={message} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  ownRow: { alignItems: 'flex-end' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  sender: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.card,
  },
  wideBubble: { maxWidth: '100%' },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.accentLight,
    backgroundColor: colors.surface,
  },
  urgentBubble: {
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  photoBubble: { paddingHorizontal: 6, paddingVertical: 6 },
  content: { gap: spacing.sm },
  caption: { padding: spacing.sm },
  narrowCaption: { maxWidth: PHOTO_SIZE },
});

export default MessageBubble;
