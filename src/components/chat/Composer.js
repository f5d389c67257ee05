import { useEffect, useEffectEvent, useState } from 'react';
import { Image, Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_MESSAGE_LENGTH } from '../../api/messages';
import { useDraft } from '../../hooks/useDraft';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, IconButton, Sheet } from '../common';
import PhotoSourceButtons from '../photos/PhotoSourceButtons';
import ComposerAttachment from './ComposerAttachment';

const MAX_VISIBLE_LINE_COUNT = 4;
const MAX_VISIBLE_LINE_COUNT_WHEN_SHORT = 2;

/**
 * The text box with its photo and send buttons. `accessory` goes above it, and `fallbackText` is
 * the placeholder and the message when nothing is typed.
 */
const Composer = ({
  threadPath,
  accessory,
  prefillText,
  fallbackText = '',
  onSend,
}) => {
  const { typography, minTapTarget, fontScale, isNarrow, isShort, isTextOnly } =
    useDisplay();
  const { draft, updateDraft, clearDraft } = useDraft(threadPath);
  const { text = '', photoUri } = draft;
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);

  const applyPrefill = useEffectEvent(() =>
    updateDraft({ text: text || prefillText }),
  );
  useEffect(() => {
    if (prefillText) {
      applyPrefill();
    }
  }, [prefillText]);

  const messageText = text.trim() || fallbackText;
  const excessLength = [...messageText].length - MAX_MESSAGE_LENGTH;
  const canSend = Boolean(messageText || photoUri) && excessLength <= 0;
  const lineHeight = typography.body.lineHeight * fontScale;
  const paddingVertical = Math.max((minTapTarget - lineHeight) / 2, spacing.sm);
  const maxLineCount = isShort
    ? MAX_VISIBLE_LINE_COUNT_WHEN_SHORT
    : MAX_VISIBLE_LINE_COUNT;
  // Between two buttons, a line of large text holds only one or two words.
  const hidesPhotoButton =
    isNarrow && Boolean(text ? isKeyboardVisible : fallbackText);
  const defaultPlaceholder =
    (isTextOnly && 'Type') || (isNarrow && 'Message') || 'Write a message';

  const handleSend = () => {
    clearDraft();
    onSend({ text: messageText, photoUri });
  };

  const handleAddPhoto = () => {
    Keyboard.dismiss();
    setIsChoosingPhoto(true);
  };

  const handlePicked = ([photo]) => {
    updateDraft({ photoUri: photo.uri });
    setIsChoosingPhoto(false);
  };

  return (
    <View style={styles.composer}>
      {accessory}
      {photoUri && (
        <ComposerAttachment
          leading={<Image source={{ uri: photoUri }} style={styles.preview} />}
          label="Photo ready to send"
          shortLabel="Photo"
          removeLabel="Remove photo"
          onRemove={() => updateDraft({ photoUri: undefined })}
        />
      )}
      {excessLength > 0 && (
        <AppText variant="caption" color={colors.danger} role="alert">
          {`This message is ${formatCount(excessLength, 'character')} too long.`}
        </AppText>
      )}
      <View style={styles.bar}>
        {!hidesPhotoButton && (
          <IconButton
            icon="camera-outline"
            label="Add a photo"
            onPress={handleAddPhoto}
          />
        )}
        <TextInput
          aria-label="Message"
          placeholder={fallbackText || defaultPlaceholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryBorder}
          cursorColor={colors.primary}
          multiline
          value={text}
          onChangeText={nextText => updateDraft({ text: nextText })}
          style={[
            typography.body,
            styles.input,
            isTextOnly && styles.textOnlyInput,
            {
              paddingTop: paddingVertical,
              paddingBottom: paddingVertical,
              maxHeight: lineHeight * maxLineCount + 2 * paddingVertical,
            },
          ]}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          haptic="medium"
          disabled={!canSend}
          onPress={handleSend}
        />
      </View>
      <Sheet
        visible={isChoosingPhoto}
        title="Add a photo"
        onClose={() => setIsChoosingPhoto(false)}
      >
        <PhotoSourceButtons onPicked={handlePicked} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  textOnlyInput: { paddingHorizontal: spacing.sm },
  preview: {
    width: 44,
    height: 44,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
});

export default Composer;
