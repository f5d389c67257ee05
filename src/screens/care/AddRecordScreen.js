import { useState } from 'react';
import { showErrorToast, showToast } from '../../components/common';
import { useDraft } from '../../hooks/useDraft';
import { useCreateRecord } from '../../hooks/useRecords';
import RecordForm from './RecordForm';
import UnconfirmedRecord from './UnconfirmedRecord';

const TITLE = 'Add a record';
const DRAFT_KEY = 'newRecord';

/**
 * The server answers a repeated record id with the first record, which would drop an edit. So a
 * request whose result is unknown stays in `draft.request`, and replaces the form.
 */
const AddRecordScreen = ({ navigation }) => {
  const { draft, updateDraft, clearDraft } = useDraft(DRAFT_KEY);
  const createRecord = useCreateRecord();
  const [isFormSaving, setIsFormSaving] = useState(false);

  const finishSaving = () => {
    clearDraft();
    showToast('Record saved. Your health manager will read it.');
    navigation.goBack();
  };

  // The patient came to add another record, so the empty form follows.
  const finishEarlierVisit = () => {
    clearDraft();
    showToast('Your last record was saved.');
  };

  const sendRequest = async request => {
    updateDraft({ request });
    try {
      await createRecord.mutateAsync(request);
    } catch (error) {
      if (!error.isRetryable) {
        updateDraft({ request: undefined });
      }
      throw error;
    }
    finishSaving();
  };

  const handleSave = request => {
    setIsFormSaving(true);
    return sendRequest(request).finally(() => setIsFormSaving(false));
  };

  return draft.request && !isFormSaving ? (
    <UnconfirmedRecord
      title={TITLE}
      request={draft.request}
      isSending={createRecord.isPending}
      onRetry={() => sendRequest(draft.request).catch(showErrorToast)}
      onFound={createRecord.isIdle ? finishEarlierVisit : finishSaving}
      onDiscard={clearDraft}
    />
  ) : (
    <RecordForm title={TITLE} draftKey={DRAFT_KEY} onSave={handleSave} />
  );
};

export default AddRecordScreen;
