import { useCloseConsultation } from '../../hooks/useConsultations';
import ConfirmedAction from './ConfirmedAction';

const EndConsultationButton = ({ consultation: { id, doctor } }) => (
  <ConfirmedAction
    label="End consultation"

    mutation={useCloseConsultation(id)}

    title="End this consultation?"
    message={`You can still read it, but ${doctor.name} can no longer reply or write a prescription. The fee is not refunded.`}
    confirmLabel="End it"
    cancelLabel="Keep it open"
  />
);

export default EndConsultationButton;
