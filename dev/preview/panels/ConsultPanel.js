import { useEffect, useState } from 'react';
import { DAY_MS } from '../../../src/utils/timeUnits';
import { devApi } from '../devApi';
import { PanelButton, PanelSection } from '../PanelControls';

const PAYMENT_MODES = {
  approve: 'Approve',
  decline: 'Decline',
  timeout: 'Time out',
  pending: 'Stay pending',
};

const DOCTOR_ACTIONS = {
  reply_as_doctor: 'Reply',
  prescribe_and_close: 'Prescribe and close',
  lower_oxygen_limit: 'Set the oxygen limit to 88',
};

const ConsultPanel = ({ services }) => {
  const [paymentMode, setPaymentMode] = useState();
  const applyResponse = ({ data }) => setPaymentMode(data.mode);

  useEffect(() => {
    devApi
      .get('/dev/payment-gateway')
      .then(applyResponse, () => setPaymentMode(undefined));
  }, []);

  return (
    <>
      <PanelSection title="Payment gateway">
        {Object.entries(PAYMENT_MODES).map(([mode, label]) => (
          <PanelButton
            key={mode}
            label={label}
            selected={mode === paymentMode}
            onPress={() =>
              devApi.post('/dev/payment-gateway', { mode }).then(applyResponse)
            }
          />
        ))}
      </PanelSection>
      <PanelSection title="Doctor">
        {Object.entries(DOCTOR_ACTIONS).map(([action, label]) => (
          <PanelButton
            key={action}
            label={label}
            onPress={() =>
              devApi.post(`/dev/care-team/${action}`, {
                userId: services.session.getUserId(),
              })
            }
          />
        ))}
        <PanelButton
          label="Run tomorrow’s refund job"
          onPress={() =>
            devApi.post('/dev/jobs/refund_unanswered_consultations', {
              now: new Date(Date.now() + DAY_MS),
            })
          }
        />
        <p>
          The doctor acts only on a paid consultation. Start one in Consult.
        </p>
      </PanelSection>
    </>
  );
};

export default ConsultPanel;
