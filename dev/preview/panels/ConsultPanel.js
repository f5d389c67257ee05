import { DAY_MS } from '../../../src/utils/timeUnits';
import { devApi } from '../devApi';
import { AccountButtons, PanelButton, PanelSection } from '../PanelControls';
import { useServerSetting } from '../useServerSetting';

const PAYMENT_MODES = {
  approve: 'Approve',
  decline: 'Decline',
  timeout: 'Time out',
  pending: 'Stay pending',
};

const DOCTOR_LABELS = {
  '/dev/care-team/reply_as_doctor': 'Reply',
  '/dev/care-team/prescribe_and_close': 'Prescribe and close',
  '/dev/care-team/lower_oxygen_limit': 'Set the oxygen limit to 88',
};

const ConsultPanel = ({ services: { session } }) => {
  const [gateway, changeGateway] = useServerSetting('/dev/payment-gateway');

  return (
    <>
      <PanelSection title="Payment gateway">
        {Object.entries(PAYMENT_MODES).map(([mode, label]) => (
          <PanelButton
            key={mode}
            label={label}
            selected={mode === gateway.mode}
            onPress={() => changeGateway({ mode })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Doctor">
        <AccountButtons session={session} labelsByPath={DOCTOR_LABELS} />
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
