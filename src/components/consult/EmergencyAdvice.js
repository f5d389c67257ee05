import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { AppText, Card, EmergencyCallButton } from '../common';

/** The server's fixed advice for red-flag wording. */
const EmergencyAdvice = ({ advice }) => {
  useAnnouncement(advice);
  return (
    <Card status="danger" role="alert">
      <AppText variant="heading" color={colors.danger}>
        Please get help now
      </AppText>
      <AppText>{advice}</AppText>
      <EmergencyCallButton prompt="" />
    </Card>
  );
};

export default EmergencyAdvice;
