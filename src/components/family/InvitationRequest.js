import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { formatPhone } from '../../utils/phone';
import { EmptyState, showErrorToast } from '../common';

/** For a follower whom nobody shares with: offers a ready message that asks for an invitation. */
const InvitationRequest = () => {
  const phone = formatPhone(useProfile().phone);
  const { share } = useServices();
  const requestInvitation = () =>
    share
      .shareText({
        title: 'Follow you on Ringwell',
        message: `I’d like to follow your health on Ringwell. On Home, tap the person at the top right, then Family, and invite my number: ${phone}`,
      })
      .catch(showErrorToast);

  return (
    <EmptyState
      icon="account-heart-outline"
      tone="heartRate"
      title="Waiting for an invitation"
      message={`Ask your relative to open Family in Ringwell and invite\n${phone}`}
      actionLabel="Ask my relative"
      actionIcon="message-text-outline"
      onAction={requestInvitation}
    />
  );
};

export default InvitationRequest;
