import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { ENCOURAGEMENT_PRESETS } from '../../content/family';
import { useSendEncouragement } from '../../hooks/useFamily';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDisplay } from '../../theme';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  SectionTitle,
  Sheet,
  showErrorToast,
  showToast,
} from '../common';
import { createSubmitHandler, FormError, TextField } from '../forms';

const MAX_TEXT_LENGTH = 140;
const TEXT_RULES = {
  validate: text => text.trim() !== '' || 'Write a few words first.',
};

/** Sends a preset or typed message to the patient `ownerId`. */
const EncouragementComposer = ({ ownerId, firstName }) => {
  const isOnline = useIsOnline();
  const { isTextOnly } = useDisplay();
  const send = useSendEncouragement();
  const form = useForm({ defaultValues: { text: '' } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A retry of the same text reuses its id, so a lost response cannot deliver it twice.
  const unconfirmedMessage = useRef(null);
  const isDisabled = !isOnline || send.isPending;

  const sendText = async text => {
    if (unconfirmedMessage.current?.text !== text) {
      unconfirmedMessage.current = { ownerId, id: createUuid(), text };
    }
    await send.mutateAsync(unconfirmedMessage.current);
    unconfirmedMessage.current = null;
    showToast(`Sent to ${firstName}`);
  };

  const handleSubmit = createSubmitHandler(form, async ({ text }) => {
    await sendText(text);
    setIsSheetOpen(false);
    form.resetField('text');
  });

  return (
    <>
      <SectionTitle>Send encouragement</SectionTitle>
      <ChipGroup>
        {ENCOURAGEMENT_PRESETS.map(text => (
          <Chip
            key={text}
            label={text}
            disabled={isDisabled}
            onPress={() => sendText(text).catch(showErrorToast)}
          />
        ))}
        <Chip
          label="Write my own…"
          disabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {!isOnline && (
        <AppText variant="caption">
          You can send a message when you’re back online.
        </AppText>
      )}
      <Sheet
        visible={isSheetOpen}
        title={isTextOnly ? 'Write' : `Write to ${firstName}`}
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          control={form.control}
          name="text"
          label="Your message"
          hint={`Up to ${MAX_TEXT_LENGTH} characters`}
          rules={TEXT_RULES}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          autoFocus
        />
        <FormError control={form.control} />
        <Button
          label="Send"
          icon="send"
          loading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      </Sheet>
    </>
  );
};

export default EncouragementComposer;
