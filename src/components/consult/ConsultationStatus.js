import { useNavigation } from '@react-navigation/native';
import { getPrescriptionStatus } from '../../content/consultations';
import { useFormatMoney } from '../../hooks/useConfig';
import { useCancelConsultation } from '../../hooks/useConsultations';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { formatDate, formatLongDate, formatTime } from '../../utils/dates';
import { formatCount, getShortDoctorName } from '../../utils/text';
import NotificationPrompt from '../account/NotificationPrompt';
import { AppText, Button, GradientCard, Notice, StatusPill } from '../common';
import ConfirmedAction from './ConfirmedAction';
import PrescriptionCard from './PrescriptionCard';

/** Returns, for example, "$17.00 and 100 credits". */
const usePaidText = ({ fee, creditsUsed }) => {
  const money = useFormatMoney()(fee - creditsUsed);
  return creditsUsed > 0
    ? `${money} and ${formatCount(creditsUsed, 'credit')}`
    : money;
};

const ConsultAgainButton = ({ doctor, complaint }) => {
  const navigation = useNavigation();
  return (
    doctor.isAvailable && (
      <Button
        variant="outline"
        label={`Ask ${getShortDoctorName(doctor.name)} again`}
        onPress={() =>
          navigation.navigate('NewConsultation', {
            doctorId: doctor.id,
            complaint,
          })
        }
      />
    )
  );
};

const WaitingStatus = ({ consultation }) => {
  const { id, doctor, refundDueAt } = consultation;
  const paidText = usePaidText(consultation);
  return (
    <>
      <GradientCard>
        <StatusPill tone="glass" icon="check" label="Request sent" />
        <AppText variant="heading" color={colors.onPrimary}>
          Waiting for {doctor.name}
        </AppText>
        <AppText color={colors.onPrimaryMuted}>
          {`You paid ${paidText}. If there is no reply by ${formatTime(refundDueAt)} on ${formatLongDate(refundDueAt)}, you get it all back.`}
        </AppText>
      </GradientCard>
      <NotificationPrompt message="Turn them on to know as soon as the doctor replies." />
      <ConfirmedAction
        label="Cancel and get a refund"

        mutation={useCancelConsultation(id)}

        title="Cancel this consultation?"
        message={`${doctor.name} will not reply. You get ${paidText} back.`}
        confirmLabel="Cancel and refund"
        cancelLabel="Keep waiting"
      />
    </>
  );
};

// The thread opens at its end, so the next step comes last: the order, or a new consultation.
const ClosedStatus = ({ consultation }) => {
  const { closedAt, complaint, doctor, prescriptions } = consultation;
  const now = useNow();
  const statuses = prescriptions.map(prescription =>
    getPrescriptionStatus(prescription, now),
  );
  return (
    <>
      <Notice
        tone="primary"
        icon="check-circle-outline"
        message={`Finished on ${formatDate(closedAt)}. You paid ${usePaidText(consultation)}.`}
      />
      {[...prescriptions].reverse().map(prescription => (
        <PrescriptionCard key={prescription.id} prescription={prescription} />
      ))}
      {!statuses.includes('valid') && (
        <ConsultAgainButton
          doctor={doctor}
          complaint={statuses.includes('expired') ? complaint : undefined}
        />
      )}
    </>
  );
};

const RefundedStatus = ({ consultation }) => {
  const { complaint, creditsUsed, doctor, refund } = consultation;
  const money = useFormatMoney()(refund.amount);
  const sentences = [
    creditsUsed > 0 &&
      `We put ${formatCount(creditsUsed, 'credit')} back in your balance.`,
    refund.confirmedAt
      ? `We returned ${money} on ${formatDate(refund.confirmedAt)}. Your bank may take a few days to show it.`
      : `We are returning ${money} to the way you paid.`,
  ];
  return (
    <>
      <Notice
        tone="primary"
        icon="cash-refund"
        title="Refunded"
        message={sentences.filter(Boolean).join(' ')}
      />
      <ConsultAgainButton doctor={doctor} complaint={complaint} />
    </>
  );
};

const CancelledStatus = ({ consultation: { complaint, doctor } }) => (
  <>
    <Notice
      tone="neutral"
      icon="close-circle-outline"
      title="Cancelled"
      message="The doctor did not receive this request, and it cost you nothing."
    />
    <ConsultAgainButton doctor={doctor} complaint={complaint} />
  </>
);

const STATUS_COMPONENTS = {
  waiting: WaitingStatus,
  closed: ClosedStatus,
  refunded: RefundedStatus,
  cancelled: CancelledStatus,
};

/** Where a consultation stands and what the patient can do, unless it is `unpaid` or `active`. */
const ConsultationStatus = ({ consultation }) => {
  const Status = STATUS_COMPONENTS[consultation.state];
  return <Status consultation={consultation} />;
};

export default ConsultationStatus;
