import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { draftSaved, selectDraft } from '../store/outboxSlice';

const SAVE_DELAY_MS = 500;

/**
 * Returns `[text, setText]` for the composer of `threadPath`. The text survives leaving and a
 * restart. `prefillText` fills the composer if it is empty.
 */
export const useDraft = (threadPath, prefillText) => {
  const store = useStore();
  const [text, setText] = useState(() =>
    selectDraft(store.getState(), threadPath),
  );

  useEffect(() => {
    if (prefillText) {
      setText(currentText => currentText || prefillText);
    }
  }, [prefillText]);

  const saveDraft = useEffectEvent(() => {
    if (text !== selectDraft(store.getState(), threadPath)) {
      store.dispatch(draftSaved({ threadPath, text }));
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveDraft(), []);

  return [text, setText];
};
