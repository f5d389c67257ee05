import { formatTime } from '../../utils/dates';
import { AppText } from '../common';

/** Tells a family viewer whose clock differs that the times shown are the patient's. */
const TimeZoneNote = ({ context: { patientName, timeZone, now } }) => {
  const patientTime = formatTime(now, timeZone);
  return patientName && patientTime !== formatTime(now) ? (
    <AppText variant="caption" align="center">
      {`Times are ${patientName}’s. It is ${patientTime} there now.`}
    </AppText>
  ) : null;
};

export default TimeZoneNote;
