import { useRef } from 'react';
import {
  useCancelUnpaidDuplicates,
  useCreateConsultation,
} from './useConsultations';
import { useDraft } from './useDraft';
import { usePayment } from './usePayment';

const WITHDRAWN_STATES = ['cancelled', 'refunded'];

/**
 * Creates the consultation of `request` and pays for it. Returns the `usePayment` result, and
 * `submit`, which resolves to false when the form must stay open.
 * @param {object} options
 * @param {string} options.draftKey The form's draft, which is cleared when `onOpen` is called.
 * @param {(params: {consultationId: string, paymentState?: string}) => void} options.onOpen
 */
export const useConsultationPayment = ({
  doctor,
  request,
  draftKey,
  onOpen,
}) => {
  const createConsultation = useCreateConsultation();
  const cancelUnpaidDuplicates = useCancelUnpaidDuplicates();
  const { draft, updateDraft, clearDraft } = useDraft(draftKey);
  const createdConsultation = useRef(null);

  const openConsultation = ({ consultationId, state }) => {
    clearDraft();
    onOpen({ consultationId, paymentState: state });
  };

  const createPayable = async idempotencyKey => {
    // Each earlier request failed, but may have created a consultation before its response was lost.
    const { sentComplaints = [] } = draft;
    updateDraft({ sentComplaints: [...sentComplaints, request.complaint] });
    const consultation = await createConsultation(request, idempotencyKey);
    createdConsultation.current = consultation;
    if (WITHDRAWN_STATES.includes(consultation.state)) {
      return null;
    }
    cancelUnpaidDuplicates(consultation, sentComplaints);
    // The patient sees the advice, or a changed fee, before any money moves.
    if (consultation.emergencyAdvice || consultation.fee !== doctor.fee) {
      openConsultation({ consultationId: consultation.id });
      return null;
    }
    return { consultationId: consultation.id };
  };

  const payment = usePayment({
    scope: 'newConsultation',
    price: doctor.fee,
    request,
    createPayable,
    onPaid: openConsultation,
    onUnpaid: openConsultation,
  });

  const submitRequest = async () => {
    createdConsultation.current = null;
    const hasResult = await payment.pay();
    const consultation = createdConsultation.current;
    if (WITHDRAWN_STATES.includes(consultation?.state)) {
      // The stored keys were those of an identical, withdrawn request. The next payment has new ones.
      return submitRequest();
    }
    if (consultation && !hasResult) {
      // The payment may have succeeded, and an edited form would pay for a second consultation.
      openConsultation({ consultationId: consultation.id, state: 'unknown' });
    }
    return Boolean(consultation);
  };

  return { payment, submit: submitRequest };
};
