import { Notice, Screen } from '../../components/common';
import ComplaintCard from '../../components/consult/ComplaintCard';
import ConfirmedAction from '../../components/consult/ConfirmedAction';
import DoctorCard from '../../components/consult/DoctorCard';
import EmergencyAdvice from '../../components/consult/EmergencyAdvice';
import PayButton from '../../components/payment/PayButton';
import PaymentSummary from '../../components/payment/PaymentSummary';
import { useCancelConsultation } from '../../hooks/useConsultations';
import { usePayment } from '../../hooks/usePayment';

const FAILURE_TITLES = {
  declined: 'Payment declined',
  unknown: 'Payment not confirmed',
};

/** `paymentState` is how the payment on the previous screen ended. */
const UnpaidConsultation = ({ consultation, paymentState }) => {
  const { id, doctor, emergencyAdvice, fee, pendingPayment } = consultation;
  const cancellation = useCancelConsultation(id);
  const payment = usePayment({
    scope: `consultation:${id}`,
    price: fee,
    payable: { consultationId: id },
    pendingPayment,
    initialFailure: paymentState,
  });

  return (
    <Screen
      // A new key scrolls to the top, where a pending payment is shown.
      key={payment.pendingPayment?.id}
      title="Request"
      readAloudText={emergencyAdvice}
      offlineMessage="Your request is saved. You can pay when you’re back online."
      footer={!payment.pendingPayment && <PayButton payment={payment} />}
    >
      {emergencyAdvice ? (
        <EmergencyAdvice advice={emergencyAdvice} isCallFirst />
      ) : null}
      {payment.pendingPayment ? (
        <PayButton payment={payment} />
      ) : (
        <Notice
          icon="credit-card-outline"
          title={FAILURE_TITLES[payment.failure] ?? 'Not paid yet'}
          message={`${doctor.name} receives your request once it is paid.`}
        />
      )}
      <DoctorCard doctor={{ ...doctor, fee }} />
      <ComplaintCard consultation={consultation} />
      <PaymentSummary payment={payment} priceLabel="Consultation" />
      <ConfirmedAction
        label="Cancel this request"

        mutation={cancellation}

        title="Cancel this request?"
        message={`${doctor.name} will not receive it, and it will cost you nothing.`}
        confirmLabel="Cancel request"
        cancelLabel="Keep it"
      />
    </Screen>
  );
};

export default UnpaidConsultation;
