import { useOpenRoute } from '../../hooks/useOpenRoute';
import { ConfirmDialog } from '../common';

/** Offers an invitation when a report has nobody to be shared with. */
const InviteFirstDialog = ({ visible, onClose }) => {
  const openRoute = useOpenRoute();

  const handleInvite = () => {
    onClose();
    openRoute('InviteFamily');
  };

  return (
    <ConfirmDialog
      visible={visible}
      title="Invite someone first"
      message="Nobody in your family can see your reports yet. Invite a relative, and choose what they may see."
      confirmLabel="Invite family"
      cancelLabel="Not now"
      onConfirm={handleInvite}
      onCancel={onClose}
    />
  );
};

export default InviteFirstDialog;
