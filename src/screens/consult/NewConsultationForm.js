import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { ListRow, Notice, RowGroup, Screen } from '../../components/common';
import DoctorCard from '../../components/consult/DoctorCard';
import OngoingConsultationNotice from '../../components/consult/OngoingConsultationNotice';
import RecordAttachments from '../../components/consult/RecordAttachments';
import {
  SwitchField,
  TextField,
  UnsavedChangesGuard,
} from '../../components/forms';
import PayButton from '../../components/payment/PayButton';
import PaymentSummary from '../../components/payment/PaymentSummary';
import { REFUND_PROMISE } from '../../content/consultations';
import { useConfig } from '../../hooks/useConfig';
import { useConsultationPayment } from '../../hooks/useConsultationPayment';
import { useDraftForm } from '../../hooks/useDraft';

const MAX_COMPLAINT_LENGTH = 2000;

const COMPLAINT_RULES = {
  validate: text =>
    Boolean(text.trim()) || 'Please tell the doctor what you need.',
  maxLength: {
    value: MAX_COMPLAINT_LENGTH,
    message: `That is too long. Please use at most ${MAX_COMPLAINT_LENGTH} characters.`,
  },
};

const NewConsultationForm = ({ title, doctor, initialComplaint }) => {
  const navigation = useNavigation();
  const { emergencyNumber } = useConfig();
  // A prefilled form, such as a renewal, must not show the draft of another request.
  const draftKey = `newConsultation:${initialComplaint}`;
  const { form, draft, clearDraft } = useDraftForm(draftKey, {
    complaint: initialComplaint,
    recordIds: [],
    includeHealthSummary: true,
  });
  const { control, handleSubmit, setError, setValue } = form;
  const request = { doctorId: doctor.id, ...useWatch({ control }) };
  const { payment, submit } = useConsultationPayment({
    doctor,
    request,
    draftKey,
    onOpen: params => navigation.replace('Consultation', params),
  });

  const submitPayment = async () => {
    if (!(await submit())) {
      // `PayButton` shows the error. This keeps the unsaved-changes guard active.
      setError('root.payment', { type: 'server' });
    }
  };

  return (
    <Screen
      title={title}
      offlineMessage="You can pay when you’re back online."
      footer={
        <PayButton
          payment={payment}
          onPress={() => handleSubmit(submitPayment)()}
        />
      }
    >
      <OngoingConsultationNotice doctor={doctor} />
      <DoctorCard doctor={doctor} />
      <TextField
        control={control}
        name="complaint"
        rules={COMPLAINT_RULES}
        label="What do you need help with?"
        hint={`Say what has changed, and which medicines you need again. In an emergency, call ${emergencyNumber}.`}
        multiline
        readOnly={payment.isSubmitting}
      />
      <RowGroup>
        <RecordAttachments
          recordIds={request.recordIds}
          onChange={recordIds =>
            setValue('recordIds', recordIds, { shouldDirty: true })
          }
        />
        <SwitchField
          control={control}
          name="includeHealthSummary"
          icon="clipboard-pulse-outline"
          label="Send my health summary"
          subtitle="Conditions, medicines and 30 days of readings"
        />
        <ListRow
          icon="eye-outline"
          title="Preview the summary"
          onPress={() => navigation.navigate('HealthSummary')}
        />
      </RowGroup>
      <PaymentSummary payment={payment} priceLabel="Consultation" />
      <Notice
        tone="primary"
        icon="shield-check-outline"
        message={REFUND_PROMISE}
      />
      <UnsavedChangesGuard
        control={control}
        hasOtherChanges={Boolean(draft.values)}
        onDiscard={clearDraft}
      />
    </Screen>
  );
};

export default NewConsultationForm;
