import { useCallback, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { draftCleared, draftUpdated, selectDraft } from '../store/outboxSlice';

/** Returns the account's unsent input under `key`, which survives leaving and a restart. */
export const useDraft = key => {
  const dispatch = useDispatch();
  return {
    draft: useSelector(state => selectDraft(state, key)),
    updateDraft: useCallback(
      changes => dispatch(draftUpdated({ key, changes })),
      [dispatch, key],
    ),
    clearDraft: useCallback(() => dispatch(draftCleared(key)), [dispatch, key]),
  };
};

/** `useDraft` with a react-hook-form `form`, whose edited values are kept in `draft.values`. */
export const useDraftForm = (key, defaultValues) => {
  const { draft, updateDraft, clearDraft } = useDraft(key);
  const form = useForm({
    defaultValues: { ...defaultValues, ...draft.values },
  });
  const valuesJson = JSON.stringify(useWatch({ control: form.control }));
  const isEdited = valuesJson !== JSON.stringify(defaultValues);

  useEffect(() => {
    updateDraft({ values: isEdited ? JSON.parse(valuesJson) : undefined });
  }, [isEdited, valuesJson, updateDraft]);

  return { form, draft, updateDraft, clearDraft };
};
