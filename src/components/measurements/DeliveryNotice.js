import { useMeasurementChange } from '../../hooks/useMeasurements';
import { Notice } from '../common';

const NOTICES = {
  sending: {
    icon: 'clock-outline',
    title: 'Sending to your health manager…',
    message: 'Don’t wait for an answer if you feel unwell.',
  },
  waiting: {
    icon: 'cloud-off-outline',
    title: 'Nobody has been told yet',
    message:
      'It’s saved on this phone and will be sent as soon as it can be. Call for help if you feel unwell.',
  },
  refused: {
    tone: 'danger',
    title: 'Nobody has been told',
    message: 'This reading couldn’t be sent. Call for help if you feel unwell.',
  },
  sent: {
    tone: 'primary',
    icon: 'check-circle',
    title: 'Sent as an alert',
    message:
      'To your health manager, and family who follow your alerts. Don’t wait for them if you feel unwell.',
  },
};

/** Says whether the dangerous reading `measurementId` has reached anyone. */
const DeliveryNotice = ({ measurementId }) => {
  const status = useMeasurementChange(measurementId)?.status ?? 'sent';
  return <Notice {...NOTICES[status]} />;
};

export default DeliveryNotice;
