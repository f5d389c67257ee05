import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import {
  EmptyState,
  ListRow,
  RowGroup,
  SectionTitle,
  showErrorToast,
} from '../common';
import FollowedPatients from './FollowedPatients';

/** Home for someone who has no ring and is here for a relative. */
const FollowerHome = () => {
  const { phone } = useProfile();
  const openRoute = useOpenRoute();
  const { share } = useServices();
  const requestInvitation = () =>
    share
      .shareText({
        title: 'Follow you on Ringwell',
        message: `I’d like to follow your health on Ringwell. In the app, open Me, then Family, and invite my number: ${formatPhone(phone)}`,
      })
      .catch(showErrorToast);

  return (
    <>
      <FollowedPatients
        empty={
          <EmptyState
            icon="account-heart-outline"
            tone="heartRate"
            title="Waiting for an invitation"
            message={`Ask your relative to open Family in Ringwell and invite ${preventLineBreaks(formatPhone(phone))}.`}
            actionLabel="Ask my relative"
            actionIcon="message-text-outline"
            onAction={requestInvitation}
          />
        }
      />
      <SectionTitle>For your own health</SectionTitle>
      <RowGroup>
        <ListRow
          icon="circle-double"
          title="Use a ring yourself"
          subtitle="Heart rate, blood oxygen and sleep"
          onPress={() => openRoute('RingPairing')}
        />
      </RowGroup>
    </>
  );
};

export default FollowerHome;
