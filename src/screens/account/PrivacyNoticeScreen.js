import { AppText, Card, IconBadge, Screen } from '../../components/common';
import {
  PRIVACY_NOTICE,
  PRIVACY_NOTICE_VERSION,
} from '../../content/privacyNotice';
import { colors } from '../../theme';

const SPOKEN_NOTICE = PRIVACY_NOTICE.map(
  ({ title, text }) => `${title}. ${text}`,
).join(' ');

const PrivacyNoticeScreen = () => (
  <Screen title="Privacy notice" readAloudText={SPOKEN_NOTICE}>
    {PRIVACY_NOTICE.map(({ icon, tone, title, text }) => (
      <Card key={title}>
        <IconBadge icon={icon} tone={tone} />
        <AppText variant="heading" role="heading" color={colors.primary}>
          {title}
        </AppText>
        <AppText>{text}</AppText>
      </Card>
    ))}
    <AppText variant="caption" align="center">
      Version {PRIVACY_NOTICE_VERSION}. If this notice changes, we will ask you
      again.
    </AppText>
  </Screen>
);

export default PrivacyNoticeScreen;
