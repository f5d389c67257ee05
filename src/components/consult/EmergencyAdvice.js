import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { AppText, Card, EmergencyCallButton } from '../common';

/** The server's fixed advice for red-flag wording. `isCallFirst` puts the button above the text. */
const EmergencyAdvice = ({ advice, isCallFirst = false }) => {
  useAnnouncement(advice);
  return (
    <Card status="danger" role="alert">
      <AppText variant="heading" color={colors.danger}>
        Please get help now
      </AppText>
      {isCallFirst && <EmergencyCallButton prompt="" />}
      <AppText>{advice}</AppText>
      {!isCallFirst && <EmergencyCallButton prompt="" />}
    </Card>
  );
};

export default EmergencyAdvice;
